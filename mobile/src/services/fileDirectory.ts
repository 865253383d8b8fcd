/* eslint-disable @typescript-eslint/require-await -- async turns synchronous native errors into rejections */
import { Directory, File, Paths } from 'expo-file-system';

export type FileKind = 'photos' | 'voice';

/** One account's files of one kind, addressed by file name. */
export interface FileDirectory {
  /** Takes ownership of the temporary file at `sourceUri`. */
  importFile: (fileName: string, sourceUri: string) => Promise<void>;
  writeFile: (fileName: string, content: ArrayBuffer) => Promise<void>;
  /** Null if the file does not exist. The URI is valid until the app exits. */
  findUri: (fileName: string) => Promise<string | null>;
  /** Returns the file as a `FormData` value, or null if it does not exist. */
  findUploadPart: (fileName: string, mimeType: string) => Promise<Blob | null>;
  listFileNames: () => Promise<string[]>;
  deleteFile: (fileName: string) => Promise<void>;
  erase: () => Promise<void>;
}

export function getExpoFileDirectory(kind: FileKind, accountId: string): FileDirectory {
  // Voice clips can be downloaded again, and iOS copies the document directory to iCloud backups.
  const directory = new Directory(kind === 'voice' ? Paths.cache : Paths.document, kind, accountId);

  async function moveIntoDirectory(fileName: string, source: File): Promise<void> {
    directory.create({ intermediates: true, idempotent: true });
    await source.move(new File(directory, fileName), { overwrite: true });
  }

  async function findUri(fileName: string): Promise<string | null> {
    const file = new File(directory, fileName);
    return file.exists ? file.uri : null;
  }

  return {
    importFile: (fileName, sourceUri) => moveIntoDirectory(fileName, new File(sourceUri)),
    async writeFile(fileName, content) {
      // An interrupted write must not leave a truncated file under the final name.
      const temporaryFile = new File(Paths.cache, fileName);
      await temporaryFile.write(content);
      await moveIntoDirectory(fileName, temporaryFile);
    },
    findUri,
    async findUploadPart(fileName, mimeType) {
      const uri = await findUri(fileName);
      // React Native's FormData streams a part of this shape from disk.
      return uri === null ? null : ({ uri, name: fileName, type: mimeType } as unknown as Blob);
    },
    listFileNames: async () => (directory.exists ? directory.list().map(({ name }) => name) : []),
    deleteFile: async (fileName) => new File(directory, fileName).delete(),
    async erase() {
      if (directory.exists) directory.delete();
    },
  };
}
