import type { PhotoPicker } from '../../src/services/photoPicker';

/** A file's content is text: the picked URI and its size, as in `camera://photo@1600`. */
export class FakePhotoServices {
  readonly services = {
    photoPicker: {
      pickPhoto: jest.fn<ReturnType<PhotoPicker['pickPhoto']>, [string]>(async (source) => ({
        status: 'picked',
        uri: `${source}://photo`,
      })),
      takePendingUri: jest.fn(async (): Promise<string | null> => null),
    },
    deleteTemporaryFile: jest.fn(async (_uri: string) => {}),
    resizeImage: jest.fn(async (uri: string, maxEdgePixels: number) => `${uri}@${maxEdgePixels}`),
  };
}
