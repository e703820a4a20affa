import { getFrontDistance, getInstruction } from '@pista-b/core/driving';
import type { Instruction, Route } from '@pista-b/core/driving';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { Icon, IconButton, Row, Text, type IconName } from '../../../components/ui';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import type { DrivingSession } from '../../../stores/driving-session-store';
import { colors, radius, spacing } from '../../../theme';
import { SignPicture, SpeedLimitSign, TrafficLightHead } from '../scene/Signals';

/** Larger text would leave too little of the road in view. */
export const MAX_HUD_FONT_SCALE = 1.3;

const BANNER_HEIGHT = 68;
const SYMBOL_SIZE = 40;
const COUNTDOWN = { step: 10, range: 200 };

/** The arrows are diagonal because a horizontal one in this corner looks like a Back button. */
const ICONS: Record<Instruction['kind'], { name: IconName; rotate: string }> = {
  straight: { name: 'arrow-up-outline', rotate: '0deg' },
  left: { name: 'arrow-up-outline', rotate: '-45deg' },
  right: { name: 'arrow-up-outline', rotate: '45deg' },
  slow: { name: 'speedometer-outline', rotate: '0deg' },
  finish: { name: 'flag-outline', rotate: '0deg' },
};

interface Props {
  route: Route;
  session: DrivingSession;
}

/** What the instruction refers to, which is often still beyond the top of the scene. */
function InstructionSymbol({ route, session, instruction }: Props & { instruction: Instruction }) {
  const { kind, imageRef, target } = instruction;
  if (imageRef) return <SignPicture imageRef={imageRef} size={SYMBOL_SIZE} />;
  const lightIndex = route.rules.trafficLights.findIndex(({ line }) => line === target);
  if (lightIndex >= 0)
    return <TrafficLightHead session={session} lightIndex={lightIndex} height={SYMBOL_SIZE} />;
  const limit = route.rules.speedLimits.find(({ distance }) => distance === target);
  if (limit && kind === 'slow') return <SpeedLimitSign kmh={limit.kmh} size={SYMBOL_SIZE} />;
  const { name, rotate } = ICONS[kind];
  return (
    <View style={[styles.icon, { transform: [{ rotate }] }]}>
      <Icon name={name} size={24} tone="inverse" />
    </View>
  );
}

function Countdown({ session, target }: { session: DrivingSession; target: number }) {
  const metres = useStore(
    session,
    ({ current }) =>
      Math.round((target - getFrontDistance(current.car)) / COUNTDOWN.step) * COUNTDOWN.step,
  );
  if (metres <= 0 || metres > COUNTDOWN.range) return null;
  return (
    <Text
      variant="caption"
      tone="neutral"
      maxFontSizeMultiplier={MAX_HUD_FONT_SCALE}
    >{`${metres} m`}</Text>
  );
}

export function InstructionBanner({ route, session }: Props) {
  const instruction = useStore(
    session,
    useShallow(({ current }) => getInstruction(route, current)),
  );
  const pauseDrive = useStore(session, (state) => state.pauseDrive);
  useAnnouncement(instruction.text);
  // A fixed height keeps the scene from resizing when the text changes.
  const fontScale = Math.min(Math.max(useWindowDimensions().fontScale, 1), MAX_HUD_FONT_SCALE);
  return (
    <Row gap="sm" style={[styles.banner, { height: BANNER_HEIGHT * fontScale }]}>
      <View style={styles.symbol}>
        <InstructionSymbol route={route} session={session} instruction={instruction} />
        {instruction.target !== undefined && (
          <Countdown session={session} target={instruction.target} />
        )}
      </View>
      <Text variant="strong" testID="instruction" maxFontSizeMultiplier={MAX_HUD_FONT_SCALE} fill>
        {instruction.text}
      </Text>
      <IconButton icon="pause-outline" label="Pausar" onPress={pauseDrive} />
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.sm },
  symbol: { minWidth: 48, alignItems: 'center' },
  icon: { padding: spacing.sm, borderRadius: radius.pill, backgroundColor: colors.primary },
});
