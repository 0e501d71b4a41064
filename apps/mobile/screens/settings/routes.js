import { DeleteAccountScreen } from './DeleteAccountScreen';
import { SettingsScreen } from './SettingsScreen';

export const settingsRoutes = [
  { name: 'Settings', getComponent: () => SettingsScreen, path: 'settings', title: 'Settings' },
  {
    name: 'DeleteAccount',
    getComponent: () => DeleteAccountScreen,
    path: 'delete-account',
    title: 'Delete my account',
  },
];
