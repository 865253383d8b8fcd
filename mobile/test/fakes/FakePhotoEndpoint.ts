import { randomUUID } from 'node:crypto';

import type { PhotoAddress } from '../../src/domain/photo';
import { createErrorReply, type FakeRequest, type FakeServer } from './FakeServer';

export const UPLOAD_ROUTE = /^POST \/sessions\/.+\/photos\//;
export const DOWNLOAD_ROUTE = /^GET \/sessions\/.+\/photos\//;
export const REMOVAL_ROUTE = /^DELETE \/sessions\/.+\/photos\//;

/** Stores photos as the server does: one for each slot, and none for a deleted room. */
export class FakePhotoEndpoint {
  private readonly photos = new Map<string, { content: string; roomId: string }>();
  private readonly deletedRoomIds = new Set<string>();
  private gate = Promise.withResolvers<void>();

  constructor(private readonly server: FakeServer) {
    this.gate.resolve();
    this.installHandlers();
  }

  /** Also undoes a handler that a test set to simulate an outage. */
  installHandlers() {
    this.server.setHandler(UPLOAD_ROUTE, (request) => this.storeUpload(request));
    this.server.setHandler(DOWNLOAD_ROUTE, (request) => {
      const photo = this.photos.get(getPath(request));
      if (photo === undefined) return createErrorReply(404, 'not_found');
      return { status: 200, data: Buffer.from(`${photo.content} ${String(request.params.size)}`) };
    });
    this.server.setHandler(REMOVAL_ROUTE, (request) => {
      this.photos.delete(getPath(request));
      return { status: 204 };
    });
    this.server.setHandler(/^DELETE \/rooms\//, (request) => {
      this.deleteRoom(getPath(request).replace('/rooms/', ''));
      return { status: 204 };
    });
  }

  /** Keeps uploads in flight until `resume` is called. */
  pause() {
    this.gate = Promise.withResolvers();
  }

  resume() {
    this.gate.resolve();
  }

  listContents() {
    return [...this.photos.values()].map(({ content }) => content);
  }

  /** Stores a photo as another device would, and returns its pulled record. */
  addPhoto({ sessionId, slot }: PhotoAddress, content: string) {
    this.photos.set(`/sessions/${sessionId}/photos/${slot}`, { content, roomId: '' });
    return { sessionId, slot, key: randomUUID(), updatedAt: 1 };
  }

  deleteRoom(roomId: string) {
    this.deletedRoomIds.add(roomId);
    for (const [path, photo] of this.photos) {
      if (photo.roomId === roomId) this.photos.delete(path);
    }
  }

  private async storeUpload(request: FakeRequest) {
    await this.gate.promise;
    const [content] = request.body.getAll('file');
    const [roomId] = request.body.getAll('roomId');
    if (this.deletedRoomIds.has(roomId)) return createErrorReply(409, 'room_deleted');
    this.photos.set(getPath(request), { content, roomId });
    return { status: 200, data: { key: request.body.getAll('key')[0] } };
  }
}

function getPath({ route }: FakeRequest) {
  return route.slice(route.indexOf('/'));
}
