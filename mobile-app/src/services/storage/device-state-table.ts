import type { User } from '@pista-b/core/api';
import type { OpenQuiz } from '@pista-b/core/drill';
import type { OpenPracticalExam } from '@pista-b/core/driving';
import type { OpenExam } from '@pista-b/core/exam';
import type { StorePurchase } from '../world';
import type { Sql } from './database';

/** What an account keeps on this device alone. */
export interface DeviceState {
  /** As the server last gave it. */
  user: User | null;
  cursor: string | null;
  /** The version of the course that concept states were last derived for. */
  courseVersion: number;
  openQuiz: OpenQuiz | null;
  openExam: OpenExam | null;
  openPracticalExam: OpenPracticalExam | null;
  /** The page that the learner is on, by chapter id. */
  readingPlaces: Record<number, number>;
  /** A purchase that the server has not confirmed yet. */
  purchase: StorePurchase | null;
  /** The `requestId` of the latest tutor request, by concept id. */
  tutorRequestIds: Record<string, string>;
}

const BLANK: DeviceState = {
  user: null,
  cursor: null,
  courseVersion: 0,
  openQuiz: null,
  openExam: null,
  openPracticalExam: null,
  readingPlaces: {},
  purchase: null,
  tutorRequestIds: {},
};

export async function loadDeviceState(sql: Sql): Promise<DeviceState> {
  const [row] = await sql.getAllAsync<{ state: string }>(
    'SELECT json_group_object(name, json(value)) AS state FROM device_state',
    [],
  );
  return { ...BLANK, ...(JSON.parse(row?.state ?? '{}') as Partial<DeviceState>) };
}

export const putDeviceState = (sql: Sql, state: Partial<DeviceState>) =>
  sql.runAsync('REPLACE INTO device_state SELECT key, ?1 -> key FROM json_each(?1)', [
    JSON.stringify(state),
  ]);
