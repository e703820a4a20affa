import { useCallback, useState } from 'react';
import {
  AppBar,
  Button,
  Headline,
  ListCard,
  ListRow,
  Notice,
  Screen,
  Text,
  type NoticeProps,
} from '../../components/ui';
import { useLoaded } from '../../hooks/useLoaded';
import type { ScreenProps } from '../../navigation/types';
import { useCourse, useWorld } from '../../stores/context';
import { usePremium, type PurchaseResult } from '../../stores/premium-store';
import { useLearner, useStudy } from '../../stores/study';
import { formatNumber } from '../../text/formats';
import { PROCESSING, purchaseNotice } from './purchase-notices';

function Benefits() {
  const { chapters, concepts, routes } = useCourse();
  const questionCount = concepts.flatMap((concept) => concept.questions).length;
  return (
    <ListCard>
      <ListRow
        icon="book-outline"
        title={`Los ${chapters.length} capítulos`}
        subtitle={`${formatNumber(questionCount)} preguntas explicadas`}
      />
      <ListRow
        icon="car-outline"
        title={`Las ${routes.length} rutas`}
        subtitle="Con examen práctico e informe"
      />
      <ListRow
        icon="infinite-outline"
        title="Intentos sin límite"
        subtitle="En ensayos y tests psicométricos"
      />
      <ListRow
        icon="chatbubbles-outline"
        title="Tutor con IA"
        subtitle="Explica tus propios errores"
      />
      <ListRow icon="ribbon-outline" title="Examen Final" subtitle="Con certificado de Pista B" />
    </ListCard>
  );
}

function Checkout() {
  const { billing } = useWorld();
  const { buy, restore, busyWith } = usePremium((state) => state);
  const price = useLoaded(useCallback(async () => billing?.price(), [billing]));
  const queued = useStudy(({ device }) => device.purchase !== null) && !busyWith;
  const [outcome, setOutcome] = useState<NoticeProps | null>(null);
  const notice = queued ? PROCESSING : outcome !== PROCESSING && outcome;

  function run(action: () => Promise<PurchaseResult>) {
    setOutcome(null);
    void action().then((result) => setOutcome(purchaseNotice(result)));
  }

  return (
    <>
      {notice && <Notice {...notice} />}
      {!billing && (
        <Text variant="small" tone="neutral" centred>
          La compra no está disponible en esta versión.
        </Text>
      )}
      {billing && !queued && (
        <Button
          label={price.state === 'ready' ? `Comprar por ${price.value}` : 'Comprar'}
          busy={busyWith === 'buy'}
          onPress={() => run(buy)}
        />
      )}
      <Button
        kind="quiet"
        label="Restaurar compra"
        busy={busyWith === 'restore'}
        onPress={() => run(restore)}
      />
    </>
  );
}

export function PaywallScreen({ navigation }: ScreenProps<'Paywall'>) {
  const { premium } = useLearner();
  return (
    <Screen
      header={<AppBar closes />}
      footer={
        premium ? (
          <Button label="Seguir estudiando" onPress={() => navigation.goBack()} />
        ) : (
          <Checkout />
        )
      }
    >
      {premium ? (
        <Headline
          icon="checkmark-done-outline"
          tone="success"
          title="Ya tienes Premium"
          message="Todo está desbloqueado, y tu avance sigue igual."
        />
      ) : (
        <Headline
          icon="lock-open-outline"
          title="Pista B Premium"
          message="Un solo pago, sin renovación. Queda en tu cuenta y conservas todo tu avance."
        />
      )}
      <Benefits />
    </Screen>
  );
}
