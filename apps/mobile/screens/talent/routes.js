import { MyProfileScreen } from './MyProfileScreen';
import { MyScheduleScreen } from './MyScheduleScreen';
import { UpdatesScreen } from './UpdatesScreen';

export const talentRoutes = [
  {
    name: 'MySchedule',
    getComponent: () => MyScheduleScreen,
    path: 'my-schedule',
    title: 'My Schedule',
  },
  { name: 'Updates', getComponent: () => UpdatesScreen, path: 'updates', title: 'Updates' },
  {
    name: 'MyProfile',
    getComponent: () => MyProfileScreen,
    path: 'my-profile',
    title: 'My Profile',
  },
];
