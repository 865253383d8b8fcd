import type { FileDirectory, FileKind } from '../../src/services/fileDirectory';

/** Stores each file's content as text. */
export class FakeFileSystem {
  /** File contents by file name, by `<kind>/<account id>`. */
  readonly directories = new Map<string, Map<string, string>>();
  documentUri = 'file:///container-1';

  listContents(kind: FileKind, accountId: string) {
    return [...(this.directories.get(`${kind}/${accountId}`)?.values() ?? [])];
  }

  findContent(uri: string) {
    const [kind, accountId, fileName = ''] = uri.split('/').slice(-3);
    return this.directories.get(`${kind}/${accountId}`)?.get(fileName);
  }

  getDirectory(kind: FileKind, accountId: string): FileDirectory {
    const path = `${kind}/${accountId}`;
    const findContent = (fileName: string) => this.directories.get(path)?.get(fileName);
    const setContent = async (fileName: string, content: string) => {
      const files = this.directories.get(path) ?? new Map<string, string>();
      this.directories.set(path, files.set(fileName, content));
    };
    return {
      importFile: setContent,
      writeFile: (fileName, content) => setContent(fileName, Buffer.from(content).toString()),
      findUri: async (fileName) =>
        findContent(fileName) ? `${this.documentUri}/${path}/${fileName}` : null,
      findUploadPart: async (fileName) => (findContent(fileName) ?? null) as Blob | null,
      listFileNames: async () => [...(this.directories.get(path)?.keys() ?? [])],
      deleteFile: async (fileName) => void this.directories.get(path)?.delete(fileName),
      erase: async () => void this.directories.delete(path),
    };
  }
}
