import type { Files } from '../../src/services/files';

const shared: string[] = [];

export const browserFiles: Files = {
  read: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
  discard: (uri) => URL.revokeObjectURL(uri),
  async share({ name, mimeType, text }) {
    const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    shared.push(href);
  },
  clearCache: () => shared.splice(0).forEach((href) => URL.revokeObjectURL(href)),
};
