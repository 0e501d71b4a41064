const ALL_ACTIONS = ['view', 'create', 'edit', 'delete'];

function createProfile(role, actions, scopesByArea) {
  const grants = Object.entries(scopesByArea).map(([area, scope]) => ({ area, actions, scope }));
  return { role, grants };
}

export const ACCESS_PROFILES = {
  admin: { role: 'admin', grants: [] },
  booker: createProfile('staff', ALL_ACTIONS, { events: 'all', people: 'all' }),
  ownRecords: createProfile('staff', ALL_ACTIONS, { events: 'own', people: 'own' }),
  ownPeople: createProfile('staff', ALL_ACTIONS, { events: 'all', people: 'own' }),
  viewer: createProfile('staff', ['view'], { events: 'all' }),
  talent: {
    role: 'talent',
    grants: [
      { area: 'events', actions: ['view'], scope: 'own' },
      { area: 'people', actions: ['view', 'edit'], scope: 'own' },
    ],
  },
};
