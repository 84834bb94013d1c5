import { passwordResetRoutes } from './PasswordReset/routes';
import { SecondStepScreen } from './SecondStepScreen';
import { SignInScreen } from './SignInScreen';
import { SignUpScreen } from './SignUpScreen';
import { WelcomeScreen } from './WelcomeScreen';

export const authRoutes = [
  { name: 'Welcome', component: WelcomeScreen, path: 'welcome' },
  { name: 'SignIn', component: SignInScreen },
  { name: 'SecondStep', component: SecondStepScreen },
  { name: 'SignUp', component: SignUpScreen },
  ...passwordResetRoutes,
];
