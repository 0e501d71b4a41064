import { EventSearchScreen } from './EventSearchScreen';
import { HomeScreen } from './HomeScreen';
import { PersonScheduleScreen } from './PersonScheduleScreen';

export const scheduleRoutes = [
  { name: 'Home', getComponent: () => HomeScreen, path: '', title: 'Home' },
  { name: 'EventSearch', getComponent: () => EventSearchScreen, path: 'search', title: 'Search' },
  {
    name: 'PersonSchedule',
    getComponent: () => PersonScheduleScreen,
    path: 'people/:personId/schedule',
    title: 'Schedule',
  },
];
