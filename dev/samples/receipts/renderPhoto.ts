import sharp from 'sharp';
import { rotate, type GreyImage } from '../../../functions/src/ocr/geometry';
import { seededRandom } from '../random';
import { renderPaper } from './renderPaper';

const [WIDTH, HEIGHT] = [1500, 2000];

const DEFAULT_OPTIONS = {
  font: 'DejaVu Sans Mono, monospace',
  lineHeight: 29,
  dotsPerLine: 576,
  rotationDegrees: 0,
  /** The fraction of the frame that the paper spans. */
  coverage: 0.85,
  /** The relative difference in scale between the paper's bottom and top edges. */
  perspective: 0,
  /** Amplitudes of the smooth and the piecewise-linear row displacement, in paper pixels. */
  curl: 0,
  crease: 0,
  brightness: 1,
  shadow: 0,
  inkFade: 0,
  blurSigma: 0.5,
};
type PhotoOptions = typeof DEFAULT_OPTIONS;

export function generatePhotoOptions(seed: number): PhotoOptions {
  const { next, pick } = seededRandom(seed * 104_729);
  const sampleUniform = (min: number, max: number) => min + next() * (max - min);
  return {
    font: pick(['DejaVu Sans Mono', 'Liberation Mono', 'Noto Mono', 'Liberation Sans Narrow']),
    rotationDegrees: pick([0, 0, 0, 90, 180, 270]) + sampleUniform(-14, 14),
    coverage: sampleUniform(0.5, 0.92),
    perspective: sampleUniform(-0.2, 0.2),
    curl: sampleUniform(-24, 24),
    crease: sampleUniform(0, 8),
    brightness: sampleUniform(0.35, 1),
    shadow: sampleUniform(0, 0.5),
    inkFade: sampleUniform(0, 0.6),
    blurSigma: sampleUniform(0.5, 1.8),
    lineHeight: pick([23, 26, 29]),
    dotsPerLine: pick([384, 512, 576]),
  };
}

/** Returns null outside the image. */
function sampleBilinear({ data, width, height }: GreyImage, x: number, y: number): number | null {
  if (!(x >= 0 && y >= 0 && x < width - 1 && y < height - 1)) return null;
  const interpolateRow = (index: number) =>
    (data[index] ?? 0) * (1 - (x % 1)) + (data[index + 1] ?? 0) * (x % 1);
  const index = Math.floor(y) * width + Math.floor(x);
  return interpolateRow(index) * (1 - (y % 1)) + interpolateRow(index + width) * (y % 1);
}

const sampleBackground = (x: number, y: number) =>
  110 + 45 * Math.sign(Math.sin(x / 37) * Math.sin(y / 53)) + 20 * Math.sin(x / 5);

const sampleTriangleWave = (phase: number) => 2 * Math.abs(phase - Math.round(phase));

/** Renders a synthetic JPEG photo of a receipt's `lines` on a patterned background. */
export async function renderPhoto(
  lines: string[],
  overrides: Partial<PhotoOptions> = {},
): Promise<Buffer> {
  const options = { ...DEFAULT_OPTIONS, ...overrides };
  const paper = await renderPaper(lines, options);
  const angle = (options.rotationDegrees * Math.PI) / 180;
  const [width, height] = Math.abs(Math.sin(angle)) > 0.7 ? [HEIGHT, WIDTH] : [WIDTH, HEIGHT];
  const scale = options.coverage * Math.min((0.85 * WIDTH) / paper.width, HEIGHT / paper.height);
  const random = seededRandom(lines.length);

  function samplePaper(x: number, y: number): number | null {
    const point = rotate({ x: (x - width / 2) / scale, y: (y - height / 2) / scale }, -angle);
    const depth = 1 + (options.perspective * point.y) / paper.height;
    const [u, v] = [point.x / depth + paper.width / 2, point.y / depth + paper.height / 2];
    const curl = options.curl * Math.sin((3 * u) / paper.width + v / 260);
    const crease = options.crease * sampleTriangleWave(u / 310 - v / 420);
    const value = sampleBilinear(paper, u, v + curl + crease);
    const inkDensity = 0.85 * (1 - options.inkFade * (0.8 + 0.2 * Math.sin(u / 9)));
    return value === null ? null : 240 - 4 * crease - (255 - value) * inkDensity;
  }

  const pixels = new Uint8ClampedArray(width * height).map((_, index) => {
    const [x, y] = [index % width, Math.floor(index / width)];
    const value = samplePaper(x, y) ?? sampleBackground(x, y);
    const shadow = options.shadow / (1 + Math.exp((height * 0.8 - y - x * 0.4) / 40));
    return value * options.brightness * (1 - shadow) + (random.next() - 0.5) * 24;
  });
  return sharp(pixels, { raw: { width, height, channels: 1 } })
    .blur(options.blurSigma)
    .jpeg({ quality: 72 })
    .toBuffer();
}
