import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

const MIN_TARGET_SIZE = 44;
const CONTROL_ROLES = [
  'button',
  'checkbox',
  'combobox',
  'menuitem',
  'option',
  'radio',
  'switch',
  'tab',
];
const CONTROL_SELECTOR = [
  'input',
  'textarea',
  ...CONTROL_ROLES.map((role) => `[role=${role}]`),
].join();

async function listAxeViolations(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

function listSmallTargets(page) {
  const controls = page.locator(CONTROL_SELECTOR).filter({ visible: true });
  return controls.evaluateAll(
    (elements, minSize) =>
      elements
        .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
        .map(
          ({ ariaLabel, textContent, offsetWidth, offsetHeight }) =>
            `target ${offsetWidth}x${offsetHeight}: ${ariaLabel ?? textContent}`,
        ),
    MIN_TARGET_SIZE,
  );
}

/** Soft-asserts that `page` has no serious or critical axe violation and no control under 44 points. */
export async function expectAccessible(page, description) {
  const findings = [...(await listAxeViolations(page)), ...(await listSmallTargets(page))];
  expect.soft(findings, description).toEqual([]);
}
