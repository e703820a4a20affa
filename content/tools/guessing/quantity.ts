import { plain } from '@pista-b/core/text';

const NUMBER_WORDS = [
  'un[oa]?',
  'dos',
  'tres',
  'cuatro',
  'cinco',
  'seis',
  'siete',
  'ocho',
  'nueve',
  'diez',
].map((word) => new RegExp(`\\b${word}\\b`));

const DAY = 86_400;

/** In metres or seconds, so that "6 meses" comes before "2 años". */
const UNITS: [RegExp, number][] = [
  [/\b(mm|milimetros?)\b/, 0.001],
  [/\b(cm|centimetros?)\b/, 0.01],
  [/\b(km|kilometros?)\b/, 1000],
  [/\bminutos?\b/, 60],
  [/\bhoras?\b/, 3600],
  [/\bdias?\b/, DAY],
  [/\bmes(es)?\b/, 30 * DAY],
  [/\banos?\b/, 365 * DAY],
];

const unitIn = (text: string) => UNITS.find(([unit]) => unit.test(plain(text)))?.[1] ?? 1;

/** The first amount in an option, written as in Chile: "3.500 kg", "0,3 g/l", "tres segundos". */
export function quantityIn(option: string): number | undefined {
  const [, digits, unit = ''] = /(\d[\d.]*(?:,\d+)?)\s*(\p{L}*)/u.exec(option) ?? [];
  if (digits) return Number(digits.replaceAll('.', '').replace(',', '.')) * unitIn(unit);
  const spelled = NUMBER_WORDS.findLastIndex((word) => word.test(plain(option))) + 1;
  return spelled ? spelled * unitIn(option) : undefined;
}
