export { useSuggestedName, WithApple } from './apple-sign-in';
export { AuthFrame } from './auth-frame';
export { CURRENT_PASSWORD, NEW_PASSWORD } from './fields';
export { ForgotPasswordScreen, mailedText, ResetPasswordScreen } from './password-screens';
export { SignInScreen, SignUpScreen } from './sign-in-screens';
export { VerifyEmailNotice, VerifyEmailScreen } from './verify-email';
