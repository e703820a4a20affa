import {
  calculateStoppingDistance,
  SPEED_RANGE_KMH,
  type StoppingDistance,
} from '@pista-b/core/stopping';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';
import Svg, { Path, Rect } from 'react-native-svg';
import { Text } from '../../components/ui';
import { colors, radius, spacing } from '../../theme';

export const SEGMENT_COLORS = { reaction: colors.primaryLight, braking: colors.primary };

/** The axis is the same for every speed and road condition, so that bars can be compared. */
const AXIS_MAX_METERS = calculateStoppingDistance(SPEED_RANGE_KMH.max, 'wet').totalMeters;
const AXIS_TICKS_METERS = [0, 50, 100, 150];
const CAR_SIZE = { width: 32, height: 18 };

function BarSegment({ phase, meters }: { phase: keyof typeof SEGMENT_COLORS; meters: number }) {
  const widthPercent = useDerivedValue(() => withTiming((meters / AXIS_MAX_METERS) * 100));
  const animatedStyle = useAnimatedStyle(() => ({ width: `${widthPercent.get()}%` }));
  return (
    <Animated.View
      testID={`${phase}-segment`}
      style={[{ backgroundColor: SEGMENT_COLORS[phase] }, animatedStyle]}
    />
  );
}

const CarIcon = () => (
  <View>
    <Svg {...CAR_SIZE} viewBox="0 0 32 18">
      <Rect width={32} height={18} rx={6} fill={colors.text} />
      <Path d="M19 4l5-1.5q2.5 6.5 0 13L19 14zM8 4L5 3q-1.5 6 0 12l3-1z" fill={colors.line} />
    </Svg>
  </View>
);

/** Hidden from screen readers, because the simulator also shows each distance as text. */
export const StoppingBar = ({ reactionMeters, brakingMeters }: StoppingDistance) => (
  <View aria-hidden>
    <View style={styles.track}>
      <View style={styles.plotArea}>
        <BarSegment phase="reaction" meters={reactionMeters} />
        <BarSegment phase="braking" meters={brakingMeters} />
        <CarIcon />
      </View>
    </View>
    <View style={[styles.plotArea, styles.axis]}>
      {AXIS_TICKS_METERS.map((meters) => (
        <View key={meters} style={[styles.tick, { left: `${(meters / AXIS_MAX_METERS) * 100}%` }]}>
          <Text variant="caption" tone="neutral" maxFontSizeMultiplier={1.3}>{`${meters} m`}</Text>
        </View>
      ))}
    </View>
  </View>
);

const styles = StyleSheet.create({
  track: {
    paddingVertical: spacing.base,
    borderTopRightRadius: radius.small,
    borderBottomRightRadius: radius.small,
    backgroundColor: colors.sunken,
  },
  plotArea: { flexDirection: 'row', marginRight: CAR_SIZE.width + spacing.xs },
  axis: { height: spacing.xl },
  tick: {
    position: 'absolute',
    width: 2 * CAR_SIZE.width,
    paddingTop: spacing.xs,
    paddingLeft: spacing.xs,
    borderLeftWidth: 1,
    borderLeftColor: colors.lineStrong,
  },
});
