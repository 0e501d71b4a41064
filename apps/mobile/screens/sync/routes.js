import { SyncScreen } from './SyncScreen';

export const syncRoutes = [
  { name: 'Sync', getComponent: () => SyncScreen, path: 'sync', title: 'Sync' },
];
