import { CreateAgencyScreen } from './CreateAgencyScreen';
import { JoinAgencyScreen } from './JoinAgencyScreen';
import { ResetPasswordScreen } from './ResetPasswordScreen';
import { WelcomeScreen } from './WelcomeScreen';

export const authRoutes = [
  { name: 'Welcome', getComponent: () => WelcomeScreen, path: '', title: 'Sign in' },
  {
    name: 'CreateAgency',
    getComponent: () => CreateAgencyScreen,
    path: 'create-agency',
    title: 'Create an agency',
  },
  {
    name: 'JoinAgency',
    getComponent: () => JoinAgencyScreen,
    path: 'join',
    title: 'Join with a code',
  },
  {
    name: 'ResetPassword',
    getComponent: () => ResetPasswordScreen,
    path: 'reset-password',
    title: 'Reset your password',
  },
];
