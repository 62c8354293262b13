import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { setColorScheme, waitForText } from './screen';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const BROWSER_ONLY_RULES = [
  // A browser's Tab key still reaches the closed drawer. On a phone, aria-hidden removes it from a screen reader.
  'aria-hidden-focus',
  // Asks for a Tab stop in a list without buttons. A phone scrolls such a list by touch or with its screen reader.
  'scrollable-region-focusable',
];

/** Legacy mode opens no second page for each analysis, and `resultTypes` skips describing the elements that pass. */
function createAxeBuilder(page: Page): AxeBuilder {
  return new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
}

async function listViolations(builder: AxeBuilder): Promise<string[]> {
  const { violations } = await builder.analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
}

/** Waits for `text`, then checks the screen against WCAG 2.2 AA. A violation fails the test without stopping it. */
export async function expectAccessibleScreen(page: Page, text: string): Promise<void> {
  await waitForText(page, text);

  // The themes differ only in their colors.
  await setColorScheme(page, 'dark');
  const darkViolations = await listViolations(createAxeBuilder(page).withRules('color-contrast'));
  await setColorScheme(page, 'light');
  const lightViolations = await listViolations(
    createAxeBuilder(page).withTags(WCAG_TAGS).disableRules(BROWSER_ONLY_RULES),
  );

  expect.soft([...lightViolations, ...darkViolations], `Violations on the screen with "${text}"`).toEqual([]);
}
