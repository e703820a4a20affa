import { getCertifiedAttempt } from '..';
import { NEW_LEARNER } from '../../records';

test('neither a passed mock exam nor a failed Final Exam is certified', () => {
  const examAttempts = [
    { kind: 'mock', points: 38, passed: true },
    { kind: 'final', points: 32, passed: false },
  ];
  expect(getCertifiedAttempt({ ...NEW_LEARNER, examAttempts })).toBeUndefined();
});

test('the Final Exam with the most points is certified', () => {
  const examAttempts = [34, 37, 33].map((points) => ({ kind: 'final', points, passed: true }));
  expect(getCertifiedAttempt({ ...NEW_LEARNER, examAttempts }).points).toBe(37);
});
