import { groupBy } from '@alcorte/domain/lists';
import type { Line } from './line';

const MAX_MARGIN_LINES = 10;

const PAGE_NUMBER =
  /(?<=\b(?:pag(?:ina|e)?|hoja)[.:]*\s?)\d{1,3}\b|\b[1-9]\d{0,2}(?=\s?(?:\/|de|of)\s?\d{1,3}\.?(?:\t|$))|^[1-9]\d{0,2}$/g;

/** A page number keeps its distance from the page's index; nothing else in a running header changes. */
const getRepeatKey = ({ y, folded, page }: Line) =>
  `${Math.round(y / 4)} ${folded.replace(PAGE_NUMBER, (number) => `#${Number(number) - page}`)}`;

/** Every page's last line, if they differ only in their digits, as a serial number does. */
function findNumberedFooters(pages: Line[][]): Line[] {
  const lastLines = pages.flatMap((page) => page.slice(-1));
  const keys = lastLines.map(({ y, folded }) => `${Math.round(y)} ${folded.replace(/\d+/g, '#')}`);
  const isRepeated = pages.length > 1 && new Set(keys).size === 1;
  return isRepeated ? lastLines.filter(({ amounts }) => amounts.length === 0) : [];
}

/** Running headers and footers: lines at a page's edge that repeat in place on other pages. */
export function findMarginLines(lines: readonly Line[]): Set<Line> {
  const pages = [...groupBy(lines, (line) => line.page).values()];
  const edges = pages.flatMap((page) => [
    page.slice(0, MAX_MARGIN_LINES),
    page.slice(-MAX_MARGIN_LINES).reverse(),
  ]);
  const minPageCount = Math.max(2, Math.ceil(pages.length * 0.4));
  const repeatedLines = new Set(
    [...groupBy(new Set(edges.flat()), getRepeatKey).values()]
      .filter((group) => group.length >= minPageCount)
      .flat(),
  );
  const marginLines = new Set(findNumberedFooters(pages));
  for (const edge of edges) {
    for (const line of edge) {
      if (line.amounts.length > 0 || line.folded === 'cr' || !repeatedLines.has(line)) break;
      marginLines.add(line);
    }
  }
  return marginLines;
}
