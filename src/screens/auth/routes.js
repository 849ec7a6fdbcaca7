import { SignInScreen } from './SignInScreen';
import { SignUpScreen } from './SignUpScreen';
import { WelcomeScreen } from './WelcomeScreen';

const stages = ['signedOut'];

export const authRoutes = [
  { name: 'Welcome', path: 'welcome', component: WelcomeScreen, stages },
  { name: 'SignIn', path: 'sign-in', component: SignInScreen, stages },
  { name: 'SignUp', path: 'sign-up', component: SignUpScreen, stages },
];
