import {
  ForgotPasswordScreen,
  ResetPasswordScreen,
  SignInScreen,
  SignUpScreen,
  VerifyEmailScreen,
} from '@/features/auth';
import { LegalScreen } from '@/features/moderation';
import type { Screens } from './stages';

/** The screens that a browser can show before the rest of the app has arrived. */
export const ENTRANCE = {
  SignIn: { for: 'guest', title: 'Sign in', component: SignInScreen },
  SignUp: { for: 'guest', title: 'Create account', component: SignUpScreen },
  ForgotPassword: { for: 'guest', title: 'Forgotten password', component: ForgotPasswordScreen },
  Legal: { for: 'anyone', title: 'Legal', component: LegalScreen },
  ResetPassword: { for: 'anyone', title: 'New password', component: ResetPasswordScreen },
  VerifyEmail: { for: 'anyone', title: 'Verify address', component: VerifyEmailScreen },
} satisfies Partial<Screens>;
