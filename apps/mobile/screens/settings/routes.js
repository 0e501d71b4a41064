import { DeleteAccountScreen } from './DeleteAccountScreen';
import { SettingsScreen } from './SettingsScreen';

export const settingsRoutes = [
  { name: 'Settings', component: SettingsScreen, path: 'settings', title: 'Settings' },
  {
    name: 'DeleteAccount',
    component: DeleteAccountScreen,
    path: 'delete-account',
    title: 'Delete my account',
  },
];
