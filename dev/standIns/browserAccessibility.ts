import { Dimensions } from 'react-native';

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
