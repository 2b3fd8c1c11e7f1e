import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page, test } from '@playwright/test';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const REGULAR_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 320, height: 568 };
// The last variant is the default, in which the scenario continues.
const VARIANTS = [
  { colorScheme: 'light', viewport: SMALL_VIEWPORT },
  { colorScheme: 'dark', viewport: SMALL_VIEWPORT },
  { colorScheme: 'dark', viewport: REGULAR_VIEWPORT },
  { colorScheme: 'light', viewport: REGULAR_VIEWPORT },
] as const;
// Animations run in JavaScript, where Playwright can neither detect nor finish them.
const ANIMATION_DURATION_MS = 400;

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
// These concern HTML documents and keyboard focus, and have no counterpart in a native view tree.
const BROWSER_ONLY_RULES = [
  'aria-allowed-attr',
  'aria-prohibited-attr',
  'aria-required-children',
  'aria-required-parent',
  'document-title',
  'scrollable-region-focusable',
];

async function findAccessibilityViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    // The default mode opens a second page, which takes the focus from the app.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .withTags(WCAG_TAGS)
    .disableRules(BROWSER_ONLY_RULES)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`),
  );
}

/**
 * Writes the current state to `screenshots/<area>/<name>.<color scheme>.<width>.png` in each
 * variant. An accessibility violation fails the scenario without stopping it.
 */
export async function captureScreen(page: Page, name: string): Promise<void> {
  const area = path.parse(test.info().file).name;
  for (const { colorScheme, viewport } of VARIANTS) {
    const fileName = `${name}.${colorScheme}.${viewport.width}.png`;
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize(viewport);
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, area, fileName) });
    if (viewport === REGULAR_VIEWPORT) {
      const violations = await findAccessibilityViolations(page);
      expect.soft(violations, `Accessibility violations in ${fileName}`).toEqual([]);
    }
  }
}
