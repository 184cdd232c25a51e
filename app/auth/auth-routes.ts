import type { RouteDefinition } from '../navigation/route-definition';
import { SignInScreen } from './sign-in-screen';
import { SignUpScreen } from './sign-up-screen';

export interface AuthRouteParams {
  SignIn: undefined;
  SignUp: undefined;
}

export const authRoutes: RouteDefinition[] = [
  { name: 'SignIn', component: SignInScreen },
  { name: 'SignUp', component: SignUpScreen },
];
