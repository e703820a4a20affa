import { faultsOf, pageId, type Fault } from '@pista-b/core/bundle-schema';
import type { Bundle, Question } from '@pista-b/core/course';
import { plain } from '@pista-b/core/text';
import { liveQuestions } from '../draft';

/** Chile's word, and a pattern for other countries' words for the same thing, without accents. */
const CHILEAN_WORDS = Object.entries({
  pista: 'carril(es)?',
  berma: 'arcen(es)?|acotamientos?|banquinas?',
  // In Chile a "coche" is a pram.
  auto: 'coches?(?! (de|con|para) (un |una |su )?(guagua|bebe|nin[oa]|paseo))',
  estacionar: 'aparc[ao]\\w*|aparque[ns]?|parque[ao]\\w*',
  vereda: 'banquetas?',
  solera: 'bordillos?',
  bandejón: 'camellon(es)?',
  rotonda: 'glorietas?',
  bocina: 'claxon',
  ampolleta: 'bombillas?',
  portaequipaje: 'cajuelas?',
  patente: 'matriculas?',
  bencina: 'nafta',
  diésel: 'gasoleo|gasoil',
  'apoya cabezas': 'reposacabezas',
  'revisión técnica': 'itv|vtv',
  'luces bajas': 'lu(z|ces) de cruce',
  'luces altas': 'lu(z|ces) de carretera',
  'licencia de conducir': '(permiso|carnet?) de conducir|licencia de manejo',
}).map(([chilean, foreign]) => ({ chilean, foreign: new RegExp(`\\b(${foreign})\\b`) }));

/** A bare "A y B" passes, because pictures label their cars so. */
const OPTION_REFERENCES = [
  /\b(tod[ao]s|ningun[ao]|amb[ao]s|cualquiera) (de )?(l[ao]s )?(opciones |alternativas |respuestas )?anteriores\b/i,
  /\b(todas|ambas|ninguna|[a-d] y [a-d]) (son|es) correctas?\b/i,
  /\b(opci[oó]n|alternativa|respuesta) (anterior|siguiente|\(?[a-d]\))/i,
  /\b([Oo]pci[oó]n(es)?|[Aa]lternativas?|[Rr]espuestas?) [A-Db-d1-4](?![\p{L}\d])/u,
];

function foreignWords(...texts: string[]): string[] {
  const words = plain(texts.join(' '));
  return CHILEAN_WORDS.flatMap(({ chilean, foreign }) => {
    const found = foreign.exec(words);
    return found ? [`says "${found[0]}" where Chile says "${chilean}"`] : [];
  });
}

const optionReferences = (texts: string[]) =>
  OPTION_REFERENCES.flatMap((pattern) => {
    const found = pattern.exec(texts.join('\n'));
    return found ? [`says "${found[0]}", but options are shuffled`] : [];
  });

const textsOf = ({ text, imageAlt, options, optionNotes, explanation }: Question) =>
  [text, imageAlt, ...options, ...optionNotes, explanation].filter(
    (one) => typeof one === 'string',
  );

export function wordingFaults(bundle: Bundle): Fault[] {
  const { chapters, topics, concepts, signs, routes, guide } = bundle;
  const pages = bundle.pages.map((page) => ({ ...page, id: pageId(page) }));
  return [
    ...faultsOf('chapter', chapters, ({ title, summary }) => foreignWords(title, summary)),
    ...faultsOf('topic', topics, ({ title }) => foreignWords(title)),
    ...faultsOf('page', pages, ({ title, body }) => foreignWords(title, body)),
    ...faultsOf('concept', concepts, ({ title, rule }) => foreignWords(title, rule)),
    ...faultsOf('question', liveQuestions(bundle), (question) => [
      ...foreignWords(...textsOf(question)),
      ...optionReferences(textsOf(question)),
    ]),
    ...faultsOf(
      'sign',
      signs.map((sign) => ({ ...sign, id: sign.code })),
      ({ name, meaning }) => foreignWords(name, meaning),
    ),
    ...faultsOf('route', routes, ({ title }) => foreignWords(title)),
    ...faultsOf('guide', guide, ({ title, body }) => foreignWords(title, body)),
  ];
}
