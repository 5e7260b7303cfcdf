import { createInterface } from 'node:readline';
import { toMoney } from '@alcorte/domain/money';
import { z } from 'zod';
import { createCategorizer, type Categorizer } from '../../functions/src/categories/categorizer';

const movementSchema = z.object({
  description: z.string(),
  amount: z.union([z.number(), z.string().regex(/^[+-]?\d+(\.\d+)?$/)]).transform(toMoney),
  accountType: z.enum(['debit', 'credit']).default('debit'),
});

/** An invalid line yields an `error` object, so that output lines still match input lines. */
function categorizeLine(line: string, categorize: Categorizer): object {
  try {
    return categorize(movementSchema.parse(JSON.parse(line)));
  } catch (error) {
    if (error instanceof z.ZodError) return { error: z.prettifyError(error) };
    if (error instanceof SyntaxError) return { error: 'The line is not valid JSON' };
    throw error;
  }
}

async function main(): Promise<void> {
  const categorize = await createCategorizer({ smart: process.argv.includes('--smart') });
  for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
    if (line.trim()) console.log(JSON.stringify(categorizeLine(line.trim(), categorize)));
  }
}

void main();
