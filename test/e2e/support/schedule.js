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

/** Resolves with the colours of the dots that are drawn under the button of a Calendar day. */
export function getDotColors(dayButton) {
  return dayButton.evaluate((button) => {
    const { x, y, width, height } = button.getBoundingClientRect();
    const [, dayNumber] = document.elementsFromPoint(x + width / 2, y + height / 3);
    const dots = dayNumber.parentElement.querySelectorAll('div:empty');
    return [...dots].map((dot) => getComputedStyle(dot).backgroundColor);
  });
}
