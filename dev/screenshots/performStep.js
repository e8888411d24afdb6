const { pressControl } = require('../../test/e2e/support/pressControl');

const PRESSABLE_ROLES = [
  'button',
  'checkbox',
  'link',
  'menuitem',
  'option',
  'radio',
  'switch',
  'tab',
];

/** While a sheet or dialog is open, the screen behind it cannot be used. */
async function getActiveLayer(page) {
  const modals = page.locator('[aria-modal="true"]');
  return (await modals.count()) > 0 ? modals.last() : page;
}

/** Waits for a visible match, and prefers an exact match to a substring match. */
async function findElement(page, createLocator) {
  const locateVisible = (layer, exact) => createLocator(layer, exact).filter({ visible: true });
  await locateVisible(page, false).first().waitFor();
  const layer = await getActiveLayer(page);
  const hasExactMatch = (await locateVisible(layer, true).count()) > 0;
  return locateVisible(layer, hasExactMatch).first();
}

function findControl(page, name) {
  return findElement(page, (layer, exact) =>
    PRESSABLE_ROLES.reduce(
      (locator, role) => locator.or(layer.getByRole(role, { name, exact })),
      layer.getByLabel(name, { exact }),
    ),
  );
}

async function performStep(page, step) {
  if ('press' in step) {
    await pressControl(await findControl(page, step.press));
  } else if ('fill' in step) {
    const input = await findElement(page, (layer, exact) =>
      layer.getByLabel(step.fill, { exact }).and(page.locator('input, textarea')),
    );
    await input.fill(step.text);
  } else if ('scrollTo' in step) {
    const text = await findElement(page, (layer, exact) =>
      layer.getByText(step.scrollTo, { exact }),
    );
    await text.evaluate(element => element.scrollIntoView({ block: 'center' }));
  } else if ('waitForText' in step) {
    await page.getByText(step.waitForText).filter({ visible: true }).first().waitFor();
  } else if ('waitMs' in step) {
    await page.waitForTimeout(step.waitMs);
  } else {
    throw new Error('A step needs one of press, fill, scrollTo, waitForText and waitMs.');
  }
}

module.exports = { performStep };
