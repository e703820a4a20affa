import { SIGN_FAMILIES, type Sign, type SignFamily } from '@pista-b/core/course';
import { place, svg } from '../drawing/svg';
import { facilities } from './catalogue/facilities';
import { junctions } from './catalogue/junctions';
import { obligations } from './catalogue/obligations';
import { permissions } from './catalogue/permissions';
import { physicalLimits } from './catalogue/physical-limits';
import { priority } from './catalogue/priority';
import { prohibitions } from './catalogue/prohibitions';
import { reservedLanes } from './catalogue/reserved-lanes';
import { restrictions } from './catalogue/restrictions';
import { roadGeometry } from './catalogue/road-geometry';
import { roadworks } from './catalogue/roadworks';
import { roadworksLanes } from './catalogue/roadworks-lanes';
import { specialHazards } from './catalogue/special-hazards';
import { trafficAhead } from './catalogue/traffic-ahead';
import { wayfinding } from './catalogue/wayfinding';
import type { Entry } from './entry';
import { SIGN_SIZE } from './shapes';

export type DrawnSign = Omit<Sign, 'imageRef'> & { svg: string };

const catalogue: Record<SignFamily, Entry[][]> = {
  reglamentaria: [priority, prohibitions, restrictions, obligations, reservedLanes, permissions],
  advertencia: [roadGeometry, physicalLimits, junctions, trafficAhead, specialHazards],
  informativa: [wayfinding, facilities],
  transitoria: [roadworks, roadworksLanes],
};

const entries = SIGN_FAMILIES.flatMap((family) =>
  catalogue[family].flat().map((entry) => ({ ...entry, family })),
);

/** Every sign, under its code in Chile's Manual de Señalización de Tránsito. */
export const signs: DrawnSign[] = entries.map(({ face, ...sign }) => ({
  ...sign,
  svg: svg(SIGN_SIZE, SIGN_SIZE, place({ x: SIGN_SIZE / 2, y: SIGN_SIZE / 2 }, face)),
}));

/** A sign for a scene: a group centred on the origin, which fits a square of side `size`. */
export function signPart(code: string, size: number): string {
  const entry = entries.find((sign) => sign.code === code);
  if (!entry) throw new Error(`No sign has the code "${code}": see content/signs/catalogue.`);
  return place({ scale: Number((size / SIGN_SIZE).toFixed(3)) }, entry.face);
}
