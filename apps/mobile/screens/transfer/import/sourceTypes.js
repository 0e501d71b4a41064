export const SOURCE_TYPES = {
  table: {
    collection: 'people',
    icon: 'table-large',
    title: 'People from a spreadsheet',
    subtitle: 'Excel or CSV, also from Numbers, Google Contacts and Outlook',
  },
  cards: {
    collection: 'people',
    icon: 'card-account-phone-outline',
    title: 'People from contacts',
    subtitle: 'A vCard (.vcf) from an iPhone, Android or Outlook',
  },
  calendar: {
    collection: 'events',
    icon: 'calendar-import',
    title: 'Events from a calendar',
    subtitle:
      'An .ics or .zip from Google, Apple or Outlook. Import people first, so that guests link to them by e-mail.',
  },
};
