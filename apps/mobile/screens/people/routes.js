import { PeopleScreen } from './PeopleScreen';
import { PersonDetailScreen } from './PersonDetailScreen';
import { PersonFormScreen } from './PersonFormScreen';

export const peopleRoutes = [
  { name: 'People', getComponent: () => PeopleScreen, path: 'people', title: 'People' },
  {
    name: 'PersonDetail',
    getComponent: () => PersonDetailScreen,
    path: 'people/:personId',
    title: 'Person',
  },
  {
    name: 'PersonForm',
    getComponent: () => PersonFormScreen,
    path: 'person-form',
    title: 'Person',
  },
];
