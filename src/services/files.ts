import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface TextFile {
  name: string;
  mimeType: string;
  text: string;
}

export interface Files {
  /** Reads what a picker or the camera gave. */
  read(uri: string): Promise<Uint8Array>;
  /** Removes the copy that a picker or the camera left in the cache. */
  discard(uri: string): void;
  share(file: TextFile): Promise<void>;
}

export const phoneFiles: Files = {
  read: (uri) => new File(uri).bytes(),
  discard(uri) {
    const file = new File(uri);
    if (file.exists) file.delete();
  },
  async share({ name, mimeType, text }) {
    const file = new File(Paths.cache, name);
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },
};
