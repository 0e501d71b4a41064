import moment from 'moment-timezone';

// Metro defers a named import but not a default one, so the zone data loads at the first use of `tz`.
export const { tz } = moment;
