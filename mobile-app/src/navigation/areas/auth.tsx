import { ResetPasswordScreen } from '../../screens/auth/ResetPasswordScreen';
import { SignInScreen } from '../../screens/auth/SignInScreen';
import { WelcomeScreen } from '../../screens/auth/WelcomeScreen';
import { Stack } from '../stack';

export type AuthParams = {
  Welcome: undefined;
  SignIn: { mode: 'register' | 'logIn' };
  ResetPassword: { email: string };
};

export const authScreens = (
  <>
    <Stack.Screen name="Welcome" getComponent={() => WelcomeScreen} />
    <Stack.Screen name="SignIn" getComponent={() => SignInScreen} />
    <Stack.Screen name="ResetPassword" getComponent={() => ResetPasswordScreen} />
  </>
);
