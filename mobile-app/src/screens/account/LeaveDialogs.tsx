import { ConfirmDialog, Notice } from '../../components/ui';
import { useAttempt } from '../../hooks/useAttempt';
import { useAccount } from '../../stores/context';
import { useStudy } from '../../stores/study';

interface Props {
  onCancel: () => void;
}

export function SignOutDialog({ onCancel }: Props) {
  const signOut = useAccount((account) => account.signOut);
  const unsent = useStudy((state) => state.unsent.records > 0);
  return (
    <ConfirmDialog
      title="¿Cerrar sesión?"
      message={
        unsent
          ? 'Parte de tu avance aún no se envía. Quedará en este teléfono y se enviará cuando vuelvas a entrar.'
          : 'Tu avance queda guardado en tu cuenta.'
      }
      confirm={{ label: 'Sí, cerrar sesión', onPress: () => void signOut() }}
      onCancel={onCancel}
    />
  );
}

export function DeleteAccountDialog({ onCancel }: Props) {
  const deleteAccount = useAccount((account) => account.deleteAccount);
  const { attempt, busy, notice } = useAttempt();
  return (
    <ConfirmDialog
      title="¿Eliminar tu cuenta?"
      message="Borraremos tu avance, tus resultados y tu certificado de nuestro servidor y de tus dispositivos. No se puede deshacer."
      confirm={{
        kind: 'danger',
        label: 'Eliminar para siempre',
        busy,
        onPress: () => attempt(deleteAccount),
      }}
      onCancel={onCancel}
    >
      {notice && <Notice {...notice} />}
    </ConfirmDialog>
  );
}
