import { Dimensions } from 'react-native';

const HIDDEN_SCREEN_SELECTOR = '[aria-hidden="true"]:has([tabindex="0"])';

/**
 * A phone detaches an inactive screen, but a browser only marks it `aria-hidden` and leaves its
 * controls focusable. `inert` removes them from the focus order.
 */
function makeHiddenScreensInert(): void {
  new MutationObserver((mutations) => {
    for (const { target } of mutations) {
      if (target instanceof HTMLElement) target.inert = target.ariaHidden === 'true';
    }
  }).observe(document.body, { subtree: true, attributeFilter: ['aria-hidden'] });

  // The screen under a deep link mounts already hidden, so its attribute never changes.
  new MutationObserver((mutations) => {
    for (const node of mutations.flatMap(({ addedNodes }) => Array.from(addedNodes))) {
      if (!(node instanceof HTMLElement)) continue;
      node
        .querySelectorAll(HIDDEN_SCREEN_SELECTOR)
        .forEach((screen) => screen.setAttribute('inert', ''));
    }
  }).observe(document.body, { subtree: true, childList: true });
}

/** A browser has no system font scale, so `<html data-font-scale>` sets it at the next resize. */
function applyFontScaleOnResize(): void {
  Dimensions.addEventListener('change', ({ window }) => {
    window.fontScale = Number(document.documentElement.dataset.fontScale ?? 1);
  });
}

export function emulatePhoneAccessibility(): void {
  makeHiddenScreensInert();
  applyFontScaleOnResize();
}
