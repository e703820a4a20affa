import type { Pose } from '@pista-b/core/driving';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import type { SceneFrame } from './frame';

interface Props {
  scale: number;
  /** The side, in pixels, of a square that holds the children at its centre. */
  size: number;
  children: ReactNode;
}

function getPoseStyle({ x, y, heading }: Pose, scale: number) {
  'worklet';
  return {
    transform: [
      { translateX: x * scale },
      { translateY: y * scale },
      { rotate: `${heading.toFixed(4)}rad` },
    ],
  };
}

const getBoxStyle = (size: number) => [
  styles.box,
  { left: -size / 2, top: -size / 2, width: size, height: size },
];

export const FixedPlacement = ({ pose, scale, size, children }: Props & { pose: Pose }) => (
  <View style={[getBoxStyle(size), getPoseStyle(pose, scale)]}>{children}</View>
);

interface MovingPlacementProps extends Props {
  frame: SharedValue<SceneFrame>;
  /** Without one, it follows the player's car. */
  actorIndex?: number;
}

export function MovingPlacement({
  frame,
  actorIndex,
  scale,
  size,
  children,
}: MovingPlacementProps) {
  const poseStyle = useAnimatedStyle(() => {
    const { car, actors } = frame.get();
    const pose = actorIndex === undefined ? car : actors[actorIndex];
    return pose ? getPoseStyle(pose, scale) : {};
  });
  return <Animated.View style={[getBoxStyle(size), poseStyle]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
  box: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
});
