import { BOARD_SIZE, LEVER_RULES, type LeverTrack } from '@pista-b/core/psychometric';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedProps,
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { Path } from 'react-native-svg';
import { colors, radius, tones } from '../../../theme';
import { BoardLayer, getTrackPath, TrackDrawing } from './drawings';

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface Props {
  boardPixels: number;
  track: LeverTrack;
  stylusX: SharedValue<number>;
  stylusY: SharedValue<number>;
  progressIndex: SharedValue<number>;
  isOffTrack: boolean;
}

export const LeverBoard = memo(function LeverBoard({
  boardPixels,
  track,
  stylusX,
  stylusY,
  progressIndex,
  isOffTrack,
}: Props) {
  const { stylusRadius } = LEVER_RULES;
  const trackLength = track.points.length;
  const pixelsPerUnit = boardPixels / BOARD_SIZE;
  const stylusPixels = 2 * stylusRadius * pixelsPerUnit;
  const trailProps = useAnimatedProps(() => ({
    strokeDashoffset: trackLength - progressIndex.get(),
  }));
  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: (stylusX.get() - stylusRadius) * pixelsPerUnit },
      { translateY: (stylusY.get() - stylusRadius) * pixelsPerUnit },
    ],
  }));
  return (
    <>
      <TrackDrawing track={track} />
      <BoardLayer>
        <AnimatedPath
          d={getTrackPath(track)}
          fill="none"
          stroke={colors.primaryLight}
          strokeWidth={2 * stylusRadius}
          strokeLinecap="round"
          strokeDasharray={[trackLength, trackLength]}
          animatedProps={trailProps}
        />
      </BoardLayer>
      <Animated.View
        testID="lever-stylus"
        style={[
          styles.stylus,
          { width: stylusPixels, height: stylusPixels },
          isOffTrack && styles.offTrack,
          positionStyle,
        ]}
      />
    </>
  );
});

const styles = StyleSheet.create({
  stylus: { position: 'absolute', borderRadius: radius.pill, backgroundColor: colors.primaryDeep },
  offTrack: { backgroundColor: tones.danger.strong },
});
