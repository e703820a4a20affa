import { randomUUID } from 'node:crypto';

export const EARLIER = '2026-03-01T10:00:00.000Z';
export const LATER = '2026-03-02T10:00:00.000Z';

export const record = (kind, id, data, updatedAt = EARLIER) => ({ kind, id, updatedAt, data });

export const answer = (data = {}) =>
  record('answer', randomUUID(), {
    questionId: 'urbano-1',
    conceptId: 'urbano',
    variation: 1,
    context: 'quiz',
    contextId: randomUUID(),
    chosenIndex: 0,
    correct: true,
    at: EARLIER,
    order: Date.parse(EARLIER),
    ...data,
  });

export const answers = (count) => Array.from({ length: count }, () => answer());

export const quizSession = () =>
  record('quizSession', randomUUID(), {
    questionIds: ['urbano-1'],
    startedAt: EARLIER,
    completedAt: EARLIER,
    day: '2026-03-01',
  });

export const preference = (id, value, updatedAt?) => record('preference', id, { value }, updatedAt);

export const idsOf = (records) => records.map(({ id }) => id).sort();
