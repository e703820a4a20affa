import { getPathPose, type Route } from '@pista-b/core/driving';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { colors, radius } from '../../theme';
import { LAYER_COLORS, SCENE_COLORS } from './scene/palette';
import { createRange, formatPolyline, getBounds } from './scene/shapes';

const CANVAS = { width: 320, height: 140, padding: 26 };
const SAMPLE_SPACING = 4;

/** The route's line from left to right, scaled to the canvas. */
function getOutline({ mapJson, rules }: Route) {
  const points = createRange(
    { from: rules.start.distance, to: rules.finishDistance },
    SAMPLE_SPACING,
  )
    .map((distance) => getPathPose(mapJson.road, distance))
    .map(({ x, y }) => ({ x: -y, y: x }));
  const { left, right, top, bottom } = getBounds(points);
  const metresPerUnit = Math.max(
    (right - left) / (CANVAS.width - 2 * CANVAS.padding),
    (bottom - top) / (CANVAS.height - 2 * CANVAS.padding),
  );
  return points.map(({ x, y }) => ({
    x: CANVAS.width / 2 + (x - (left + right) / 2) / metresPerUnit,
    y: CANVAS.height / 2 + (y - (top + bottom) / 2) / metresPerUnit,
  }));
}

export function RouteOverview({ route }: { route: Route }) {
  const outline = getOutline(route);
  const pathData = formatPolyline(outline);
  const start = outline.at(0);
  const finish = outline.at(-1);
  return (
    <View aria-hidden style={styles.map}>
      <Svg width="100%" height={CANVAS.height} viewBox={`0 0 ${CANVAS.width} ${CANVAS.height}`}>
        <Path
          d={pathData}
          fill="none"
          stroke={LAYER_COLORS.asphalt}
          strokeWidth={14}
          strokeLinejoin="round"
        />
        <Path
          d={pathData}
          fill="none"
          stroke={SCENE_COLORS.white}
          strokeWidth={1.5}
          strokeDasharray={[7, 6]}
        />
        <Circle
          cx={start?.x}
          cy={start?.y}
          r={10}
          fill={colors.primary}
          stroke={SCENE_COLORS.white}
          strokeWidth={3}
        />
        <Circle
          cx={finish?.x}
          cy={finish?.y}
          r={8}
          fill={SCENE_COLORS.white}
          stroke={SCENE_COLORS.ink}
          strokeWidth={6}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { borderRadius: radius.card, backgroundColor: SCENE_COLORS.ground },
});
