import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { questionsLeft } from '@pista-b/core/drill';
import { Journal } from '@pista-b/mobile-app/src/services/storage/journal';
import { MemoryStorage } from '../support/memory-storage';
import { createSampleCourse } from '../support/sample-course';

const course = createSampleCourse();

describe('a database written by release 1.0.0', () => {
  let journal;

  beforeEach(async () => {
    const storage = new MemoryStorage();
    const connection = await storage.open('user-1.db');
    await connection.execAsync(readFileSync(join(__dirname, 'fixtures/device-1.0.0.sql'), 'utf8'));
    journal = await Journal.open({ storage, clock: { now: Date.now } }, course, 'user-1');
  });

  test('continues its concept progress', async () => {
    const question = course.question('1.1.1.2');
    await journal.write({ choices: [{ id: 'answer-2', question, chosenIndex: 0 }] });
    expect(journal.snapshot.learner.concepts.get('1.1.1').correctVariations).toEqual([1, 2]);
  });

  test('keeps its reading progress', () => {
    expect(journal.snapshot.learner.topics.get('1.1').readDone).toBe(true);
    expect(journal.snapshot.device.readingPlaces).toEqual({ 1: 2 });
  });

  test('resumes its open session', () => {
    expect(questionsLeft(course, journal.snapshot.device.openQuiz)[0].id).toBe('1.1.2.1');
  });

  test('keeps its unsent records queued', async () => {
    const { changes } = await journal.nextParcel();
    expect(changes.map(({ id }) => id)).toEqual(expect.arrayContaining(['answer-1', 'reading-1']));
  });
});
