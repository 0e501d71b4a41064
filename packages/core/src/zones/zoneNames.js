import { containsAllTerms, foldText, getSearchTerms } from '../text/index.js';
import { tz } from './zoneDatabase.js';

const REGION_PATTERN =
  /^(Africa|America|Antarctica|Arctic|Asia|Atlantic|Australia|Europe|Indian|Pacific)\//;

/** Listed first, and searchable by the locations that share the zone without naming it. */
const COMMON_ZONES = {
  'America/New_York': 'Miami, Boston, Atlanta, US Eastern',
  'Europe/London': 'Manchester, United Kingdom',
  'Europe/Paris': 'Cannes, France',
  'Europe/Rome': 'Milan, Florence, Italy',
  'America/Los_Angeles': 'San Francisco, Las Vegas, US Pacific',
  'Asia/Tokyo': 'Osaka, Japan',
  'Europe/Berlin': 'Hamburg, Munich, Germany',
  'Europe/Madrid': 'Barcelona, Ibiza, Spain',
  'Asia/Shanghai': 'Beijing, China',
  'Asia/Seoul': 'South Korea',
  'Asia/Dubai': 'Abu Dhabi, United Arab Emirates',
  'Asia/Kolkata': 'Mumbai, Delhi, India',
  'Australia/Sydney': 'Australia',
  'Africa/Johannesburg': 'Cape Town, South Africa',
  'Africa/Casablanca': 'Marrakech, Morocco',
  'America/Sao_Paulo': 'Rio de Janeiro, Brazil',
  'America/Chicago': 'Dallas, Houston, US Central',
  'Asia/Makassar': 'Bali, Indonesia',
};

export function getZoneCity(timeZone) {
  return timeZone.split('/').pop().replace(/_/g, ' ');
}

/** Lists `{ timeZone, city, region, offset }` for every zone, with the UTC offset at `time`. */
export function listTimeZones(time) {
  const regionalZones = tz.names().filter((name) => REGION_PATTERN.test(name));
  return [...new Set([...Object.keys(COMMON_ZONES), ...regionalZones, 'UTC'])].map((timeZone) => ({
    timeZone,
    city: getZoneCity(timeZone),
    region: COMMON_ZONES[timeZone] ?? timeZone.split('/')[0],
    offset: tz(time, timeZone).format('[GMT]Z'),
  }));
}

export function filterTimeZones(zones, query) {
  const terms = getSearchTerms(query);
  return zones.filter((zone) => {
    const searchText = foldText(Object.values(zone).join(' '));
    return containsAllTerms(searchText, terms);
  });
}
