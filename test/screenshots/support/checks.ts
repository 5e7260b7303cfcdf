import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

export async function findAxeViolations(page: Page): Promise<string[]> {
  // The app has no frames, so the legacy mode finds the same without opening a second page.
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `axe ${id}: ${html}`));
}

/** Finds untranslated text, words split across lines, and clipped words or amounts. */
export function findTextDefects(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const RAW_TEXT =
      /^[a-z]+(?:[A-Z]\w*|[.:][\w-]+)(?:[.:][\w-]+)*$|{{|\b(?:undefined|null|NaN)\b|\[object/;
    const defects = [];
    const getLineRects = (node, start, end) => {
      const range = new Range();
      range.setStart(node, start);
      range.setEnd(node, end);
      return [...range.getClientRects()].filter(({ width }) => width > 0);
    };
    const findClippingAncestor = (element) =>
      getComputedStyle(element).overflowX === 'visible'
        ? findClippingAncestor(element.parentElement)
        : element;

    const root = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body;
    for (const { ariaLabel } of root.querySelectorAll('[aria-label]')) {
      if (RAW_TEXT.test(ariaLabel)) defects.push(`raw label: ${ariaLabel}`);
    }
    const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      const node = walker.currentNode as Text;
      const element = node.parentElement;
      if (!element.checkVisibility({ visibilityProperty: true, opacityProperty: true })) continue;
      if (RAW_TEXT.test(node.data)) defects.push(`raw text: ${node.data}`);
      // An email address has no spaces, so it wraps anywhere.
      if (node.data.includes('@')) continue;

      const container = findClippingAncestor(element);
      const { overflowX, textOverflow } = getComputedStyle(container);
      const bounds = container.getBoundingClientRect();
      for (const { 0: word, index } of node.data.matchAll(/[\p{L}\d−+$,.]+/gu)) {
        const rects = getLineRects(node, index, index + word.length);
        const isOutside = rects.some(
          ({ left, right }) => left < bounds.left - 1 || right > bounds.right + 1,
        );
        const mayOverflow =
          overflowX === 'auto' || (textOverflow === 'ellipsis' && !word.includes('$'));
        if (rects.some(({ top }) => top !== rects[0].top)) defects.push(`split word: ${word}`);
        else if (isOutside && !mayOverflow) defects.push(`clipped word: ${word}`);
      }
    }
    return defects;
  });
}

export function findSmallTargets(page: Page): Promise<string[]> {
  return page
    .locator(
      ':is(input, [role=button], [role=checkbox], [role=radio], [role=switch], [role=tab]):visible',
    )
    .evaluateAll((controls: HTMLElement[]) => {
      const MIN_TARGET_SIZE = 44;
      return controls
        .filter(
          ({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < MIN_TARGET_SIZE,
        )
        .map(
          ({ ariaLabel, innerText, offsetWidth, offsetHeight }) =>
            `small target (${offsetWidth}×${offsetHeight}): ${ariaLabel ?? innerText}`,
        );
    });
}
