import { ExportScreen } from './ExportScreen';
import { ImportScreen } from './ImportScreen';

export const transferRoutes = [
  { name: 'Import', component: ImportScreen, path: 'import', title: 'Import' },
  { name: 'Export', component: ExportScreen, path: 'export', title: 'Export' },
];
