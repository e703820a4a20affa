import type { CourseTopic } from '../course';
import type { Route } from '../driving';
import type { PsychoTest } from '../records';

export type OpenActivity = 'quiz' | 'exam' | 'practicalExam';

/** The concepts that a session is for, and the topic that holds most of them. */
export interface Focus {
  count: number;
  topic: CourseTopic;
  otherTopics: number;
}

export type Step =
  | { kind: 'resume'; activity: OpenActivity }
  | { kind: 'reinforce' | 'practise' | 'review'; focus: Focus }
  | { kind: 'read'; topic: CourseTopic; before: 'questions' | 'mastery' }
  | { kind: 'route'; route: Route }
  | { kind: 'psychoTest'; test: PsychoTest }
  | { kind: 'rehearse'; daysLeft: number }
  | { kind: 'mockExam'; toPass: number }
  | { kind: 'practicalExam' | 'finalExam' | 'certificate' | 'freeWorkDone' };
