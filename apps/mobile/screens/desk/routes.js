import { BookOutFormScreen } from './BookOutFormScreen';
import { WhoIsFreeScreen } from './WhoIsFreeScreen';

export const deskRoutes = [
  { name: 'WhoIsFree', component: WhoIsFreeScreen, path: 'who-is-free', title: 'Who is free' },
  { name: 'BookOutForm', component: BookOutFormScreen, path: 'book-out', title: 'Book out' },
];
