import Constants from 'expo-constants';
import { useState } from 'react';
import {
  AppBar,
  Card,
  ListCard,
  ListRow,
  Notice,
  Screen,
  Section,
  Text,
  type NoticeProps,
} from '../../components/ui';
import type { ScreenProps } from '../../navigation/types';
import { usePremium } from '../../stores/premium-store';
import { useStudy } from '../../stores/study';
import { DISCLAIMER, SOURCES_NOTE } from '../../text/legal';
import { DeleteAccountDialog, SignOutDialog } from './LeaveDialogs';
import { purchaseNotice } from './purchase-notices';
import { ReminderRow } from './ReminderRow';

const About = () => (
  <Section title="Acerca de Pista B">
    <Card>
      <Text variant="strong">Somos independientes</Text>
      <Text variant="small" tone="neutral">
        {DISCLAIMER}
      </Text>
      <Text variant="strong">Fuentes oficiales</Text>
      <Text variant="small" tone="neutral">
        {SOURCES_NOTE}
      </Text>
    </Card>
    <Text
      variant="small"
      tone="neutral"
      centred
    >{`Versión ${Constants.expoConfig?.version ?? ''}`}</Text>
  </Section>
);

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const user = useStudy(({ device }) => device.user);
  const { restore, busyWith } = usePremium((state) => state);
  const [restored, setRestored] = useState<NoticeProps | null>(null);
  const [asking, setAsking] = useState<'signOut' | 'delete' | null>(null);
  return (
    <Screen header={<AppBar title="Ajustes" />}>
      <ListCard>
        <ListRow icon="person-outline" title="Tu cuenta" subtitle={user?.email} />
        <ListRow
          icon="star-outline"
          title={user?.premium ? 'Plan Premium' : 'Plan gratis'}
          subtitle={user?.premium ? 'Todo desbloqueado' : 'Conoce Premium'}
          onPress={() => navigation.navigate('Paywall')}
        />
        <ListRow
          icon="refresh-outline"
          title="Restaurar compra"
          subtitle={busyWith ? 'Buscando…' : undefined}
          onPress={() => void restore().then((result) => setRestored(purchaseNotice(result)))}
        />
      </ListCard>
      {restored && <Notice {...restored} />}
      <ListCard>
        <ReminderRow />
      </ListCard>
      <ListCard>
        <ListRow
          icon="log-out-outline"
          tone="neutral"
          title="Cerrar sesión"
          onPress={() => setAsking('signOut')}
        />
        <ListRow
          icon="trash-outline"
          tone="danger"
          title="Eliminar cuenta"
          onPress={() => setAsking('delete')}
        />
      </ListCard>
      <About />
      {asking === 'signOut' && <SignOutDialog onCancel={() => setAsking(null)} />}
      {asking === 'delete' && <DeleteAccountDialog onCancel={() => setAsking(null)} />}
    </Screen>
  );
}
