/** Runs of code page 037, each by its first byte. */
const CODE_RUNS: [firstByte: number, characters: string][] = [
  [0x40, ' '],
  [0x45, 'á'],
  [0x49, 'ñ'],
  [0x4b, '.<(+|&é'],
  [0x55, 'í'],
  [0x5a, '!$*);'],
  [0x60, '-/'],
  [0x65, 'Á'],
  [0x69, 'Ñ'],
  [0x6b, ',%_>?'],
  [0x71, 'É'],
  [0x75, 'Í'],
  [0x7a, ':#@\'="'],
  [0x81, 'abcdefghi'],
  [0x91, 'jklmnopqr'],
  [0xa2, 'stuvwxyz¡¿'],
  [0xaf, '®'],
  [0xbe, '´'],
  [0xc1, 'ABCDEFGHI'],
  [0xce, 'ó'],
  [0xd1, 'JKLMNOPQR'],
  [0xdc, 'ü'],
  [0xde, 'ú'],
  [0xe2, 'STUVWXYZ'],
  [0xee, 'Ó'],
  [0xf0, '0123456789'],
  [0xfe, 'Ú'],
];

const UNICODE_BY_BYTE = new Map(
  CODE_RUNS.flatMap(([firstByte, characters]) =>
    [...characters].map((character, offset) => [firstByte + offset, character.charCodeAt(0)]),
  ),
);

const SPACE = 0x20;
/** Spanish text has about 3% of its characters in this range, and EBCDIC text about 75%. */
const MIN_HIGH_BYTE_SHARE = 0.3;
const MIN_DECODABLE_SHARE = 0.8;

function isEbcdic(codes: Uint16Array): boolean {
  let highByteCount = 0;
  for (const code of codes) if (code > 0x80 && code <= 0xff) highByteCount++;
  return highByteCount > codes.length * MIN_HIGH_BYTE_SHARE;
}

/** Decodes a page whose fonts use EBCDIC codes with no Unicode map. Other text is unchanged. */
export function decodeEbcdic(codes: Uint16Array): Uint16Array {
  if (!isEbcdic(codes)) return codes;
  const decoded = codes.slice();
  let start = 0;
  for (let end = 0; end <= codes.length; end++) {
    if ((codes[end] ?? SPACE) > SPACE) continue;
    const run = codes.subarray(start, end);
    const decodableCount = run.filter((code) => UNICODE_BY_BYTE.has(code)).length;
    if (decodableCount >= run.length * MIN_DECODABLE_SHARE) {
      decoded.set(
        run.map((code) => UNICODE_BY_BYTE.get(code) ?? SPACE),
        start,
      );
    }
    start = end + 1;
  }
  return decoded;
}
