import { ACTOR_SIZES, type ActorKind, type Side, type Size } from '@pista-b/core/driving';
import { memo, type ComponentType, type ReactNode } from 'react';
import Svg, { Circle, Ellipse, Rect } from 'react-native-svg';
import { LAMP_COLORS, SCENE_COLORS, TRAFFIC_COLORS } from './palette';
import { createRange } from './shapes';

/** Room around a body for its lamps or halo, in metres. */
export const SPRITE_PADDING = 1.3;
const OUTLINE = { stroke: SCENE_COLORS.white, strokeWidth: 0.14 };
const CARRIAGE_LENGTH = 16;

type BodyProps = Size & { color: string };

const CarBody = ({ length, width, color }: BodyProps) => (
  <>
    <Rect
      x={-width / 2}
      y={-length / 2}
      width={width}
      height={length}
      rx={0.6}
      fill={color}
      {...OUTLINE}
    />
    <Rect
      x={0.25 - width / 2}
      y={1.05 - length / 2}
      width={width - 0.5}
      height={length - 1.55}
      rx={0.4}
      fill={SCENE_COLORS.glass}
    />
    <Rect
      x={0.2 - width / 2}
      y={1.8 - length / 2}
      width={width - 0.4}
      height={length - 2.8}
      fill={color}
    />
  </>
);

const TruckBody = ({ length, width, color }: BodyProps) => (
  <>
    <Rect x={-width / 2} y={-length / 2} width={width} height={3} rx={0.5} fill={color} />
    <Rect
      x={0.25 - width / 2}
      y={0.5 - length / 2}
      width={width - 0.5}
      height={0.6}
      rx={0.2}
      fill={SCENE_COLORS.glass}
    />
    <Rect
      x={-width / 2}
      y={2.2 - length / 2}
      width={width}
      height={length - 2.2}
      rx={0.2}
      fill={SCENE_COLORS.white}
    />
  </>
);

const TrainBody = ({ length, width, color }: BodyProps) =>
  createRange({ from: -length / 2, to: length / 2 }, CARRIAGE_LENGTH).map((y) => (
    <Rect
      key={y}
      x={-width / 2}
      y={y}
      width={width}
      height={CARRIAGE_LENGTH - 0.8}
      rx={0.7}
      fill={SCENE_COLORS.glass}
      stroke={color}
      strokeWidth={0.7}
    />
  ));

/** People are drawn larger than life and on a halo, to be seen on a small screen. */
const Halo = () => <Circle r={1.5} fill={LAMP_COLORS.amber} opacity={0.55} />;

const Torso = ({ width, color }: BodyProps) => (
  <>
    <Ellipse rx={width * 1.2} ry={width * 0.75} fill={color} {...OUTLINE} />
    <Circle cy={-0.1} r={width * 0.55} fill={SCENE_COLORS.hair} />
  </>
);

const PersonBody = (body: BodyProps) => (
  <>
    <Halo />
    <Torso {...body} />
  </>
);

const CyclistBody = (body: BodyProps) => (
  <>
    <Halo />
    <Rect x={-0.17} y={-1.7} width={0.34} height={3.4} rx={0.17} fill={SCENE_COLORS.ink} />
    <Rect x={-0.65} y={-1} width={1.3} height={0.24} rx={0.12} fill={SCENE_COLORS.ink} />
    <Torso {...body} />
  </>
);

const BODIES: Record<ActorKind, ComponentType<BodyProps>> = {
  car: CarBody,
  schoolVan: CarBody,
  truck: TruckBody,
  train: TrainBody,
  cyclist: CyclistBody,
  pedestrian: PersonBody,
  child: PersonBody,
};

/** Draws its children in metres, pointing up, with the origin at its centre. */
function SpriteCanvas({
  size,
  scale,
  children,
}: {
  size: Size;
  scale: number;
  children: ReactNode;
}) {
  const width = size.width + 2 * SPRITE_PADDING;
  const length = size.length + 2 * SPRITE_PADDING;
  return (
    <Svg
      width={width * scale}
      height={length * scale}
      viewBox={`${-width / 2} ${-length / 2} ${width} ${length}`}
    >
      {children}
    </Svg>
  );
}

interface ActorSpriteProps {
  kind: ActorKind;
  colorIndex: number;
  scale: number;
}

export const ActorSprite = memo(function ActorSprite({
  kind,
  colorIndex,
  scale,
}: ActorSpriteProps) {
  const Body = BODIES[kind];
  const color =
    kind === 'schoolVan'
      ? SCENE_COLORS.schoolYellow
      : TRAFFIC_COLORS[colorIndex % TRAFFIC_COLORS.length];
  return (
    <SpriteCanvas size={ACTOR_SIZES[kind]} scale={scale}>
      <Body {...ACTOR_SIZES[kind]} color={color ?? SCENE_COLORS.ink} />
    </SpriteCanvas>
  );
});

interface PlayerSpriteProps {
  litIndicator: Side | undefined;
  isBraking: boolean;
  scale: number;
}

export function PlayerSprite({ litIndicator, isBraking, scale }: PlayerSpriteProps) {
  const { length, width } = ACTOR_SIZES.car;
  const lampX = litIndicator === 'left' ? -width / 2 : width / 2;
  return (
    <SpriteCanvas size={ACTOR_SIZES.car} scale={scale}>
      <CarBody length={length} width={width} color={SCENE_COLORS.player} />
      {isBraking && (
        <Rect
          x={-width / 2}
          y={length / 2 - 0.2}
          width={width}
          height={0.45}
          rx={0.2}
          fill={LAMP_COLORS.red}
        />
      )}
      {litIndicator &&
        [0.3 - length / 2, length / 2 - 0.3].map((lampY) => (
          <Circle key={lampY} cx={lampX} cy={lampY} r={0.5} fill={LAMP_COLORS.amber} />
        ))}
    </SpriteCanvas>
  );
}
