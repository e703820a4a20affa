import { useRef } from 'react';
import type { TextInput } from 'react-native';
import { AppBar, Button, Field, Notice, Screen, Text } from '../../components/ui';
import { useAttempt } from '../../hooks/useAttempt';
import type { ScreenProps } from '../../navigation/types';
import { useAccount } from '../../stores/context';
import { GoogleButton } from './GoogleButton';
import { allValid, NEW_PASSWORD, useAuthField } from './useAuthField';

const WORDS = {
  register: {
    title: 'Crea tu cuenta',
    lead: 'Con ella tu avance te sigue a cualquier teléfono.',
    action: 'Crear cuenta',
  },
  logIn: { title: 'Inicia sesión', lead: 'Sigue justo donde quedaste.', action: 'Entrar' },
};

export function SignInScreen({ navigation, route }: ScreenProps<'SignIn'>) {
  const { mode } = route.params;
  const { title, lead, action } = WORDS[mode];
  const signIn = useAccount((account) => account[mode]);
  const { attempt, busy, notice } = useAttempt();
  const email = useAuthField('email');
  const password = useAuthField('password');
  const passwordInput = useRef<TextInput>(null);

  function submit() {
    if (allValid(email, password))
      attempt(() => signIn({ email: email.value, password: password.value }));
  }

  return (
    <Screen header={<AppBar title={title} />}>
      <Text tone="neutral">{lead}</Text>
      <Field
        {...email.props}
        enterKeyHint="next"
        onSubmitEditing={() => passwordInput.current?.focus()}
      />
      <Field
        {...password.props}
        {...(mode === 'register' && NEW_PASSWORD)}
        ref={passwordInput}
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
      {notice && <Notice {...notice} />}
      <Button label={action} busy={busy} onPress={submit} />
      <GoogleButton />
      {mode === 'logIn' ? (
        <Button
          kind="quiet"
          label="Olvidé mi contraseña"
          onPress={() => navigation.navigate('ResetPassword', { email: email.value })}
        />
      ) : (
        <Button
          kind="quiet"
          label="Ya tengo cuenta"
          onPress={() => navigation.setParams({ mode: 'logIn' })}
        />
      )}
    </Screen>
  );
}
