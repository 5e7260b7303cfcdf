import type { Layout } from '../layouts/layout';
import { toLabel, type Line } from '../text/line';

const LEGAL_FORM = /institucion de (banca|fondos)|sofom|s\.f\.p|sociedad financiera/;
/** Between these heights, a brand is more likely a place to pay than the issuer. */
const LETTERHEAD_POINTS = 200;
const FOOTER_POINTS = 720;
const CLABE = /clabe\D{0,20}(\d{3})[\d -]{15,}/;

function findFirstMatch(
  texts: readonly string[],
  layouts: readonly Layout[],
  matches: (layout: Layout, text: string) => boolean,
): Layout | undefined {
  for (const text of texts) {
    const layout = layouts.find((candidate) => matches(candidate, text));
    if (layout) return layout;
  }
  return undefined;
}

/**
 * The issuer by its legal name, then by the holder's CLABE, then by its brand. Transfers name other
 * banks, so neither list of lines may hold rows.
 */
export function identifyIssuer(
  summaryLines: readonly Line[],
  coverLines: readonly Line[],
  layouts: readonly Layout[],
): Layout | null {
  const texts = summaryLines.map(({ folded }) => folded);
  const coverTexts = coverLines.map(({ folded }) => folded);
  const legalTexts = texts.filter((text) => LEGAL_FORM.test(text));
  const letterheadTexts = summaryLines
    .filter(
      ({ y, amounts }) => amounts.length === 0 && (y < LETTERHEAD_POINTS || y > FOOTER_POINTS),
    )
    .map(({ folded }) => folded);
  const issuer =
    findFirstMatch([...new Set(texts)].map(toLabel), layouts, ({ issuer }, label) =>
      issuer.test(label),
    ) ??
    findFirstMatch(
      coverTexts,
      layouts,
      ({ clabePrefix = '' }, text) => CLABE.exec(text)?.[1] === clabePrefix,
    ) ??
    findFirstMatch(
      legalTexts.length > 0 ? legalTexts : letterheadTexts,
      layouts,
      ({ brand }, text) => brand.test(text),
    );
  if (!issuer) return null;
  const subsidiaries = layouts.filter(({ parentBank }) => parentBank === issuer.bank);
  return findFirstMatch(coverTexts, subsidiaries, ({ brand }, text) => brand.test(text)) ?? issuer;
}
