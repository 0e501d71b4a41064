import { getButton } from './locators.js';

export async function openView(page, name) {
  await page.getByRole('tab', { name }).click();
}

export function getSchedulerRow(page, fullName) {
  return page.getByRole('listitem').filter({ has: getButton(page, fullName) });
}

export async function filterByPerson(page, fullName) {
  await getButton(page, /^Filter by person/).click();
  await page.getByRole('dialog').getByRole('button', { name: fullName }).click();
}
