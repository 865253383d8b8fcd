import type { OpenSocket, SocketListener } from '../../src/services/socket';

export interface FakeConnection extends SocketListener {
  url: string;
  sentMessages: string[];
  isClosed: boolean;
}

/** Records connections. A test plays the server by calling a connection's listener. */
export class FakeSockets {
  readonly connections: FakeConnection[] = [];

  readonly openSocket: OpenSocket = (url, listener) => {
    const connection: FakeConnection = { ...listener, url, sentMessages: [], isClosed: false };
    this.connections.push(connection);
    return {
      send: (text) => connection.sentMessages.push(text),
      close() {
        connection.isClosed = true;
      },
    };
  };
}
