import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page, test } from '@playwright/test';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
// An iPhone 14, and a first-generation iPhone SE.
const REGULAR_DEVICE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };
const SMALL_DEVICE = { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } };
// The last variant is the default, in which the scenario continues.
const VARIANTS = [
  { colorScheme: 'light', device: SMALL_DEVICE },
  { colorScheme: 'dark', device: SMALL_DEVICE },
  { colorScheme: 'dark', device: REGULAR_DEVICE },
  { colorScheme: 'light', device: REGULAR_DEVICE },
] as const;
const INSET_TRANSITION_MS = 150;
const LAYOUT_POLL_INTERVAL_MS = 150;
const STABLE_POLL_COUNT = 2;
const MAX_POLL_COUNT = 30;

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

function getLayoutSignature(page: Page): Promise<string> {
  return page.evaluate(async () => {
    await new Promise(requestAnimationFrame);
    const elements = document.querySelectorAll('[role="button"], [role="heading"]');
    return Array.from(elements, (element) => Math.round(element.getBoundingClientRect().y)).join();
  });
}

// Animations run in JavaScript, where Playwright can neither detect nor finish them.
async function waitForStableLayout(page: Page): Promise<void> {
  let previousSignature = await getLayoutSignature(page);
  let stableCount = 0;
  for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount += 1) {
    await page.waitForTimeout(LAYOUT_POLL_INTERVAL_MS);
    const signature = await getLayoutSignature(page);
    stableCount = signature === previousSignature ? stableCount + 1 : 0;
    if (stableCount === STABLE_POLL_COUNT) return;
    previousSignature = signature;
  }
  throw new Error(`The layout is still changing after ${MAX_POLL_COUNT} polls`);
}

/**
 * Writes the current state to `screenshots/<area>/<name>.<color scheme>.<width>.png` in each
 * variant. An accessibility violation fails the scenario without stopping it.
 */
export async function captureScreen(page: Page, name: string): Promise<void> {
  const area = path.parse(test.info().file).name;
  const cdpSession = await page.context().newCDPSession(page);
  for (const { colorScheme, device } of VARIANTS) {
    const fileName = `${name}.${colorScheme}.${device.viewport.width}.png`;
    await page.emulateMedia({ colorScheme });
    await cdpSession.send('Emulation.setSafeAreaInsetsOverride', { insets: device.insets });
    // A sheet is repositioned on a resize only, so the app must have the new insets before it.
    await page.waitForTimeout(INSET_TRANSITION_MS);
    await page.setViewportSize(device.viewport);
    await waitForStableLayout(page);
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, area, fileName) });
    if (device === REGULAR_DEVICE) {
      const violations = await findAccessibilityViolations(page);
      expect.soft(violations, `Accessibility violations in ${fileName}`).toEqual([]);
    }
  }
}

/** Captures the screen once `text` is in view. */
export async function captureText(page: Page, text: string | RegExp, name: string): Promise<void> {
  await page.getByText(text).filter({ visible: true }).first().scrollIntoViewIfNeeded();
  await captureScreen(page, name);
}

/** Captures the screen with `heading` scrolled to the top. */
export async function captureSection(page: Page, heading: string, name: string): Promise<void> {
  await page.getByRole('heading', { name: heading, exact: true }).evaluate((element) => {
    element.style.scrollMarginTop = '24px';
    element.scrollIntoView();
  });
  await captureScreen(page, name);
}
