import { CreateAgencyScreen } from './CreateAgencyScreen';
import { JoinAgencyScreen } from './JoinAgencyScreen';
import { ResetPasswordScreen } from './ResetPasswordScreen';
import { WelcomeScreen } from './WelcomeScreen';

export const authRoutes = [
  { name: 'Welcome', component: WelcomeScreen, path: '', title: 'Sign in' },
  {
    name: 'CreateAgency',
    component: CreateAgencyScreen,
    path: 'create-agency',
    title: 'Create an agency',
  },
  { name: 'JoinAgency', component: JoinAgencyScreen, path: 'join', title: 'Join with a code' },
  {
    name: 'ResetPassword',
    component: ResetPasswordScreen,
    path: 'reset-password',
    title: 'Reset your password',
  },
];
