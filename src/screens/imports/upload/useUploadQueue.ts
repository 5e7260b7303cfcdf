import { NAME_LENGTH } from '@alcorte/domain/entities/fields';
import { randomUUID } from 'expo-crypto';
import type { DocumentPickerAsset } from 'expo-document-picker';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useServices } from '../../../services/ServicesProvider';
import { useAppStore } from '../../../store';
import { useDiscardImport, useUnfinishedImports } from '../useUnfinishedImports';
import { useUploadStatement, type UploadError, type UploadRequest } from './useUploadStatement';

export interface UploadJob extends Pick<UploadRequest, 'importId' | 'fileName' | 'size'> {
  /** The picker's cached copy of the file. */
  uri: string;
  status: 'queued' | 'running' | 'ready' | 'failed';
  error: UploadError | null;
  controller: AbortController;
}

type RunOptions = Pick<UploadRequest, 'accountId' | 'password'>;

function createJob({ name, size, uri }: DocumentPickerAsset): UploadJob {
  return {
    importId: randomUUID(),
    fileName: name.slice(0, NAME_LENGTH),
    size,
    uri,
    status: 'queued',
    error: null,
    controller: new AbortController(),
  };
}

/** Uploads picked files one at a time. After unmount, queued jobs still run and failed ones are discarded. */
export function useUploadQueue() {
  const { files, firebase } = useServices();
  const store = useAppStore();
  const unfinished = useUnfinishedImports();
  const { mutateAsync: uploadStatement } = useUploadStatement();
  const discardImport = useDiscardImport();
  const [localJobs, setLocalJobs] = useState<UploadJob[]>([]);
  const runs = useRef<Promise<void>[]>([]);

  // A member's result also arrives through sync, even when the call's response was lost.
  const jobs = localJobs.map((job): UploadJob =>
    unfinished.some(({ id, status }) => id === job.importId && status === 'ready')
      ? { ...job, status: 'ready', error: null }
      : job,
  );

  function setStatus(
    { importId }: UploadJob,
    status: UploadJob['status'],
    error: UploadError | null = null,
  ) {
    setLocalJobs((all) =>
      all.map((job) => (job.importId === importId ? { ...job, status, error } : job)),
    );
  }

  async function runSequentially(batch: UploadJob[], options: RunOptions) {
    await firebase.auth.authStateReady();
    const initialUid = firebase.auth.currentUser?.uid;
    for (const job of batch) {
      const { signal } = job.controller;
      if (signal.aborted || firebase.auth.currentUser?.uid !== initialUid) continue;
      setStatus(job, 'running');
      const readBytes = async () => files.read(job.uri);
      const error = await uploadStatement({ ...job, ...options, readBytes, signal });
      setStatus(job, error ? 'failed' : 'ready', error);
    }
  }

  function runJobs(batch: UploadJob[], options: RunOptions) {
    batch.forEach((job) => setStatus(job, 'queued'));
    runs.current.push(runSequentially(batch, options));
  }

  async function cancelJobs(batch: UploadJob[]) {
    batch.forEach(({ controller }) => controller.abort());
    for (const { importId, uri } of batch) {
      const upload = store.getState().records.uploads.find(({ id }) => id === importId);
      if (upload) await discardImport(upload);
      files.discard(uri);
    }
  }

  function replaceJobs(assets: DocumentPickerAsset[], options: RunOptions) {
    const batch = assets.map(createJob);
    void cancelJobs(jobs);
    setLocalJobs(batch);
    runJobs(batch, options);
  }

  const cleanUp = useEffectEvent(async () => {
    await cancelJobs(jobs.filter(({ status }) => status === 'failed'));
    await Promise.all(runs.current);
    jobs.forEach(({ uri }) => files.discard(uri));
  });
  useEffect(() => () => void cleanUp(), []);

  return { jobs, replaceJobs, runJobs, cancelJobs };
}
