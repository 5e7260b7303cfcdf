import { extractStatement, type Extraction } from '@alcorte/domain/calls/imports';
import { Refusal } from '@alcorte/domain/calls/refusal';
import { patch, put, remove } from '@alcorte/domain/changes';
import { MAX_STATEMENT_BYTES } from '@alcorte/domain/entities/statement';
import {
  newImport,
  type ImportFailure,
  type StatementImport,
} from '@alcorte/domain/entities/statementImport';
import { recordGuestRead } from '@alcorte/domain/guestUsage';
import { validatePdf } from '@alcorte/domain/imports/validatePdf';
import { useMutation } from '@tanstack/react-query';
import { fromByteArray } from 'base64-js';
import { callServer } from '../../../api/callServer';
import { useMedia } from '../../../hooks/useMedia';
import { useSave } from '../../../hooks/useSave';
import { useTier } from '../../../hooks/useUser';
import { useServices } from '../../../services/ServicesProvider';
import { useAppStore } from '../../../store';
import { UPLOAD_MUTATION_KEY, useReleaseFile } from '../useUnfinishedImports';

export type UploadError = ImportFailure | 'not-opened' | 'not-kept' | Refusal;

export interface UploadRequest {
  /** A retry reuses the id of the first attempt. */
  importId: string;
  fileName: string;
  /** In bytes, when known without reading the file. */
  size?: number;
  readBytes: () => Promise<Uint8Array | null>;
  accountId: string | null;
  password?: string;
  signal?: AbortSignal;
}

const INTERRUPTED: Extraction = { status: 'failed', error: 'interrupted' };

/**
 * A mutation that stores one PDF, sends it to `extractStatement` and saves the response in
 * `uploads`. It resolves to the error, or to null when the import is ready for Review.
 */
export function useUploadStatement() {
  const { firebase } = useServices();
  const store = useAppStore();
  const isGuest = useTier() === 'guest';
  const media = useMedia();
  const save = useSave();
  const releaseFile = useReleaseFile();

  /** Stores the file and its `uploads` record. Stores neither and returns null if either fails. */
  async function storeUpload(
    { importId, fileName, accountId }: UploadRequest,
    bytes: Uint8Array,
    previous?: StatementImport,
  ) {
    let filePath = previous?.filePath ?? null;
    try {
      filePath ??= media && (await media.put('statement', bytes));
    } catch {
      return null;
    }
    const upload = newImport({
      id: importId,
      status: 'extracting',
      fileName,
      filePath,
      accountId,
      createdAt: Date.now(),
    });
    if (await save([put('uploads', upload)])) return upload;
    await releaseFile(filePath);
    return null;
  }

  async function rollBackUpload({ id, filePath }: StatementImport, previous?: StatementImport) {
    await save([previous ? patch('uploads', id, previous) : remove('uploads', id)]);
    await releaseFile(filePath);
  }

  async function uploadStatement(request: UploadRequest): Promise<UploadError | null> {
    const { importId, fileName, size = 0, password, signal } = request;
    if (size > MAX_STATEMENT_BYTES) return 'too-large';
    const bytes = await request.readBytes().catch(() => null);
    if (!bytes) return 'not-opened';
    const validationError = validatePdf(bytes);
    if (validationError) return validationError;

    const previous = store.getState().records.uploads.find(({ id }) => id === importId);
    const upload = await storeUpload(request, bytes, previous);
    if (!upload) return 'not-kept';
    if (signal?.aborted) {
      await rollBackUpload(upload);
      return 'interrupted';
    }

    const input = { importId, fileName, password, pdf: fromByteArray(bytes) };
    const response = await callServer(firebase, extractStatement, input).catch(
      (refusal: Refusal) => (refusal.reason === 'unavailable' ? INTERRUPTED : refusal),
    );
    if (response instanceof Refusal) {
      await rollBackUpload(upload, previous);
      return response;
    }
    const usage =
      isGuest && response.status === 'ready'
        ? [recordGuestRead('statements', response.digest)]
        : [];
    if (!(await save([patch('uploads', importId, response), ...usage]))) return 'interrupted';
    return response.status === 'failed' ? response.error : null;
  }

  return useMutation({
    mutationKey: UPLOAD_MUTATION_KEY,
    mutationFn: uploadStatement,
    networkMode: 'always',
    // The variables can hold the file's password, so they are not cached.
    gcTime: 0,
  });
}
