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
  /** Deletes the shared files, and any picked files that a killed process left behind. */
  clearCache(): void;
}

/** A shared file outlives its share sheet, since the receiving app may read it later. */
const SHARED_DIRECTORY = 'shared';
/** The cache directories where Expo's modules write their output. */
const PICKER_DIRECTORIES = ['Camera', 'DocumentPicker', 'ImageManipulator', 'ImagePicker'];

export const phoneFiles: Files = {
  read: (uri) => new File(uri).bytes(),
  discard(uri) {
    const file = new File(uri);
    if (file.exists) file.delete();
  },
  async share({ name, mimeType, text }) {
    const directory = new Directory(Paths.cache, SHARED_DIRECTORY);
    directory.create({ idempotent: true });
    const file = new File(directory, name);
    file.write(text);
    await asErrand(() => shareAsync(file.uri, { mimeType }));
  },
  clearCache() {
    for (const name of [SHARED_DIRECTORY, ...PICKER_DIRECTORIES]) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
};
