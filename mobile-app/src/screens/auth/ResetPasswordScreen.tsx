import { useState } from 'react';
import { AppBar, Button, Field, Notice, Screen, Text } from '../../components/ui';
import { useAttempt } from '../../hooks/useAttempt';
import type { ScreenProps } from '../../navigation/types';
import { useAccount } from '../../stores/context';
import { allValid, NEW_PASSWORD, useAuthField } from './useAuthField';

function AskForCode({ initial, onSent }: { initial: string; onSent: (email: string) => void }) {
  const mailCode = useAccount((account) => account.mailCode);
  const { attempt, busy, notice } = useAttempt();
  const email = useAuthField('email', initial);

  function submit() {
    if (allValid(email))
      attempt(
        () => mailCode(email.value),
        () => onSent(email.value),
      );
  }

  return (
    <>
      <Text tone="neutral">Te enviaremos un código para entrar y elegir otra contraseña.</Text>
      <Field {...email.props} onSubmitEditing={submit} />
      {notice && <Notice {...notice} />}
      <Button label="Enviar código" busy={busy} onPress={submit} />
    </>
  );
}

function EnterCode({ email, onAskAgain }: { email: string; onAskAgain: () => void }) {
  const resetPassword = useAccount((account) => account.resetPassword);
  const { attempt, busy, notice } = useAttempt();
  const code = useAuthField('code');
  const password = useAuthField('password');

  function submit() {
    if (!allValid(code, password)) return;
    attempt(() => resetPassword({ email, code: code.value, password: password.value }));
  }

  return (
    <>
      <Text tone="neutral">{`Si ${email} tiene una cuenta, le llegará un código que vale por 10 minutos.`}</Text>
      <Field {...code.props} />
      <Field
        {...password.props}
        {...NEW_PASSWORD}
        label="Contraseña nueva"
        onSubmitEditing={submit}
      />
      {notice && <Notice {...notice} />}
      <Button label="Guardar y entrar" busy={busy} onPress={submit} />
      <Button kind="quiet" label="Pedir otro código" onPress={onAskAgain} />
    </>
  );
}

export function ResetPasswordScreen({ route }: ScreenProps<'ResetPassword'>) {
  const [{ email, sent }, setStage] = useState({ email: route.params.email, sent: false });
  return (
    <Screen header={<AppBar title="Recupera tu cuenta" />}>
      {sent ? (
        <EnterCode email={email} onAskAgain={() => setStage({ email, sent: false })} />
      ) : (
        <AskForCode initial={email} onSent={(to) => setStage({ email: to, sent: true })} />
      )}
    </Screen>
  );
}
