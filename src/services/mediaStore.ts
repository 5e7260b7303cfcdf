export type MediaKind = 'statement' | 'receipt';

/** Keeps statement PDFs and receipt photos on this phone. */
export interface MediaStore {
  /** Resolves to the file's path. Rejects when it can't be written. */
  put(kind: MediaKind, bytes: Uint8Array): Promise<string>;
  /** Null when this phone doesn't have the file. */
  get(path: string): Promise<Uint8Array | null>;
  remove(path: string): Promise<void>;
}
