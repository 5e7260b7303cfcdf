/** Code page 037, as runs of consecutive codes keyed by their first code. */
const CODE_RUNS = {
  0x40: ' ', 0x45: 'á', 0x49: 'ñ', 0x4b: '.<(+', 0x50: '&é', 0x55: 'í', 0x5b: '$*);', 0x60: '-/',
  0x65: 'Á', 0x69: 'Ñ', 0x6b: ',%', 0x71: 'É', 0x75: 'Í', 0x7a: ":#@'=", 0x81: 'abcdefghi',
  0x91: 'jklmnopqr', 0xa2: 'stuvwxyz', 0xaf: '®', 0xbe: '´', 0xc1: 'ABCDEFGHI', 0xce: 'ó',
  0xd1: 'JKLMNOPQR', 0xde: 'ú', 0xe2: 'STUVWXYZ', 0xee: 'Ó', 0xf0: '0123456789', 0xfe: 'Ú',
}; // prettier-ignore

const CODES = new Map(
  Object.entries(CODE_RUNS).flatMap(([firstCode, run]) =>
    [...run].map((character, offset) => [character, Number(firstCode) + offset] as const),
  ),
);
const SPACE_CODE = 0x40;

/** A Type 3 font has no ascent, so a reader sees each glyph's own height. */
function getGlyphHeight(character: string): number {
  if (character === ' ') return 0;
  if ('.,-'.includes(character)) return 110;
  return /[a-z]/.test(character) ? 520 : 720;
}

/** Adds a Type 3 font of solid boxes to `pdf`, and returns a function that draws text in it. */
export function createEbcdicWriter(pdf: PDFKit.PDFDocument) {
  const widths = Array<number>(256).fill(0);
  const glyphs: Record<string, PDFKit.PDFKitReference> = {};
  for (const [character, code] of CODES) {
    const width = Math.round(pdf.fontSize(1000).widthOfString(character));
    const glyph = pdf.ref({});
    const height = getGlyphHeight(character);
    glyph.end(`${width} 0 80 0 ${width - 80} ${height} d1 80 0 ${width - 160} ${height} re f`);
    widths[code] = width;
    glyphs[`C${code}`] = glyph;
  }
  const font = pdf.ref({
    Type: 'Font',
    Subtype: 'Type3',
    FontBBox: [0, 0, 0, 0],
    FontMatrix: [0.001, 0, 0, 0.001, 0, 0],
    FirstChar: 0,
    LastChar: 255,
    Widths: widths,
    CharProcs: glyphs,
    Encoding: { Differences: [...CODES.values()].flatMap((code) => [code, `C${code}`]) },
  });
  font.end(undefined);

  return (text: string, x: number, y: number, fontSize: number): void => {
    const codes = Buffer.from([...text].map((character) => CODES.get(character) ?? SPACE_CODE));
    (pdf.page.fonts as Record<string, PDFKit.PDFKitReference>).Ebcdic = font;
    pdf.addContent(
      `BT /Ebcdic ${fontSize} Tf 1 0 0 -1 ${x} ${y} Tm <${codes.toString('hex')}> Tj ET`,
    );
  };
}
