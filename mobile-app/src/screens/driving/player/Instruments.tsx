import { getSpeedKmh, getSpeedLimitKmh, scoreDrive, type Route } from '@pista-b/core/driving';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Column, Text } from '../../../components/ui';
import type { DrivingSession } from '../../../stores/driving-session-store';
import { colors, radius, spacing, type Tone } from '../../../theme';
import { SpeedLimitSign } from '../scene/Signals';
import { MAX_HUD_FONT_SCALE } from './InstructionBanner';

interface Props {
  route: Route;
  session: DrivingSession;
}

interface ReadoutProps {
  value: number;
  unit: string;
  tone?: Tone;
  testID: string;
}

const Readout = ({ value, unit, tone, testID }: ReadoutProps) => (
  <View accessible>
    <Text
      variant="title"
      tone={tone}
      testID={testID}
      maxFontSizeMultiplier={MAX_HUD_FONT_SCALE}
      centred
    >
      {value}
    </Text>
    <Text variant="caption" tone="neutral" maxFontSizeMultiplier={MAX_HUD_FONT_SCALE} centred>
      {unit}
    </Text>
  </View>
);

export function Speedometer({ route, session }: Props) {
  const speedKmh = useStore(session, ({ current }) => getSpeedKmh(current));
  const limitKmh = useStore(session, ({ current }) =>
    getSpeedLimitKmh(route.rules, current.car.distance),
  );
  return (
    <Column gap="xs" style={[styles.panel, styles.left]}>
      <SpeedLimitSign kmh={limitKmh} size={44} />
      <Readout
        value={speedKmh}
        unit="km/h"
        tone={speedKmh > limitKmh ? 'danger' : undefined}
        testID="speed"
      />
    </Column>
  );
}

export function LiveScore({ session }: Pick<Props, 'session'>) {
  const violations = useStore(session, ({ current }) => current.violations);
  return (
    <View style={[styles.panel, styles.right]}>
      <Readout value={scoreDrive(violations).score} unit="puntos" testID="live-score" />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    position: 'absolute',
    top: spacing.sm,
    minWidth: 60,
    alignItems: 'center',
    padding: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  left: { left: spacing.sm },
  right: { right: spacing.sm },
});
