import { Button, Column, Notice, Screen, Text } from '../../components/ui';
import type { ScreenProps } from '../../navigation/types';
import { useAccount } from '../../stores/context';
import { DISCLAIMER } from '../../text/legal';
import { problemNotice } from '../../text/problems';
import { RoadAhead } from './RoadAhead';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const endedBy = useAccount((account) => account.endedBy);
  return (
    <Screen
      footer={
        <>
          {endedBy && <Notice {...problemNotice(endedBy)} />}
          <Button
            label="Crear cuenta gratis"
            onPress={() => navigation.navigate('SignIn', { mode: 'register' })}
          />
          <Button
            kind="quiet"
            label="Ya tengo cuenta"
            onPress={() => navigation.navigate('SignIn', { mode: 'logIn' })}
          />
        </>
      }
    >
      <RoadAhead />
      <Column gap="sm">
        <Text variant="display" role="heading">
          Pista B
        </Text>
        <Text variant="reading">
          Prepara tu licencia clase B en sesiones cortas que insisten en lo que te cuesta. También
          sin señal.
        </Text>
      </Column>
      <Text variant="small" tone="neutral">
        {DISCLAIMER}
      </Text>
    </Screen>
  );
}
