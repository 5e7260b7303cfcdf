import type { Page } from '@playwright/test';
import type { Language } from './steps';

const SMALL_PHONE = { width: 320, height: 568 };
const LARGE_PHONE = { width: 390, height: 844 };
const MAX_VIEWPORT_HEIGHT = 1700;
const IDLE_DURATION_MS = 120;

export interface Variant {
  name: string;
  colorScheme: 'light' | 'dark';
  viewport: { width: number; height: number };
  fontScale?: number;
  /** Keeps the phone's height. Otherwise the viewport grows to show what scrolls. */
  isCropped?: boolean;
}

/** Covers every pair of language, colour scheme and width. Axe runs on a language's first variant. */
export const VARIANTS: Record<Language, Variant[]> = {
  es: [
    { name: 'es-light-390', colorScheme: 'light', viewport: LARGE_PHONE },
    { name: 'es-dark-320', colorScheme: 'dark', viewport: SMALL_PHONE },
    { name: 'es-large-text', colorScheme: 'light', viewport: LARGE_PHONE, fontScale: 2 },
  ],
  en: [
    { name: 'en-dark-390', colorScheme: 'dark', viewport: LARGE_PHONE },
    { name: 'en-light-320', colorScheme: 'light', viewport: SMALL_PHONE, isCropped: true },
  ],
};

/** Resolves once the DOM has not changed for IDLE_DURATION_MS and two frames. */
export function waitForIdle(page: Page): Promise<void> {
  return page.evaluate(async (durationMs) => {
    let hasChanged = true;
    const observer = new MutationObserver(() => (hasChanged = true));
    observer.observe(document.body, { subtree: true, childList: true, attributes: true });
    while (hasChanged) {
      hasChanged = false;
      await new Promise(requestAnimationFrame);
      await new Promise((resolve) => setTimeout(resolve, durationMs));
      await new Promise(requestAnimationFrame);
    }
    observer.disconnect();
  }, IDLE_DURATION_MS);
}

/** Scales text as a phone does. Icons, tab labels and weekday names limit their own scale. */
function scaleText(fontScale: number): void {
  document.adoptedStyleSheets = [];
  const rules = new Set<string>();
  for (const element of document.querySelectorAll<HTMLElement>('[dir=auto], [dir=auto] span')) {
    const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
    const hasOwnLimit = element.matches('[role=tab] > [aria-hidden] + *, [aria-hidden=true] *');
    if (!fontFamily.includes('Inter') || hasOwnLimit) continue;
    element.dataset.font = `${fontSize}/${lineHeight}`;
    rules.add(`[data-font="${element.dataset.font}"] {
      font-size: calc(${fontSize} * ${fontScale}) !important;
      line-height: calc(${lineHeight} * ${fontScale}) !important;
    }`);
  }
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync([...rules].join('\n'));
  document.adoptedStyleSheets = [styleSheet];
}

/** Scrolls the topmost sheet, or the screen, to its top and returns the height that is out of view. */
function measureOverflow(): number {
  const root = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body;
  const scrollViews = [...root.querySelectorAll('div')].filter(
    (element) =>
      element.scrollHeight > element.clientHeight &&
      getComputedStyle(element).overflowY === 'auto' &&
      !element.closest('[aria-hidden=true]'),
  );
  for (const scrollView of scrollViews) scrollView.scrollTop = 0;
  return Math.max(0, ...scrollViews.map((view) => view.scrollHeight - view.clientHeight));
}

export async function applyVariant(page: Page, variant: Variant): Promise<void> {
  const { colorScheme, viewport, fontScale = 1 } = variant;
  await page.evaluate((scale) => {
    document.adoptedStyleSheets = [];
    document.documentElement.dataset.fontScale = String(scale);
    visualViewport.dispatchEvent(new Event('resize'));
  }, fontScale);
  await Promise.all([page.emulateMedia({ colorScheme }), page.setViewportSize(viewport)]);
  await waitForIdle(page);
  if (fontScale === 1) return;
  await page.evaluate(scaleText, fontScale);
  await waitForIdle(page);
}

export async function expandViewport(page: Page, { viewport, fontScale }: Variant): Promise<void> {
  const overflow = await page.evaluate(measureOverflow);
  if (overflow === 0) return;
  const height = Math.min(MAX_VIEWPORT_HEIGHT, viewport.height + overflow);
  await page.setViewportSize({ width: viewport.width, height });
  await waitForIdle(page);
  if (!fontScale) return;
  // A list has mounted more rows, whose text is not scaled yet.
  await page.evaluate(scaleText, fontScale);
  await waitForIdle(page);
}
