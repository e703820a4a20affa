import {
  canEndPracticalExam,
  createPracticalExam,
  getNextExamRoute,
  recordExamRun,
  recordPartialResult,
} from '@pista-b/core/driving';
import type { DriveResult, OpenPracticalExam } from '@pista-b/core/driving';
import { createLane } from '../services/lane';
import type { Entry } from '../services/storage/journal';
import { seatStore } from './context';
import { getFinishTime } from './driving-records-store';

interface PracticalExamState {
  /** Does nothing while an exam is open. */
  startExam: (examId: string) => Promise<void>;
  savePartialResult: (result: DriveResult) => Promise<void>;
  /** The last route's run ends the exam in the same commit. */
  saveExamRun: (routeId: number, result: DriveResult) => Promise<void>;
  endExamEarly: () => Promise<void>;
}

export const usePracticalExam = seatStore<PracticalExamState>(
  ({ course, journal, save, world }) =>
    () => {
      const enqueue = createLane();

      /** Updates are serialized, so each one reads the commit of the one before it. */
      const updateExam = (createEntry: (exam: OpenPracticalExam | null) => Entry | null) =>
        enqueue(async () => {
          const entry = createEntry(journal.snapshot.device.openPracticalExam);
          if (entry) await save(entry);
        });

      const createOpenEntry = (openPracticalExam: OpenPracticalExam): Entry => ({
        device: { openPracticalExam },
      });

      const createEndEntry = ({ runs }: OpenPracticalExam): Entry => ({
        records: runs.map((data) => ({ kind: 'routeRun', id: world.newId(), data })),
        device: { openPracticalExam: null },
      });

      return {
        startExam: (examId) =>
          updateExam((exam) => (exam ? null : createOpenEntry(createPracticalExam(examId)))),

        savePartialResult: (result) =>
          updateExam((exam) => exam && createOpenEntry(recordPartialResult(exam, result))),

        saveExamRun: (routeId, result) =>
          updateExam((exam) => {
            if (!exam) return null;
            const updated = recordExamRun(exam, result, { routeId, ...getFinishTime(world.clock) });
            return getNextExamRoute(course.routes, updated)
              ? createOpenEntry(updated)
              : createEndEntry(updated);
          }),

        endExamEarly: () =>
          updateExam((exam) => (exam && canEndPracticalExam(exam) ? createEndEntry(exam) : null)),
      };
    },
);
