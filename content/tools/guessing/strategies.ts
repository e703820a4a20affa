import type { Question } from '@pista-b/core/course';
import { plain } from '@pista-b/core/text';
import { quantityIn } from './quantity';

/** A way to answer without knowing the rule. It picks the options that it rates highest. */
export interface Strategy {
  name: string;
  rate: (question: Pick<Question, 'text' | 'options'>) => number[];
}

/** Counts matches of whole words in plain text. The patterns are separated by commas. */
function counter(patterns: string): (text: string) => number {
  const pattern = new RegExp(`\\b(${patterns.split(/,\s*/).join('|')})\\b`, 'g');
  return (text) => plain(text).match(pattern)?.length ?? 0;
}

const cautiousWords = counter(String.raw`reduc\w+, reduzc\w+, disminu\w+, baja\w* la velocidad,
  deten\w+, detien\w+, frena[rs]?, ced[ae]\w*, espera[rs]?, deja\w* pasar, evita\w*, desist\w+,
  descansa\w*, revisa\w*, verifica\w*, comprueba\w*, comprobar\w*, asegura\w*, cerciora\w*,
  observa\w*, mira[rs]?, precaucion\w*, cuidado\w*, pruden\w+, cautela, atencion, atent[oa]s?,
  segur[oa]s?, seguridad, despacio, lent[oa]\w*, suave\w*, suavidad, gradual\w*,
  (mas|mayor|aumenta\w* (la|el)) (distancia|espacio|margen), no (conduc|adelant|avanz)\w+`);

const boldWords = counter(String.raw`acelera[rs]?, apura\w*, rapido, rapidamente, bocina, brusc\w+,
  (manten|mantien|aumenta)\w* (la|tu) velocidad`);

const cautionWaived = counter(
  String.raw`(sin|no) (te )?(deten|detien|fren|reduc|ced|esper|mir)\w+`,
);

const absolutes = counter('siempre, nunca, jamas, solo, solamente, unicamente, exclusivamente');

const countHedges = counter(String.raw`aunque, (aun|incluso) (cuando|si), a pesar del?, pese al?,
  pued[aeo]\w*, podr(a[ns]?|e|emos|ia\w*)`);

const countJustifications = counter(`para, a fin de, con el fin de, porque, pues,
  (ya|puesto|dado) que, debido al?, pero, sin embargo`);

const FILLER = new Set(
  `ante antes cada como cual cuale cuand cuant debe deben debes desde donde entre esta estan estas
  este esto estos hacer haces hacia hasta otra otro para pero porqu puede sobre tiene`.split(/\s+/),
);

/** The first five letters stand for a word, so that "frenar" echoes "frenado". */
const rootsOf = (text: string) =>
  new Set(
    plain(text)
      .split(' ')
      .map((word) => word.slice(0, 5))
      .filter((root) => root.length >= 4 && !FILLER.has(root)),
  );

const echoes: Strategy['rate'] = ({ text, options }) => {
  const stem = rootsOf(text);
  return options.map((option) => [...rootsOf(option)].filter((root) => stem.has(root)).length);
};

const middleNumbers: Strategy['rate'] = ({ options }) => {
  const amounts = options.map(quantityIn).filter((amount) => amount !== undefined);
  if (amounts.length < options.length) return options.map(() => 0);
  return amounts.map((amount) =>
    Number(amount > Math.min(...amounts) && amount < Math.max(...amounts)),
  );
};

/** A waived caution ("sin detenerte") also matches a cautious word, so it counts twice against. */
const caution = (option: string) =>
  cautiousWords(option) - boldWords(option) - 2 * cautionWaived(option);

const getYesNoPrefix = (option: string) => /^(Sí|No)(?!\p{L})/u.exec(option)?.[0];

/** Rates 1 an option that is the only "Sí", or the only "No", of a question that offers both. */
const rateUniquePrefix: Strategy['rate'] = ({ options }) => {
  const prefixes = options.map(getYesNoPrefix);
  if (!prefixes.includes('Sí') || !prefixes.includes('No')) return options.map(() => 0);
  return prefixes.map((prefix) =>
    Number(prefix !== undefined && prefixes.indexOf(prefix) === prefixes.lastIndexOf(prefix)),
  );
};

const byOption =
  (rate: (option: string) => number): Strategy['rate'] =>
  ({ options }) =>
    options.map(rate);

export const STRATEGIES: Strategy[] = [
  { name: 'longest', rate: byOption(({ length }) => length) },
  { name: 'shortest', rate: byOption(({ length }) => -length) },
  { name: 'most cautious', rate: byOption(caution) },
  { name: 'without siempre/nunca/solo', rate: byOption((option) => Number(!absolutes(option))) },
  { name: 'middle number', rate: middleNumbers },
  { name: 'echoes the stem', rate: echoes },
  { name: 'starts with No', rate: byOption((option) => Number(getYesNoPrefix(option) === 'No')) },
  { name: 'the only Sí or No', rate: rateUniquePrefix },
  { name: 'with aunque/puede', rate: byOption((option) => Number(countHedges(option) > 0)) },
  {
    name: 'without para/porque/pero',
    rate: byOption((option) => Number(countJustifications(option) === 0)),
  },
];
