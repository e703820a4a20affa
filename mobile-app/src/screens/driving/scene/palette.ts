import { colors } from '../../../theme';

/** The scenery's fills, from the bottom layer to the top. */
export const LAYER_COLORS = {
  shadow: '#BDD6B5',
  tileRoof: '#E5B49B',
  tileRoofShade: '#D69F84',
  zincRoof: '#C9D2DE',
  zincRoofShade: '#B4BECC',
  tree: '#7DB87C',
  treeHighlight: '#98CB94',
  verge: '#D9CDB4',
  pavement: '#E4E7EC',
  kerb: '#B9C1CC',
  ballast: '#B8AC98',
  asphalt: '#5B6575',
  roadside: '#747E8D',
  sleeper: '#7A6652',
  rail: '#1E293B',
  guide: '#8DB4FA',
  whitePaint: '#FFFFFF',
  yellowPaint: '#FBBF24',
} as const;

export type Layer = keyof typeof LAYER_COLORS;

export const LAYERS = Object.keys(LAYER_COLORS) as Layer[];

export const SCENE_COLORS = {
  ground: '#D3E8CB',
  player: colors.primary,
  white: '#FFFFFF',
  ink: '#1E293B',
  glass: '#D9E9FA',
  hair: '#4A3528',
  signRed: '#DD1622',
  schoolYellow: '#FBBF24',
  unlitLamp: '#475569',
} as const;

export const LAMP_COLORS = { red: '#FF4D4D', amber: '#FFC12E', green: '#34D17A' } as const;

/** Blue is reserved for the player's car. */
export const TRAFFIC_COLORS = ['#DC3F3F', '#0F9488', '#E8772E', '#8257D6', '#B4BECC'];
