import { buildConfirmChanges } from '@alcorte/domain/imports/confirm';
import { findMatches } from '@alcorte/domain/imports/duplicates';
import {
  buildReviewRows,
  createReview,
  applyEdits,
  applyMatches,
} from '@alcorte/domain/imports/reviewRows';
import { resolveTargetAccount } from '@alcorte/domain/imports/targetAccount';
import { undoImport } from '@alcorte/domain/imports/undo';
import { openParts } from '@alcorte/domain/imports/unfinished';
import { buildReadyUpload } from '../../dev/samples/imports';
import { GUEST, LocalStore } from '../../src/storage/localStore';
import { openStore } from '../../src/store/openStore';
import { selectAllRows, selectBalances, selectTotals } from '../../src/store/selectors';
import { memoryDatabase } from './memoryDatabase';

/** Runs Review, Confirm and Undo on the app's real store, without screens. */
export async function openImportDriver(initialChanges = []) {
  const localStore = new LocalStore(await memoryDatabase(), GUEST);
  const { store } = await openStore(localStore);
  const saveChanges = (changes) => localStore.save(changes);
  const getLedger = () => ({ ...store.getState().records, rows: selectAllRows(store.getState()) });
  await saveChanges(initialChanges);

  function reviewUpload(upload, reviewFields = {}) {
    const ledger = getLedger();
    const [part] = openParts(upload, ledger.imports);
    const review = { ...createReview(part.id), ...reviewFields };
    const account = resolveTargetAccount(
      { upload, part, target: review.target, language: 'es' },
      ledger,
    );
    const matches = findMatches(part.reading, account.id, ledger);
    const rows = applyEdits(applyMatches(buildReviewRows(part.reading), matches), review);
    return { upload, part, account, rows, joinDigits: review.joinDigits, now: upload.createdAt };
  }
  const reviewStatement = (statement, reviewFields = {}) =>
    reviewUpload(buildReadyUpload(statement), reviewFields);

  async function confirmReview(review) {
    await saveChanges(buildConfirmChanges(review, getLedger()));
    return getLedger().imports.find(({ id }) => id === review.part.id);
  }

  return {
    save: saveChanges,
    getLedger,
    reviewUpload,
    reviewStatement,
    confirmReview,
    importStatement: (statement, reviewFields = {}) =>
      confirmReview(reviewStatement(statement, reviewFields)),
    undoImport: (record) => saveChanges(undoImport(record, getLedger()).changes),
    getBalance: (accountId) => selectBalances(store.getState()).get(accountId).amount,
    getTotals: (month) => selectTotals(store.getState(), month, 'MXN'),
  };
}
