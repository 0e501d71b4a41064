import { RecentlyDeletedScreen } from './RecentlyDeletedScreen';

export const trashRoutes = [
  {
    name: 'RecentlyDeleted',
    getComponent: () => RecentlyDeletedScreen,
    path: 'recently-deleted',
    title: 'Recently deleted',
  },
];
