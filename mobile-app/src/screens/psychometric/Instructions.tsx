import { LEVER_TRACKS } from '@pista-b/core/psychometric';
import type { PsychoTest } from '@pista-b/core/records';
import { StyleSheet, View } from 'react-native';
import { Card, NumberTile, Row, Section, Text } from '../../components/ui';
import { TEST_CONTENT } from './test-content';
import { DiscCover, PointerDisc, TrackDrawing, TrafficLight } from './trials/drawings';

const ILLUSTRATION_SIZE = 160;

function Illustration({ test }: { test: PsychoTest }) {
  switch (test) {
    case 'reaction':
      return <TrafficLight activeLamp="red" />;
    case 'pointer':
      return (
        <>
          <View style={[StyleSheet.absoluteFill, styles.holeInWindow]}>
            <PointerDisc />
          </View>
          <DiscCover />
        </>
      );
    case 'lever':
      return <TrackDrawing track={LEVER_TRACKS.scored} />;
  }
}

export const Instructions = ({ test }: { test: PsychoTest }) => (
  <Section title="Cómo se hace">
    <Card>
      <View aria-hidden style={styles.illustration}>
        <Illustration test={test} />
      </View>
      {TEST_CONTENT[test].steps.map((step, index) => (
        <Row key={step} top>
          <NumberTile number={index + 1} />
          <Text fill>{step}</Text>
        </Row>
      ))}
    </Card>
    <Text variant="small" tone="neutral">
      Antes del test harás un calentamiento corto, sin puntaje.
    </Text>
  </Section>
);

const styles = StyleSheet.create({
  illustration: { width: ILLUSTRATION_SIZE, height: ILLUSTRATION_SIZE, alignSelf: 'center' },
  holeInWindow: { transform: [{ rotate: '60deg' }] },
});
