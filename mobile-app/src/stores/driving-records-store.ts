import type { CourseQuestion } from '@pista-b/core/course';
import type { DriveResult } from '@pista-b/core/driving';
import type { Clock } from '../services/world';
import { seatStore } from './context';
import { momentOf } from './study';

interface DrivingRecordsState {
  saveRun: (runId: string, routeId: number, result: DriveResult) => Promise<void>;
  saveAnswer: (runId: string, question: CourseQuestion, chosenIndex: number) => Promise<void>;
}

export function getFinishTime(clock: Clock) {
  const { now, today } = momentOf(clock);
  return { finishedAt: new Date(now).toISOString(), day: today };
}

export const useDrivingRecords = seatStore<DrivingRecordsState>(({ save, world }) => () => ({
  saveRun(runId, routeId, result) {
    const data = { routeId, mode: 'single' as const, ...result, ...getFinishTime(world.clock) };
    return save({ records: [{ kind: 'routeRun', id: runId, data }] });
  },

  saveAnswer: (runId, question, chosenIndex) =>
    save({
      choices: [{ id: world.newId(), question, chosenIndex, context: 'route', contextId: runId }],
    }),
}));
