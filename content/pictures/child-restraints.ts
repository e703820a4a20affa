import { arrow } from '../drawing/arrows';
import { chartTitle } from '../drawing/charts';
import { palette } from '../drawing/palette';
import { callout, label, scene, type Placement } from '../drawing/scene';
import { circle, path, place, rect, stroke, type Pictures } from '../drawing/svg';

const ageX = (years: number) => 28 + years * 22;

const ageRule = (words: string, years: number, y: number, fill: string) =>
  [
    stroke(`M${ageX(years)} ${y + 20}V150`, palette.muted, 1.2, { 'stroke-dasharray': '3 4' }),
    rect(ageX(0), y, ageX(years) - ageX(0), 36, { rx: 6, fill }),
    label(words, ageX(years / 2), y + 23, { size: 14, colour: palette.white }),
  ].join('');

const ageTick = (years: number) =>
  stroke(`M${ageX(years)} 145v10`, palette.ink, 2) +
  label(`${years}`, ageX(years), 173, { size: 16 });

/** A car's rear seat from the side, facing right; origin on the floor under its backrest. */
const benchSide = stroke('M0-116L14-18H120', palette.silver, 28);

/** A child seat from the side, facing right; origin under its base. */
const childSeatSide = (at: Placement, ...contents: string[]) =>
  place(
    at,
    path('M-34-24h62l10 24h-80z', { fill: palette.ink }),
    ...contents,
    stroke('M-44-88L-24-32q4 8 14 8H20l14-6', palette.violet, 15),
  );

const toddlerSide = [
  stroke('M-4-40l22-5l18 4', palette.teal, 11),
  stroke('M-17-64l8 22', palette.orange, 18),
  stroke('M-13-62l12 8l10-3', palette.skin, 6),
  stroke('M-28-70q20 0 30 34', palette.ink, 3),
  circle(-22, -86, 13, { fill: palette.skin }),
  path('M-33-78a13.5 13.5 0 1 1 21-17q-12-1-14 6z', { fill: palette.hair }),
  circle(-15, -88, 1.4, { fill: palette.ink }),
].join('');

const SASHES = { shoulder: 'M-25-103L22-46', neck: 'M-19-119L-2-100L22-46' };
const LAP_BANDS = { thighs: 'M-24-46q24 7 48 0', belly: 'M-24-62q24-6 46 0v16' };

interface BeltFit {
  sash: keyof typeof SASHES;
  lap: keyof typeof LAP_BANDS;
}

/** A child on the rear seat, from the front, 140 high; origin on the floor between their feet. */
const beltedChild = ({ sash, lap }: BeltFit, at: Placement) =>
  place(
    at,
    rect(-38, -140, 76, 100, { rx: 14, fill: palette.faint }),
    rect(-42, -48, 84, 26, { rx: 9, fill: palette.silver }),
    stroke('M-44 1H44', palette.muted, 2),
    stroke('M-10-46l-3 16v20M10-46l3 16v20', palette.teal, 16),
    stroke('M-18-4h8M10-4h8', palette.ink, 8),
    stroke('M-22-88l-8 20v20M22-88l8 20v20', palette.skin, 8),
    rect(-5, -106, 10, 14, { fill: palette.skin }),
    path('M-19-50v-28l-10-3q2-15 14-15H15q12 0 14 15l-10 3v28z', { fill: palette.amber }),
    stroke(SASHES[sash] + LAP_BANDS[lap], palette.ink, 6),
    circle(0, -118, 14, { fill: palette.skin }),
    path('M-14-117a14.2 14.2 0 1 1 28 0q-4-9-14-9t-14 9z', { fill: palette.hair }),
    stroke('M-5-118v1M5-118v1M-3-111q3 2 6 0', palette.ink, 1.8),
  );

const GOOD_FIT: BeltFit = { sash: 'shoulder', lap: 'thighs' };
const FITS: BeltFit[] = [
  { sash: 'shoulder', lap: 'belly' },
  { sash: 'neck', lap: 'thighs' },
  GOOD_FIT,
];

export const pictures: Pictures = {
  'c5-edades': scene(
    chartTitle('Dos reglas, dos cumpleaños'),
    ageRule('En el asiento trasero', 12, 46, palette.teal),
    ageRule('En su silla (SRI)', 9, 92, palette.violet),
    stroke(`M${ageX(0)} 150H${ageX(12)}`, palette.ink, 2),
    ...[0, 9, 12].map(ageTick),
    label('Años cumplidos', ageX(4.5), 173, { bold: false }),
  ),
  'c5-contramarcha': scene(
    place({ x: 52, y: 186 }, benchSide),
    childSeatSide({ x: 130, y: 154, mirror: true, scale: 1.1 }, toddlerSide),
    label('El auto avanza', 254, 92),
    arrow([
      [214, 108],
      [296, 108],
    ]),
  ),
  'c5-etiqueta': scene(
    childSeatSide({ x: 86, y: 170, scale: 1.3 }),
    path('M92 146L180 32V168L92 163z', { fill: palette.amber, opacity: 0.2 }),
    rect(80, 146, 13, 17, { rx: 2, fill: palette.amber }),
    rect(180, 30, 112, 140, { rx: 6, fill: palette.amber, stroke: palette.ink, 'stroke-width': 2 }),
    label('AVISO', 236, 56, { size: 16 }),
    stroke('M196 72h80M196 82h80M196 138h80M196 148h56', palette.ink, 2, { opacity: 0.45 }),
    label('3CV…', 236, 118, { size: 22 }),
  ),
  'c5-cinturon-bien': scene(
    beltedChild(GOOD_FIT, { x: 240, y: 188, scale: 1.25 }),
    callout('Mitad del hombro', [92, 68], [220, 68]),
    callout('Sobre los muslos', [92, 132], [218, 132]),
    callout('Pies en el piso', [92, 180], [216, 182]),
  ),
  'c5-tres-cinturones': scene(
    ...FITS.map((fit, index) =>
      place(
        { x: 56 + index * 104 },
        label(`Niño ${index + 1}`, 0, 24, { size: 14 }),
        beltedChild(fit, { y: 188, scale: 1.1 }),
      ),
    ),
  ),
};
