import type { PhotoDirectory } from '../../src/services/photoDirectory';
import type { PhotoPicker } from '../../src/services/photoPicker';

/** A file's content is text: the picked URI and its size, as in `camera://photo@1600`. */
export class FakePhotoServices {
  /** File contents by file name, by account id. */
  readonly directories = new Map<string, Map<string, string>>();
  documentUri = 'file:///container-1';

  readonly services = {
    photoPicker: {
      pickPhoto: jest.fn<ReturnType<PhotoPicker['pickPhoto']>, [string]>(async (source) => ({
        status: 'picked',
        uri: `${source}://photo`,
      })),
      takePendingUri: jest.fn(async (): Promise<string | null> => null),
    },
    resizeImage: jest.fn(async (uri: string, maxEdgePixels: number) => `${uri}@${maxEdgePixels}`),
    getPhotoDirectory: (accountId: string) => this.getDirectory(accountId),
  };

  listContents(accountId: string) {
    return [...(this.directories.get(accountId)?.values() ?? [])];
  }

  private getDirectory(accountId: string): PhotoDirectory {
    const findContent = (fileName: string) => this.directories.get(accountId)?.get(fileName);
    const setContent = async (fileName: string, content: string) => {
      const files = this.directories.get(accountId) ?? new Map<string, string>();
      this.directories.set(accountId, files.set(fileName, content));
    };
    return {
      importFile: setContent,
      writeFile: (fileName, content) => setContent(fileName, Buffer.from(content).toString()),
      findUri: async (fileName) =>
        findContent(fileName) ? `${this.documentUri}/${accountId}/${fileName}` : null,
      findUploadPart: async (fileName) => (findContent(fileName) ?? null) as Blob | null,
      listFileNames: async () => [...(this.directories.get(accountId)?.keys() ?? [])],
      deleteFile: async (fileName) => void this.directories.get(accountId)?.delete(fileName),
      erase: async () => void this.directories.delete(accountId),
    };
  }
}
