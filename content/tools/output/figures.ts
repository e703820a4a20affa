import { counted } from '@pista-b/core/text';
import { countsOf } from '../counts';
import { liveQuestions, type Draft } from '../draft';
import { playStrategies, TOLERANCE, type Score } from '../guessing/play';

const IDS_SHOWN = 12;

const row = (name: string, ...cells: (string | number)[]) =>
  name.padEnd(28) + cells.map((cell) => String(cell).padStart(10)).join('');

function countLines(draft: Draft, chapterId?: number): string[] {
  const counts = countsOf(draft, chapterId);
  const share = (name: string, count: number) =>
    row(`  ${name}`, count, `${Math.round((100 * count) / (counts.questions || 1))}%`);
  return [
    row('chapters', counts.chapters),
    row('topics', counts.topics),
    row('concepts', counts.concepts),
    row('pages', counts.pages),
    row('questions', counts.questions),
    share('situations', counts.situations),
    share('with a picture', counts.withPicture),
    share('with a sign', counts.withSign),
    ...(chapterId === undefined ? [row('signs', counts.signs), row('routes', counts.routes)] : []),
  ];
}

function scoreLine({ strategy, played, score, chance, limit }: Score): string {
  if (!played) return row(strategy, played);
  const gap = `${score < chance ? '-' : '+'}${Math.abs(score - chance).toFixed(1)}`;
  return row(
    strategy,
    played,
    `${score.toFixed(1)}%`,
    `${chance.toFixed(1)}%`,
    gap,
    `±${limit.toFixed(1)}`,
  );
}

function pusherLine({ strategy, score, chance, pushers }: Score): string {
  // Spread over the list, so that the rewriting does not all fall on the first topic.
  const step = Math.ceil(pushers.length / IDS_SHOWN);
  const shown = pushers.filter((_, index) => index % step === 0).join(', ');
  const verdict = score > chance ? 'right too often' : 'wrong too often';
  return `\n"${strategy}" is ${verdict} (${counted(pushers.length, 'question')}), as in: ${shown}`;
}

/** The counts, and each guessing strategy beside chance. */
export function figuresOf(draft: Draft, chapterId?: number): string[] {
  const scores = playStrategies(liveQuestions(draft.bundle, chapterId));
  return [
    ...countLines(draft, chapterId),
    '',
    row('guessing strategy', 'questions', 'score', 'chance', 'gap', 'fails at'),
    ...scores.map(scoreLine),
    ...scores.filter(({ score, chance }) => Math.abs(score - chance) > TOLERANCE).map(pusherLine),
    '',
  ];
}
