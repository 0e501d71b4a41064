import { BookOutFormScreen } from './BookOutFormScreen';
import { WhoIsFreeScreen } from './WhoIsFreeScreen';

export const deskRoutes = [
  {
    name: 'WhoIsFree',
    getComponent: () => WhoIsFreeScreen,
    path: 'who-is-free',
    title: 'Who is free',
  },
  {
    name: 'BookOutForm',
    getComponent: () => BookOutFormScreen,
    path: 'book-out',
    title: 'Book out',
  },
];
