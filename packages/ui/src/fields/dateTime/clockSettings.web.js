const MONDAY = 1;

/** expo-localization reports neither the hour cycle nor the week start in a browser. */
export function readClockSettings() {
  const hourFormat = new Intl.DateTimeFormat(undefined, { hour: 'numeric' });
  const { hour12, locale, timeZone } = hourFormat.resolvedOptions();
  // `firstDay` is 7 for Sunday. Firefox has no getWeekInfo.
  const firstDay = new Intl.Locale(locale).getWeekInfo?.().firstDay ?? MONDAY;
  return { uses24HourClock: !hour12, firstWeekday: firstDay % 7, timeZone };
}
