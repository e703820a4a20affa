import axe from 'axe-core';
import { CONTROL_ROLES } from '../support/control-name';
import { expect, test } from '../support/fixtures';
import { SCREEN_FLOWS } from '../support/screen-flows';

const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
  { width: 820, height: 1180 },
];

async function tapAnyControl(phone, name) {
  const locators = CONTROL_ROLES.map((role) => phone.getControl(name, role));
  await locators
    .reduce((union, locator) => union.or(locator))
    .first()
    .click();
}

async function findAccessibilityViolations(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate('axe.run()');
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

/** Returns the texts that overflow their own box horizontally, other than by an ellipsis. */
function findClippedTexts(phone) {
  return phone.filterVisible(phone.page.locator('[dir="auto"]')).evaluateAll((elements) =>
    elements

      .filter((element) => element.scrollWidth > element.clientWidth + 1)
      .filter((element) => getComputedStyle(element).textOverflow !== 'ellipsis')
      .map((element) => element.textContent),
  );
}

for (const viewport of VIEWPORTS) {
  for (const { name, profile, steps } of SCREEN_FLOWS) {
    test(`the ${name} screens are usable at ${viewport.width} px`, async ({ newPhone, stack }) => {
      const phone = await newPhone({ viewport });
      await phone.launchApp();
      if (profile) await phone.signIn(await stack.newAccount(profile));

      for (const [stepIndex, { taps, text }] of steps.entries()) {
        for (const controlName of taps) await tapAnyControl(phone, controlName);
        await phone.expectText(text);
        // Polled, because contrast is too low while a dialog fades in.
        await expect.soft.poll(() => findAccessibilityViolations(phone.page), text).toEqual([]);
        expect.soft(await findClippedTexts(phone), text).toEqual([]);
        await phone.page.screenshot({ path: test.info().outputPath(`${stepIndex}.png`) });
      }
    });
  }
}
