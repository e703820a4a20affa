import {
  BOARD_SIZE,
  INITIAL_HOLE_CENTERS,
  LEVER_RULES,
  offsetPoint,
  POINTER_RULES,
  type LeverTrack,
  type Point,
} from '@pista-b/core/psychometric';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { colors, tones } from '../../../theme';

const LAMP_COLORS = { red: '#FF3B30', amber: '#FFB020', green: '#22C55E' };
const UNLIT_LAMP_COLOR = '#374151';
const CONTACT_COLOR = '#86EFAC';
const DISC_RADIUS = 47;
const COVER_RADIUS = 49;

const formatPoint = ({ x, y }: Point) => `${x.toFixed(2)} ${y.toFixed(2)}`;

export const getTrackPath = ({ points }: LeverTrack) => `M ${points.map(formatPoint).join(' L ')}`;

/** Fills a square parent and draws in board units. Touches go to the views beneath it. */
export const BoardLayer = ({ children }: { children: ReactNode }) => (
  <View style={[StyleSheet.absoluteFill, styles.layer]}>
    <Svg width="100%" height="100%" viewBox={`0 0 ${BOARD_SIZE} ${BOARD_SIZE}`}>
      {children}
    </Svg>
  </View>
);

export const TrafficLight = ({ activeLamp }: { activeLamp?: keyof typeof LAMP_COLORS }) => (
  <BoardLayer>
    <Rect x={31} y={1} width={38} height={98} rx={11} fill={colors.text} />
    {Object.entries(LAMP_COLORS).map(([lamp, litColor], index) => (
      <Circle
        key={lamp}
        cx={50}
        cy={20 + index * 30}
        r={13}
        fill={lamp === activeLamp ? litColor : UNLIT_LAMP_COLOR}
      />
    ))}
  </BoardLayer>
);

export function PointerDisc({ hasContact }: { hasContact?: boolean }) {
  const { center, holeRadius } = POINTER_RULES;
  const holeColor = hasContact ? CONTACT_COLOR : colors.card;
  return (
    <BoardLayer>
      <Circle cx={center.x} cy={center.y} r={DISC_RADIUS} fill={colors.primary} />
      {INITIAL_HOLE_CENTERS.map(({ x, y }, index) => (
        <Circle key={index} cx={x} cy={y} r={holeRadius} fill={holeColor} testID="pointer-hole" />
      ))}
    </BoardLayer>
  );
}

/** Covers the disc except for its window. It is translucent, so the next hole can be timed. */
export function DiscCover() {
  const { center, windowStartDegrees, windowEndDegrees } = POINTER_RULES;
  const arcStart = formatPoint(offsetPoint(center, windowEndDegrees, COVER_RADIUS));
  const arcEnd = formatPoint(offsetPoint(center, windowStartDegrees, COVER_RADIUS));
  return (
    <BoardLayer>
      <Path
        d={`M ${formatPoint(center)} L ${arcStart} A ${COVER_RADIUS} ${COVER_RADIUS} 0 1 1 ${arcEnd} Z`}
        fill={colors.line}
        fillOpacity={0.88}
        stroke={colors.lineStrong}
        strokeWidth={0.5}
        strokeLinejoin="round"
      />
      <Circle cx={center.x} cy={center.y} r={4} fill={colors.text} />
    </BoardLayer>
  );
}

export function TrackDrawing({ track }: { track: LeverTrack }) {
  const { start, end } = track;
  const { trackWidth } = LEVER_RULES;
  const pathProps = { d: getTrackPath(track), fill: 'none', strokeLinecap: 'round' } as const;
  return (
    <BoardLayer>
      <Path {...pathProps} stroke={colors.textSoft} strokeWidth={trackWidth + 1.5} />
      <Path {...pathProps} stroke={colors.card} strokeWidth={trackWidth} />
      <Path {...pathProps} stroke={colors.lineStrong} strokeWidth={0.4} strokeDasharray={[2, 3]} />
      <Circle cx={start.x} cy={start.y} r={trackWidth / 2} fill={colors.primaryLight} />
      <Circle cx={end.x} cy={end.y} r={trackWidth / 2} fill={tones.success.strong} />
      <Path
        d={`M ${formatPoint(end)} m -1.6 3 v -6 l 4.4 1.8 l -4.4 1.8`}
        fill={colors.card}
        stroke={colors.card}
        strokeWidth={0.7}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </BoardLayer>
  );
}

const styles = StyleSheet.create({
  layer: { pointerEvents: 'none' },
});
