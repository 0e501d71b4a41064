import { InviteUserScreen } from './InviteUserScreen';
import { UserPermissionsScreen } from './UserPermissionsScreen';
import { UsersScreen } from './UsersScreen';

export const teamRoutes = [
  { name: 'Users', getComponent: () => UsersScreen, path: 'users', title: 'Users' },
  {
    name: 'UserPermissions',
    getComponent: () => UserPermissionsScreen,
    path: 'users/:accountId',
    title: 'Permissions',
  },
  {
    name: 'InviteUser',
    getComponent: () => InviteUserScreen,
    path: 'invite',
    title: 'Invite a user',
  },
];
