import type { PsychoTest } from '@pista-b/core/records';
import { Button, Text } from '../../components/ui';
import { useLock } from '../../hooks/useLock';
import { useLearner } from '../../stores/study';

interface Props {
  test: PsychoTest;
  label: string;
  onStart: () => void;
}

/** Calls `onStart`, or opens the Paywall when the free attempt at `test` has been used. */
export function StartFooter({ test, label, onStart }: Props) {
  const lock = useLock();
  const { premium } = useLearner();
  const { locked, onPress } = lock({ kind: 'psychoTest', test }, onStart);
  return (
    <>
      {!premium && (
        <Text variant="small" tone="neutral" centred>
          {locked ? 'Ya usaste tu intento gratis.' : 'Este es tu intento gratis.'}
        </Text>
      )}
      <Button label={label} icon={locked ? 'lock-closed-outline' : undefined} onPress={onPress} />
    </>
  );
}
