import type { RouteDefinition } from '../navigation/route-definition';
import { NewPasswordScreen } from './new-password-screen';
import { PasswordResetScreen } from './password-reset-screen';
import { SignInScreen } from './sign-in-screen';
import { SignUpScreen } from './sign-up-screen';

export interface AuthRouteParams {
  SignIn: undefined;
  SignUp: undefined;
  PasswordReset: { email: string };
  NewPassword: { email: string };
}

export const authRoutes: RouteDefinition[] = [
  { name: 'SignIn', component: SignInScreen },
  { name: 'SignUp', component: SignUpScreen },
  { name: 'PasswordReset', component: PasswordResetScreen },
  { name: 'NewPassword', component: NewPasswordScreen },
];
