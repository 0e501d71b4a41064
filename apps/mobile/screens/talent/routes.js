import { MyProfileScreen } from './MyProfileScreen';
import { MyScheduleScreen } from './MyScheduleScreen';
import { UpdatesScreen } from './UpdatesScreen';

export const talentRoutes = [
  { name: 'MySchedule', component: MyScheduleScreen, path: 'my-schedule', title: 'My Schedule' },
  { name: 'Updates', component: UpdatesScreen, path: 'updates', title: 'Updates' },
  { name: 'MyProfile', component: MyProfileScreen, path: 'my-profile', title: 'My Profile' },
];
