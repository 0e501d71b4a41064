export const FIELD_DEFS = {
  rate: { target: 'event', name: 'Day rate', type: 'number', order: 1 },
  usage: {
    target: 'event',
    name: 'Usage',
    type: 'select',
    options: ['Online', 'Print', 'All media'],
    order: 2,
  },
  wardrobe: {
    target: 'event',
    name: 'What to bring',
    type: 'text',
    order: 3,
    visibleToTalent: true,
  },
  invoiced: { target: 'event', name: 'Invoiced', type: 'bool', order: 4 },
  base: {
    target: 'person',
    name: 'Based in',
    type: 'select',
    options: ['London', 'Paris', 'Milan'],
    order: 1,
    visibleToTalent: true,
  },
  drives: { target: 'person', name: 'Driving licence', type: 'bool', order: 2 },
  contract: { target: 'person', name: 'Contract ends', type: 'date', order: 3 },
};

export const TEMPLATES = {
  ecommerce: {
    name: 'E-commerce day',
    title: 'Halden & Vale e-commerce',
    typeId: 'shoot',
    location: 'Loft 2, Canal Works',
    defaultDurationMin: 480,
    notes: 'About 40 looks. Lunch is provided.',
    custom: { rate: 1200, usage: 'Online' },
    defaultParticipants: [
      { personId: 'halden', role: 'client', label: '' },
      { personId: 'elias', role: 'other', label: 'Photographer' },
    ],
  },
  goSee: {
    name: 'Go-see',
    title: 'Go-see',
    typeId: 'casting',
    defaultDurationMin: 30,
    custom: { wardrobe: 'Book, comp cards and heels' },
  },
  fitting: {
    name: 'Atelier fitting',
    title: 'Couture fitting',
    typeId: 'fitting',
    location: 'Atelier Brume',
    defaultDurationMin: 90,
    defaultParticipants: [{ personId: 'brume', role: 'client', label: '' }],
  },
};
