import type { Cell } from './template';

export interface Line {
  /** Points below the top of the page's body. */
  y: number;
  cells: Cell[];
  /** The index in the spec of the row that this line prints. */
  rowIndex?: number;
}

/** The lines that close a full page and open the next one. */
type PageBreakHandler = () => { before: Cell[][]; after: Cell[][] };

/** Distributes lines over pages. */
export class Sheet {
  readonly pages: Line[][] = [[]];
  onPageBreak: PageBreakHandler | null = null;
  private y = 0;

  constructor(
    readonly lineHeight: number,
    private readonly bodyHeight: number,
  ) {}

  /** Adds `lines` to one page, breaking before them if they don't fit. */
  addBlock(lines: Cell[][], rowIndex?: number): void {
    this.reserveLines(lines.length);
    this.appendLines(lines, rowIndex);
  }

  reserveLines(lineCount: number): void {
    const overflows = this.y + lineCount * this.lineHeight > this.bodyHeight;
    if (lineCount > 0 && overflows) this.breakPage();
  }

  addGap(points: number): void {
    this.y += points;
  }

  breakPage(): void {
    if (this.y === 0) return;
    const { before = [], after = [] } = this.onPageBreak?.() ?? {};
    this.appendLines(before);
    this.pages.push([]);
    this.y = 0;
    this.appendLines(after);
  }

  private appendLines(lines: Cell[][], rowIndex?: number): void {
    for (const cells of lines) {
      this.pages.at(-1)?.push({ y: this.y, cells, rowIndex });
      this.y += this.lineHeight;
    }
  }
}
