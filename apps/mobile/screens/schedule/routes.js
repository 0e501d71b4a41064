import { EventSearchScreen } from './EventSearchScreen';
import { HomeScreen } from './HomeScreen';
import { PersonScheduleScreen } from './PersonScheduleScreen';

export const scheduleRoutes = [
  { name: 'Home', component: HomeScreen, path: '', title: 'Home' },
  { name: 'EventSearch', component: EventSearchScreen, path: 'search', title: 'Search' },
  {
    name: 'PersonSchedule',
    component: PersonScheduleScreen,
    path: 'people/:personId/schedule',
    title: 'Schedule',
  },
];
