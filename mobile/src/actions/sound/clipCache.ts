import { Mutex } from 'async-mutex';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';

import type { AccountScope } from '../../accountScope';
import { downloadVoiceClip, type VoiceClip } from '../../api/voice';

const MAX_CACHE_BYTES = 100_000_000;

export interface ClipCache {
  /** Null if the clip is not on the device. */
  findUri: (text: string) => Promise<string | null>;
  /** Downloads the clip unless it is on the device. */
  loadUri: (text: string) => Promise<string>;
  deleteClip: (text: string) => Promise<void>;
}

/** Parsed from a file name, `<hash>-<savedAt>-<byteCount>.<extension>`, so no index can drift. */
interface ClipFile {
  fileName: string;
  savedAt: number;
  byteCount: number;
}

function hashText(text: string): Promise<string> {
  return digestStringAsync(CryptoDigestAlgorithm.SHA256, text);
}

function parseFileName(fileName: string): ClipFile {
  const [, savedAt, byteCount] = fileName.split(/[-.]/);
  return { fileName, savedAt: Number(savedAt), byteCount: Number(byteCount) };
}

export function createClipCache(scope: AccountScope, maxBytes = MAX_CACHE_BYTES): ClipCache {
  const directory = scope.services.getFileDirectory('voice', scope.accountId);
  const pendingLoads = new Map<string, Promise<string>>();
  const writeMutex = new Mutex();
  let cachedFileNames: Set<string> | null = null;

  // Listing is synchronous on a phone, and each step looks up every clip of the plan.
  async function getFileNames(): Promise<Set<string>> {
    if (cachedFileNames === null) {
      const listedNames = await directory.listFileNames();
      cachedFileNames ??= new Set(listedNames);
    }
    return cachedFileNames;
  }

  async function findFileName(text: string): Promise<string | undefined> {
    const hash = await hashText(text);
    return [...(await getFileNames())].findLast((fileName) => fileName.startsWith(hash));
  }

  async function deleteFile(fileName: string): Promise<void> {
    (await getFileNames()).delete(fileName);
    // The system purges the cache directory when storage is low.
    if ((await directory.findUri(fileName)) !== null) await directory.deleteFile(fileName);
  }

  async function findUri(text: string): Promise<string | null> {
    const fileName = await findFileName(text);
    return fileName === undefined ? null : directory.findUri(fileName);
  }

  async function evictOldestClips(requiredBytes: number): Promise<void> {
    const files = [...(await getFileNames())].map(parseFileName);
    let totalBytes = requiredBytes;
    for (const file of files.sort((first, second) => second.savedAt - first.savedAt)) {
      totalBytes += file.byteCount;
      if (totalBytes > maxBytes) await deleteFile(file.fileName);
    }
  }

  async function saveClip(text: string, { content, extension }: VoiceClip): Promise<void> {
    const savedAt = scope.services.clock.now();
    const fileName = `${await hashText(text)}-${savedAt}-${content.byteLength}.${extension}`;
    await evictOldestClips(content.byteLength);
    // A write after account deletion would recreate the erased directory.
    if (scope.signal.aborted) return;
    await directory.writeFile(fileName, content);
    (await getFileNames()).add(fileName);
  }

  async function findOrDownload(text: string): Promise<string> {
    const cachedUri = await findUri(text);
    if (cachedUri !== null) return cachedUri;
    const clip = await downloadVoiceClip(scope.api, text);
    await writeMutex.runExclusive(() => saveClip(text, clip));
    const uri = await findUri(text);
    if (uri === null) throw new Error('The downloaded clip is missing from the voice directory');
    return uri;
  }

  return {
    findUri,
    loadUri(text) {
      const load =
        pendingLoads.get(text) ?? findOrDownload(text).finally(() => pendingLoads.delete(text));
      pendingLoads.set(text, load);
      return load;
    },
    async deleteClip(text) {
      const fileName = await findFileName(text);
      if (fileName !== undefined) await deleteFile(fileName);
    },
  };
}
