import { Button, Notice } from '../../components/ui';
import { useAttempt } from '../../hooks/useAttempt';
import { useAccount, useWorld } from '../../stores/context';

/** Shown only where Google sign-in is configured. */
export function GoogleButton() {
  const logInWithGoogle = useAccount((account) => account.logInWithGoogle);
  const { attempt, busy, notice } = useAttempt();
  if (!useWorld().google) return null;
  return (
    <>
      {notice && <Notice {...notice} />}
      <Button
        kind="secondary"
        icon="logo-google"
        label="Continuar con Google"
        busy={busy}
        onPress={() => attempt(logInWithGoogle)}
      />
    </>
  );
}
