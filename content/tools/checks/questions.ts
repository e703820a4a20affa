import { faultsOf, type Fault } from '@pista-b/core/bundle-schema';
import type { Bundle } from '@pista-b/core/course';
import { plain } from '@pista-b/core/text';
import { liveQuestions } from '../draft';

/** The share of their words that two stems have in common when one only rewords the other. */
const NEAR_IDENTICAL = 0.8;

function likeness(a: Set<string>, b: Set<string>): number {
  let shared = 0;
  for (const word of a) if (b.has(word)) shared++;
  return shared / (a.size + b.size - shared);
}

/** Names both questions of a pair, since they may be in different chapters. */
export function twinStems(bundle: Bundle): Fault[] {
  const stems = liveQuestions(bundle).map(({ id, text, imageRef }) => ({
    id,
    imageRef,
    words: new Set(plain(text).split(' ')),
  }));
  return faultsOf('question', stems, ({ id, imageRef, words }) => {
    const twin = stems.find(
      (other) =>
        other.id !== id &&
        other.imageRef === imageRef &&
        likeness(words, other.words) >= NEAR_IDENTICAL,
    );
    return twin ? [`has nearly the same stem as ${twin.id}`] : [];
  });
}

/** Keeps signs and decimal commas, which tell "-5 °C" from "5 °C". */
const comparable = (option: string) => option.toLowerCase().replace(/\s|\.$/g, '');

export const repeatedOptions = (bundle: Bundle): Fault[] =>
  faultsOf('question', liveQuestions(bundle), ({ options }) =>
    options.map(
      (option, index) =>
        options.map(comparable).indexOf(comparable(option)) < index &&
        `repeats the option "${option}"`,
    ),
  );
