export const ROLE_DESCRIPTIONS = {
  admin: 'Can do everything, including managing users and closing the agency.',
  staff: 'Books events and looks after people, within their permissions.',
  talent: 'Sees their own schedule and profile, and gets updates. Suits clients too.',
};

export const ACTION_LABELS = { view: 'View', create: 'Create', edit: 'Edit', delete: 'Delete' };

export const AREA_LABELS = {
  events: 'Events',
  people: 'People',
  templates: 'Templates',
  fields: 'Custom fields',
  users: 'Users',
};

export const OWN_SCOPE_DESCRIPTIONS = {
  events: 'Own: events they created. They also see the ones they are booked on.',
  people: 'Own: their profile, and people they added.',
  templates: 'Own: templates they created.',
  fields: 'Own: fields they created.',
  users: 'Own: users they invited.',
};
