import { SyncScreen } from './SyncScreen';

export const syncRoutes = [{ name: 'Sync', component: SyncScreen, path: 'sync', title: 'Sync' }];
