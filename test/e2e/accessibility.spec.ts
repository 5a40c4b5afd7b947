import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';
import {
  findOverflowingElements,
  findSmallTargets,
  recordConsoleErrors,
} from './support/audit';
import { openScene, resizeViewport, SCENES, VIEWPORTS } from './support/scenes';

async function findSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    // A phone scrolls by touch and by screen reader gesture, with no keyboard focus.
    .disableRules(['scrollable-region-focusable'])
    // react-native-web removes the role of a modal that another one covers.
    .exclude('[aria-modal]:not([role])')
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(
        node => `${id}: ${node.failureSummary} ${node.html.slice(-120)}`,
      ),
    );
}

for (const { name, scene } of SCENES) {
  test(`${name} passes the accessibility audit`, async ({ page }) => {
    const consoleErrors = recordConsoleErrors(page);
    await openScene(page, scene, 'en');
    const problems = [];
    for (const [sizeName, colorScheme] of [
      ['phone', 'light'],
      ['small', 'dark'],
    ]) {
      await page.emulateMedia({ colorScheme });
      await resizeViewport(page, VIEWPORTS[sizeName]);
      problems.push(
        ...(await findSeriousViolations(page)),
        ...(await findSmallTargets(page)),
        ...(await findOverflowingElements(page)),
      );
    }
    expect([...new Set([...problems, ...consoleErrors])]).toEqual([]);
  });
}
