import { File } from 'expo-file-system';

// eslint-disable-next-line @typescript-eslint/require-await -- async turns a synchronous native error into a rejection
export async function deleteTemporaryFile(uri: string): Promise<void> {
  new File(uri).delete();
}
