import { InviteUserScreen } from './InviteUserScreen';
import { UserPermissionsScreen } from './UserPermissionsScreen';
import { UsersScreen } from './UsersScreen';

export const teamRoutes = [
  { name: 'Users', component: UsersScreen, path: 'users', title: 'Users' },
  {
    name: 'UserPermissions',
    component: UserPermissionsScreen,
    path: 'users/:accountId',
    title: 'Permissions',
  },
  { name: 'InviteUser', component: InviteUserScreen, path: 'invite', title: 'Invite a user' },
];
