import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { BUILD } from '../../../dev/scripts/processes';
import { common } from '../../../src/i18n/common';
import { expect, test } from '../../browser/support/test';
import { findAxeViolations, findSmallTargets, findTextDefects } from './checks';
import type { Language, Step } from './steps';
import { applyVariant, expandViewport, VARIANTS, waitForIdle } from './variants';

const OUTPUT_DIRECTORY = join(BUILD, 'screenshots');
const STEP_TIMEOUT_MS = 20_000;
const LOCALES = { es: 'es-MX', en: 'en-US' };

/** Runs `steps` from the current state, then checks and saves each variant as `name`. */
type Capture = (name: string, ...steps: Step[]) => Promise<void>;

/** Returns the defects that the checks found. */
async function captureState(page: Page, language: Language, name: string, steps: Step[]) {
  const [defaultVariant] = VARIANTS[language];
  for (const step of steps) await step(page, language);
  await waitForIdle(page);
  await page
    .getByLabel(common[language].loading)
    .filter({ visible: true })
    .first()
    .waitFor({ state: 'hidden', timeout: 60_000 });
  await waitForIdle(page);

  const defects = [];
  for (const variant of VARIANTS[language]) {
    if (variant !== defaultVariant) await applyVariant(page, variant);
    if (!variant.isCropped) await expandViewport(page, variant);
    await page.screenshot({ path: join(OUTPUT_DIRECTORY, variant.name, `${name}.png`) });
    const variantDefects = [
      ...(await findTextDefects(page)),
      ...(await findSmallTargets(page)),
      ...(variant === defaultVariant ? await findAxeViolations(page) : []),
    ];
    defects.push(...new Set(variantDefects.map((defect) => `${variant.name} ${defect}`)));
  }
  await applyVariant(page, defaultVariant);
  return defects;
}

/** Declares one test for each language. A state that fails does not stop the later ones. */
export function captureScreens(
  title: string,
  runCaptures: (page: Page, capture: Capture) => Promise<void>,
): void {
  for (const language of ['es', 'en'] as const) {
    test(`${title} (${language})`, async ({ newPhone }) => {
      const [{ colorScheme }] = VARIANTS[language];
      const page = await newPhone({ locale: LOCALES[language], colorScheme });
      page.setDefaultTimeout(STEP_TIMEOUT_MS);
      await runCaptures(page, async (name, ...steps) => {
        const defects = await captureState(page, language, name, steps).catch((error) => [
          error.message,
        ]);
        expect.soft(defects, name).toEqual([]);
      });
    });
  }
}
