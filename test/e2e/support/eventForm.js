import { toWallTime } from '@callboard/core/zones';
import { getLocalTime } from '../../support/index.js';
import { getButton, getField } from './locators.js';

/** Fills a date-time field with `clockTime` ('HH:mm'), `dayOffset` days from today. */
export async function fillDateTime(page, label, dayOffset, clockTime) {
  const wallTime = toWallTime(getLocalTime(dayOffset, clockTime), null);
  await getField(page, label).fill(new Date(wallTime).toISOString().slice(0, 16));
}

/** Toggles `names` in the picker that the button `pickerName` opens. */
export async function togglePeople(page, pickerName, names) {
  await getButton(page, pickerName).click();
  for (const name of names) await page.getByRole('checkbox', { name }).click();
  await getButton(page, /^Done/).click();
}

export const getNotifyPrompt = (page) => page.getByRole('dialog', { name: 'Notify participants?' });

export async function declineNotifyPrompt(page) {
  await getButton(getNotifyPrompt(page), 'Not now').click();
}
