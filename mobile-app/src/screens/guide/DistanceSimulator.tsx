import { calculateStoppingDistance, type RoadCondition } from '@pista-b/core/stopping';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Column, Row, ScrollBody, Section, Segmented, Text } from '../../components/ui';
import { formatNumber } from '../../text/formats';
import { radius, spacing } from '../../theme';
import { SpeedSlider } from './SpeedSlider';
import { SEGMENT_COLORS, StoppingBar } from './StoppingBar';

const INITIAL_SPEED_KMH = 60;

const ROAD_CONDITION_OPTIONS = [
  { value: 'dry', label: 'Calzada seca' },
  { value: 'wet', label: 'Mojada' },
] as const;

const formatMeters = (meters: number) => `${formatNumber(meters, 1)} m`;

interface LegendRowProps {
  label: string;
  meters: number;
  color: string;
}

const LegendRow = ({ label, meters, color }: LegendRowProps) => (
  <Row gap="sm" accessible>
    <View style={[styles.swatch, { backgroundColor: color }]} />
    <Text fill>{label}</Text>
    <Text variant="strong">{formatMeters(meters)}</Text>
  </Row>
);

export function DistanceSimulator() {
  const [speedKmh, setSpeedKmh] = useState(INITIAL_SPEED_KMH);
  const [roadCondition, setRoadCondition] = useState<RoadCondition>('dry');
  const distance = calculateStoppingDistance(speedKmh, roadCondition);
  return (
    <ScrollBody>
      <Card>
        <Column gap="xs" accessible aria-live="polite">
          <Text variant="label" tone="neutral">
            Distancia total de detención
          </Text>
          <Text variant="display">{formatMeters(distance.totalMeters)}</Text>
        </Column>
        <StoppingBar {...distance} />
        <LegendRow
          label="Reacción"
          meters={distance.reactionMeters}
          color={SEGMENT_COLORS.reaction}
        />
        <LegendRow label="Frenado" meters={distance.brakingMeters} color={SEGMENT_COLORS.braking} />
      </Card>
      <Card>
        <Row wrap style={styles.speedRow}>
          <Text variant="label" tone="neutral">
            Velocidad
          </Text>
          <Text variant="title">{`${speedKmh} km/h`}</Text>
        </Row>
        <SpeedSlider speedKmh={speedKmh} onChange={setSpeedKmh} />
        <Segmented
          options={ROAD_CONDITION_OPTIONS}
          value={roadCondition}
          onChange={setRoadCondition}
        />
      </Card>
      <Section title="Con lluvia, al menos el doble">
        <Text>
          Para el examen y para la calle, quédate con la regla del libro de CONASET (pág. 121): en
          calzada mojada, la distancia de frenado es al menos el doble que en seco.
        </Text>
        <Text variant="small" tone="neutral">
          El simulador da un poco menos, porque es un cálculo aproximado: supone 1 segundo de
          reacción, una vía plana y una adherencia de 0,7 en seco y de 0,4 en mojado.
        </Text>
      </Section>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  swatch: { width: spacing.md, height: spacing.md, borderRadius: radius.pill },
  speedRow: { justifyContent: 'space-between' },
});
