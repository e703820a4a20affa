import { getEdges, getPathPose, getSegment, type Route } from '@pista-b/core/driving';
import { memo, useMemo, type ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useStore } from 'zustand';
import type { DrivingSession } from '../../../stores/driving-session-store';
import { createVisibilityTest, SECTION_LENGTH, type Viewport } from './camera';
import { LAYER_COLORS, LAYERS } from './palette';
import { FixedPlacement } from './Placement';
import { SignPicture, SpeedLimitSign, TrafficLightHead } from './Signals';
import { createTiles, TILE_SIZE, type Tile } from './tiles';

/** Signs are drawn larger than life, to be read on a small screen. */
const SIGN_SIZE = { metres: 4.6, minPixels: 32 };
const SIGN_SETBACK = 0.8;
/** The word painted on the lane before a mandatory stop, in metres. */
const STOP_LEGEND = { gap: 11, fontSize: 1.35 };

const TileView = memo(function TileView({ tile, scale }: { tile: Tile; scale: number }) {
  // Whole pixels keep the edges sharp, and on a phone Svg truncates a fractional size.
  const left = Math.floor((tile.centre.x - TILE_SIZE / 2) * scale);
  const top = Math.floor((tile.centre.y - TILE_SIZE / 2) * scale);
  const pixelSize = Math.ceil(TILE_SIZE * scale);
  return (
    <Svg
      width={pixelSize}
      height={pixelSize}
      viewBox={[left, top, pixelSize, pixelSize].map((pixels) => pixels / scale).join(' ')}
      style={[styles.tile, { left, top }]}
    >
      {LAYERS.filter((layer) => tile.paths[layer]).map((layer) => (
        <Path key={layer} d={tile.paths[layer]} fill={LAYER_COLORS[layer]} />
      ))}
    </Svg>
  );
});

interface Props {
  route: Route;
  session: DrivingSession;
  viewport: Viewport;
  scale: number;
}

/** Everything that does not move. Only the part near the car is mounted. */
export const Scenery = memo(function Scenery({ route, session, viewport, scale }: Props) {
  const {
    mapJson: { road, signs },
    rules: { speedLimits, stops, trafficLights },
  } = route;
  const tiles = useMemo(() => createTiles(route), [route]);
  const sectionIndex = useStore(session, ({ current }) =>
    Math.floor(current.car.distance / SECTION_LENGTH),
  );
  const isVisible = createVisibilityTest(road, sectionIndex, viewport, scale);
  const signSize = Math.max(SIGN_SIZE.minPixels, SIGN_SIZE.metres * scale);

  function renderAtRoadside(key: number, distance: number, signal: ReactNode) {
    const { right } = getEdges(getSegment(road, distance).lanes);
    const pose = getPathPose(road, distance, right + SIGN_SETBACK + signSize / scale / 2);
    return (
      isVisible(pose, (2 * signSize) / scale) && (
        <FixedPlacement key={key} pose={pose} scale={scale} size={2 * signSize}>
          {signal}
        </FixedPlacement>
      )
    );
  }

  return (
    <>
      {tiles
        .filter(({ centre }) => isVisible(centre, TILE_SIZE))
        .map((tile) => (
          <TileView key={tile.key} tile={tile} scale={scale} />
        ))}
      {stops.map(({ line }) => (
        <FixedPlacement
          key={line}
          pose={getPathPose(road, line - STOP_LEGEND.gap)}
          scale={scale}
          size={2 * signSize}
        >
          <Text
            allowFontScaling={false}
            style={[styles.stopLegend, { fontSize: STOP_LEGEND.fontSize * scale }]}
          >
            PARE
          </Text>
        </FixedPlacement>
      ))}
      {signs.map(({ imageRef, distance }, index) =>
        renderAtRoadside(index, distance, <SignPicture imageRef={imageRef} size={signSize} />),
      )}
      {speedLimits.map(({ kmh, distance }, index) =>
        renderAtRoadside(index, distance, <SpeedLimitSign kmh={kmh} size={signSize} />),
      )}
      {trafficLights.map(({ line }, index) =>
        renderAtRoadside(
          index,
          line - 1,
          <TrafficLightHead session={session} lightIndex={index} height={1.6 * signSize} />,
        ),
      )}
    </>
  );
});

const styles = StyleSheet.create({
  tile: { position: 'absolute' },
  stopLegend: { fontWeight: '700', color: LAYER_COLORS.whitePaint, transform: [{ scaleY: 3 }] },
});
