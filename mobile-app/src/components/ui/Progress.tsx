import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { colors, radius } from '../../theme';

/** Shares from 0 to 1. Both shapes are decoration: the figure always stands beside them as text. */
interface Shares {
  done: number;
  /** Drawn lighter, after `done`. */
  started?: number;
}

export const ProgressBar = ({ done, started = 0 }: Shares) => (
  <View aria-hidden style={styles.track}>
    <View style={{ width: `${done * 100}%`, backgroundColor: colors.primary }} />
    <View style={{ width: `${started * 100}%`, backgroundColor: colors.primaryLight }} />
  </View>
);

const RING_RADIUS = 45;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;

const Arc = ({ share, colour }: { share: number; colour: string }) =>
  share > 0 && (
    <Circle
      cx={50}
      cy={50}
      r={RING_RADIUS}
      fill="none"
      stroke={colour}
      strokeWidth={10}
      strokeLinecap="round"
      strokeDasharray={[share * RING_LENGTH, RING_LENGTH]}
    />
  );

export const ProgressRing = ({
  done,
  started = 0,
  size,
  children,
}: Shares & { size: number; children: ReactNode }) => (
  <View style={[styles.ring, { width: size, height: size }]}>
    <View aria-hidden style={styles.fromTop}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Arc share={1} colour={colors.line} />
        <Arc share={done + started} colour={colors.primaryLight} />
        <Arc share={done} colour={colors.primary} />
      </Svg>
    </View>
    {children}
  </View>
);

const styles = StyleSheet.create({
  track: {
    height: 6,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.line,
  },
  ring: { alignItems: 'center', justifyContent: 'center' },
  fromTop: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
