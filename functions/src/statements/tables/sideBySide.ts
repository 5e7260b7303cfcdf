import { groupBy } from '@alcorte/domain/lists';
import { createLine, type Line } from '../text/line';
import { MONEY_ROLES } from './columnRoles';
import { findHeaders } from './header';

const TWO_DATE_HEADINGS = /(fecha|dia)\b.*\t.*\t(fecha|dia)\b.*\t/;
/** Moves the right half below anything that the left half can reach. */
const RIGHT_HALF_OFFSET_POINTS = 10_000;

function unfoldPage(page: Line[]): Line[] {
  const index = page.findIndex(({ folded }) => TWO_DATE_HEADINGS.test(folded));
  const headerLine = page[index];
  if (!headerLine) return page;
  const columns = findHeaders(page).get(headerLine)?.columns ?? [];
  const [firstMoney, ...otherMoney] = columns.filter(({ role }) => MONEY_ROLES.has(role));
  const secondDate = columns.find(
    ({ role, left }) => role === 'date' && left > (firstMoney?.left ?? Infinity),
  );
  if (!secondDate || !otherMoney.some(({ left }) => left > secondDate.left)) return page;

  const boundary = secondDate.left - headerLine.size;
  // The line above the header holds the two tables' titles.
  const start = page[index - 1]?.amounts.length === 0 ? index - 1 : index;
  const selectHalf = (isRight: boolean) =>
    page.slice(start).flatMap((line) => {
      const words = line.words.filter(({ left }) => left >= boundary === isRight);
      const y = line.y + (isRight ? RIGHT_HALF_OFFSET_POINTS : 0);
      return words.length > 0 ? createLine(words, { ...line, y }) : [];
    });
  return [...page.slice(0, start), ...selectHalf(false), ...selectHalf(true)];
}

/** Where a page prints two tables of movements side by side, puts the right one under the left. */
export function unfoldSideBySideTables(lines: readonly Line[]): Line[] {
  return [...groupBy(lines, ({ page }) => page).values()].flatMap(unfoldPage);
}
