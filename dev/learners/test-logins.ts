import type { Course } from '@pista-b/core/course';
import type { Profile } from './enrol';
import { History } from './history';

export const TEST_PASSWORD = 'pista-b-dev';

export const readyForFinal = (course: Course) =>
  new History(course)
    .master(course.topics)
    .passRoutes('single')
    .passRoutes('exam')
    .passExam('mock')
    .passExam('mock')
    .passExam('mock');

export const testLogins = (course: Course): Profile[] => [
  { email: 'gratis@pistab.test', password: TEST_PASSWORD },
  { email: 'premium@pistab.test', password: TEST_PASSWORD, premium: true },
  {
    email: 'final@pistab.test',
    password: TEST_PASSWORD,
    premium: true,
    history: readyForFinal(course).records,
  },
];
