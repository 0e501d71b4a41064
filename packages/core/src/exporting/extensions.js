import ICAL from 'ical.js';

// What the writers and the readers must agree on for an export to import back unchanged.

export const PRODUCT_ID = '-//Callboard//Callboard 1.0//EN';
export const EVENT_UID_SUFFIX = '@callboard';

/** Holds, as JSON, the event values that iCalendar has no property for. */
export const EVENT_DETAILS_PROPERTY = 'x-callboard-details';

/** Holds one CSV cell in a vCard, with the column's heading in HEADING_PARAMETER. */
export const PERSON_FIELD_PROPERTY = 'x-callboard-field';
export const HEADING_PARAMETER = 'x-heading';

/** Marks the heading of a custom field that has the name of a built-in one. */
export const CUSTOM_HEADING_SUFFIX = ' (custom)';

/**
 * Matches cells that a spreadsheet would run as a formula or strip of leading zeros. They are written
 * after an apostrophe. The pattern also matches its own output, which makes the escape reversible.
 */
export const ESCAPED_CELL = /^'*(\s*[=+\-@]|[\t\r]|0\d+$)/;

const STRUCTURED_TEXT = { structuredValue: ';', defaultType: 'text' };

/** An ical.js design set that treats every value as escaped text, in all vCard versions. */
export const VCARD_DESIGN = {
  propertyGroups: true,
  param: {},
  value: { text: ICAL.design.icalendar.value.text, unknown: ICAL.design.icalendar.value.text },
  property: {
    n: STRUCTURED_TEXT,
    adr: STRUCTURED_TEXT,
    org: STRUCTURED_TEXT,
    categories: { multiValue: ',', defaultType: 'text' },
  },
};
