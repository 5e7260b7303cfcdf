import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { asErrand } from './errands';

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
  /** A shared file outlives its share sheet, since the receiving app may read it later. */
  discardShared(): void;
}

const sharedFolder = () => new Directory(Paths.cache, 'shared');

export const phoneFiles: Files = {
  read: (uri) => new File(uri).bytes(),
  discard(uri) {
    const file = new File(uri);
    if (file.exists) file.delete();
  },
  async share({ name, mimeType, text }) {
    const folder = sharedFolder();
    folder.create({ idempotent: true });
    const file = new File(folder, name);
    file.write(text);
    await asErrand(() => shareAsync(file.uri, { mimeType }));
  },
  discardShared() {
    const folder = sharedFolder();
    if (folder.exists) folder.delete();
  },
};
