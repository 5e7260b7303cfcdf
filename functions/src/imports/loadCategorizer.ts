import { transactionSchema } from '@alcorte/domain/entities/transaction';
import { includesPro } from '@alcorte/domain/plans';
import type { Firestore } from 'firebase-admin/firestore';
import type { Caller } from '../callable';
import { createCategorizer, type Categorizer, type ConfirmedRow } from '../categories/categorizer';

/** About half a year for most users. It bounds the Firestore reads of one upload. */
const MAX_HISTORY_ROWS = 1000;

const historyRowSchema = transactionSchema.pick({
  merchantKey: true,
  amount: true,
  categoryId: true,
  unpairedCategoryId: true,
});

/** Keywords for every plan. Pro adds the trained model and the caller's confirmed transactions. */
export async function loadCategorizer(db: Firestore, { uid, tier }: Caller): Promise<Categorizer> {
  if (!includesPro(tier)) return createCategorizer({ smart: false });
  return createCategorizer({ smart: true, history: await readHistory(db, uid) });
}

/** Newest first. */
async function readHistory(db: Firestore, userId: string): Promise<ConfirmedRow[]> {
  const { docs } = await db
    .collection('transactions')
    .where('userId', '==', userId)
    .orderBy('date', 'desc')
    .limit(MAX_HISTORY_ROWS)
    .select(...historyRowSchema.keyof().options)
    .get();
  return docs.flatMap((snapshot) => {
    // One invalid document must not fail every upload.
    const { data } = historyRowSchema.safeParse(snapshot.data());
    if (!data) return [];
    const { unpairedCategoryId, ...row } = data;
    // A category set by pairing describes that pair, not the merchant.
    return { ...row, categoryId: unpairedCategoryId ?? row.categoryId };
  });
}
