export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const AGENCY_FORMAT_VERSION = 1;
export const RETENTION_DAYS = 30;

export const PERSON_KINDS = ['talent', 'staff', 'client', 'other'];
export const EVENT_STATUSES = ['draft', 'confirmed', 'cancelled', 'done'];
export const BOOKING_STATES = ['confirmed', 'option', 'released'];
export const REPLY_ANSWERS = ['accepted', 'declined'];
export const FIELD_TARGETS = ['event', 'person'];
export const FIELD_TYPES = ['text', 'number', 'date', 'select', 'bool'];
export const IMAGE_MIME_TYPES = ['image/jpeg', 'image/png'];

export const NUMERIC_SIZE_KEYS = [
  'height_cm',
  'bust_cm',
  'chest_cm',
  'waist_cm',
  'hips_cm',
  'collar_cm',
  'inseam_cm',
  'shoe_eu',
];
export const TEXT_SIZE_KEYS = ['dress', 'suit', 'hair', 'eyes'];

export const PERSON_KIND_LABELS = {
  talent: 'Talent',
  staff: 'Staff',
  client: 'Client',
  other: 'Other',
};
export const EVENT_STATUS_LABELS = {
  draft: 'Draft',
  confirmed: 'Confirmed',
  cancelled: 'Cancelled',
  done: 'Done',
};

/** White text has a contrast of at least 4.5 on each of these. */
export const EVENT_TYPE_COLORS = {
  Blue: '#1559C1',
  Violet: '#6D3FC0',
  Orange: '#C24E00',
  Teal: '#0B7A75',
  Slate: '#4B5563',
  Pink: '#B4236E',
  Green: '#2E7D32',
  Red: '#C62828',
  Ochre: '#8A6100',
  Sky: '#0369A1',
};

export const DEFAULT_EVENT_TYPES = [
  { id: 'shoot', name: 'Shoot', color: EVENT_TYPE_COLORS.Blue },
  { id: 'show', name: 'Show', color: EVENT_TYPE_COLORS.Violet },
  { id: 'casting', name: 'Casting', color: EVENT_TYPE_COLORS.Orange },
  { id: 'fitting', name: 'Fitting', color: EVENT_TYPE_COLORS.Teal },
  { id: 'meeting', name: 'Meeting', color: EVENT_TYPE_COLORS.Slate },
];
