import { AxeBuilder } from '@axe-core/playwright';

import { expect, test as flowTest } from './fixtures';

const SAFE_AREA_INSETS = { top: 47, bottom: 28 };
const ANIMATION_SETTLE_MS = 500;

async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    // It asks for `focusable` on scroll views. Android's are focusable already, and iOS ignores the prop.
    .disableRules(['scrollable-region-focusable'])
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.failureSummary} ${node.html}`),
    );
}

export const test = flowTest.extend({
  /** `captureScreen(name)` writes output/screenshots/<variant>/<name>.png and checks the screen with axe. */
  captureScreen: async ({ page, context }, use, testInfo) => {
    const variant = testInfo.project.name.replace('screenshots-', '');
    const devToolsSession = await context.newCDPSession(page);
    await devToolsSession.send('Emulation.setSafeAreaInsetsOverride', {
      insets: SAFE_AREA_INSETS,
    });

    await use(async name => {
      await page.waitForTimeout(ANIMATION_SETTLE_MS);
      await page.screenshot({
        path: `output/screenshots/${variant}/${name}.png`,
      });
      expect.soft(await listSeriousViolations(page), name).toEqual([]);
    });
  },
});
