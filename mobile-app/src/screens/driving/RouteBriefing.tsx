import type { Route } from '@pista-b/core/driving';
import { ListCard, ListRow, Section, Text } from '../../components/ui';
import { HAS_KEYBOARD } from '../../hooks/useDrivingKeys';
import { CONTROL_LABELS } from './player/control-labels';
import { RouteOverview } from './RouteOverview';
import { SCORING_RULE } from './scoring-rule';

export const RouteBriefing = ({ route }: { route: Route }) => (
  <>
    <RouteOverview route={route} />
    <Text variant="title" role="heading">
      {route.title}
    </Text>
    <Text variant="reading">{route.briefing}</Text>
    <Text variant="small" tone="neutral">
      {SCORING_RULE}
    </Text>
    <Section title="Controles">
      <ListCard>
        <ListRow
          icon={CONTROL_LABELS.accelerate.icon}
          title="Acelerar y Frenar"
          subtitle="Mantenlos presionados. Al soltar, el auto conserva su velocidad."
        />
        <ListRow
          icon={CONTROL_LABELS.indicatorLeft.icon}
          title="Señalizar"
          subtitle="Un toque enciende el intermitente. Se apaga solo tras la maniobra."
        />
        <ListRow
          icon={CONTROL_LABELS.laneLeft.icon}
          title="Pista"
          subtitle="Un toque te lleva a la pista del lado."
        />
        <ListRow
          icon={CONTROL_LABELS.steerRight.icon}
          title="Volante"
          subtitle="Mantenlo para virar en cruces y rotondas. El auto sigue solo las curvas."
        />
        {HAS_KEYBOARD && (
          <ListRow
            icon="keypad-outline"
            title="Con teclado"
            subtitle="Flechas para manejar, Q y E para señalizar, A y D para cambiar de pista."
          />
        )}
      </ListCard>
    </Section>
  </>
);
