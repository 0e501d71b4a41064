import { RecentlyDeletedScreen } from './RecentlyDeletedScreen';

export const trashRoutes = [
  {
    name: 'RecentlyDeleted',
    component: RecentlyDeletedScreen,
    path: 'recently-deleted',
    title: 'Recently deleted',
  },
];
