import type { FileDirectory, FileKind } from '../../src/services/fileDirectory';

const objectUrls = new Map<string, string>();

/** Keeps the files in the origin private file system, so they survive a reload. */
export function getBrowserFileDirectory(kind: FileKind, accountId: string): FileDirectory {
  const directoryName = `${kind}-${accountId}`;

  async function getHandle(): Promise<FileSystemDirectoryHandle> {
    const root = await navigator.storage.getDirectory();
    return root.getDirectoryHandle(directoryName, { create: true });
  }

  async function writeFile(fileName: string, content: ArrayBuffer): Promise<void> {
    const fileHandle = await (await getHandle()).getFileHandle(fileName, { create: true });
    const stream = await fileHandle.createWritable();
    await stream.write(content);
    await stream.close();
  }

  async function findFile(fileName: string): Promise<File | null> {
    const fileHandle = await (await getHandle()).getFileHandle(fileName).catch(() => null);
    const file = await fileHandle?.getFile();
    // A file is empty until its stream closes.
    return file?.size ? file : null;
  }

  return {
    importFile: async (fileName, sourceUri) =>
      writeFile(fileName, await (await fetch(sourceUri)).arrayBuffer()),
    writeFile,
    async findUri(fileName) {
      const file = await findFile(fileName);
      if (file === null) return null;
      const objectUrl = objectUrls.get(fileName) ?? URL.createObjectURL(file);
      objectUrls.set(fileName, objectUrl);
      return objectUrl;
    },
    findUploadPart: findFile,
    listFileNames: async () => Array.fromAsync((await getHandle()).keys()),
    deleteFile: async (fileName) => (await getHandle()).removeEntry(fileName),
    async erase() {
      const { name } = await getHandle();
      await (await navigator.storage.getDirectory()).removeEntry(name, { recursive: true });
    },
  };
}
