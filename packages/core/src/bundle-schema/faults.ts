import type { Page } from '../course';

/** Names one record of a bundle. */
export interface RecordName {
  kind:
    'chapter' | 'topic' | 'concept' | 'question' | 'page' | 'sign' | 'route' | 'guide' | 'picture';
  id: string | number;
}

export interface Fault extends RecordName {
  /** Continues a sentence that starts with the record's name. */
  message: string;
}

/** A page has no id of its own: "6/3" is the third of chapter 6. */
export const pageId = ({ chapterId, number }: Pick<Page, 'chapterId' | 'number'>) =>
  `${chapterId}/${number}`;

export const describeRecord = ({ kind, id }: RecordName) => `${kind} ${id}`;

export const describeFault = (fault: Fault) => `${describeRecord(fault)} ${fault.message}`;

/** Judges each record. `judge` gives a message for each rule that is broken, and false for the rest. */
export function faultsOf<T extends Pick<RecordName, 'id'>>(
  kind: RecordName['kind'],
  records: readonly T[],
  judge: (record: T) => (string | false)[],
): Fault[] {
  return records.flatMap((record) =>
    judge(record)
      .filter((message) => message !== false)
      .map((message) => ({ kind, id: record.id, message })),
  );
}
