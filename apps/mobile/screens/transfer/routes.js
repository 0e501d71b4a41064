import { ExportScreen } from './ExportScreen';
import { ImportScreen } from './ImportScreen';

export const transferRoutes = [
  { name: 'Import', getComponent: () => ImportScreen, path: 'import', title: 'Import' },
  { name: 'Export', getComponent: () => ExportScreen, path: 'export', title: 'Export' },
];
