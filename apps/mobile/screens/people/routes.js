import { PeopleScreen } from './PeopleScreen';
import { PersonDetailScreen } from './PersonDetailScreen';
import { PersonFormScreen } from './PersonFormScreen';

export const peopleRoutes = [
  { name: 'People', component: PeopleScreen, path: 'people', title: 'People' },
  {
    name: 'PersonDetail',
    component: PersonDetailScreen,
    path: 'people/:personId',
    title: 'Person',
  },
  { name: 'PersonForm', component: PersonFormScreen, path: 'person-form', title: 'Person' },
];
