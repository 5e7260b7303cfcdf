import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import type { MediaKind, MediaStore } from '../../src/services/mediaStore';

const EXTENSIONS: Record<MediaKind, string> = { statement: 'pdf', receipt: 'jpg' };

// Relative, because iOS moves the document directory when the app is updated.
const newPath = (kind: MediaKind) => `media/${kind}/${randomUUID()}.${EXTENSIONS[kind]}`;
const fileAt = (path: string) => new File(Paths.document, path);

export const phoneMedia: MediaStore = {
  async put(kind, bytes) {
    const path = newPath(kind);
    const file = fileAt(path);
    file.create({ intermediates: true });
    file.write(bytes);
    return path;
  },
  get: async (path) => (fileAt(path).exists ? fileAt(path).bytes() : null),
  async remove(path) {
    if (fileAt(path).exists) fileAt(path).delete();
  },
};

const cache = () => caches.open('media');

export const browserMedia: MediaStore = {
  async put(kind, bytes) {
    const path = newPath(kind);
    await (await cache()).put(`/${path}`, new Response(bytes.slice()));
    return path;
  },
  async get(path) {
    const response = await (await cache()).match(`/${path}`);
    return response ? new Uint8Array(await response.arrayBuffer()) : null;
  },
  async remove(path) {
    await (await cache()).delete(`/${path}`);
  },
};
