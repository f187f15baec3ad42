import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures.ts';
import { SCREEN_VISITORS } from './support/screenVisitors.ts';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];

async function listSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .options({ runOnly: WCAG_TAGS, resultTypes: ['violations'] })
    // Skips the blank page that axe opens to merge the results of frames.
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

for (const { groupName, visitScreens } of SCREEN_VISITORS) {
  test(`the ${groupName} screens have no serious accessibility violation`, async ({
    page,
    server,
  }) => {
    test.slow();

    await visitScreens(page, server, async (screenName) => {
      expect.soft(await listSeriousViolations(page), screenName).toEqual([]);
    });
  });
}
