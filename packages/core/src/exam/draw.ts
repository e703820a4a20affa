import type { Course, CourseQuestion } from '../course';
import { sortedBy } from '../lists';
import { shuffled, type Random } from '../random';
import type { ExamAttempt, Learner } from '../records';
import { EXAM_DOUBLE_COUNT, EXAM_QUESTION_COUNT } from './format';
import { createLastSeenLookup } from './recency';

/** Question count by chapter id: largest-remainder apportionment with a minimum of 1. */
function getChapterQuotas(course: Course): Map<number, number> {
  const quotas = course.chapters.map(({ id, concepts }) => ({
    chapterId: id,
    count: 1,
    exactShare: (EXAM_QUESTION_COUNT * concepts.length) / course.concepts.length,
  }));
  for (let allocated = quotas.length; allocated < EXAM_QUESTION_COUNT; allocated++) {
    const [largestDeficit] = sortedBy(quotas, ({ count, exactShare }) => count - exactShare);
    if (largestDeficit) largestDeficit.count++;
  }
  return new Map(quotas.map(({ chapterId, count }) => [chapterId, count]));
}

/** One question per concept, least recently seen first. `random` breaks ties. */
function getCandidates(course: Course, learner: Learner, random: Random): CourseQuestion[] {
  const getLastSeen = createLastSeenLookup(learner);
  const sortByRecency = (questions: CourseQuestion[]) =>
    sortedBy(shuffled(questions, random), getLastSeen);
  return sortByRecency(
    course.concepts.flatMap(({ questions }) => sortByRecency(questions)[0] ?? []),
  );
}

/** Draws from all chapters, including those that are locked for `learner`. */
export function drawExam(
  course: Course,
  learner: Learner,
  random: Random,
): Pick<ExamAttempt, 'questionIds' | 'doubleIds'> {
  const remainingQuotas = getChapterQuotas(course);

  function takeWithinQuotas(questions: CourseQuestion[], limit: number): string[] {
    const ids: string[] = [];
    for (const { id, concept } of questions) {
      if (ids.length === limit) break;
      const quota = remainingQuotas.get(concept.topic.chapterId) ?? 0;
      if (quota === 0) continue;
      remainingQuotas.set(concept.topic.chapterId, quota - 1);
      ids.push(id);
    }
    return ids;
  }

  const candidates = getCandidates(course, learner, random);
  const doubleIds = takeWithinQuotas(
    candidates.filter(({ concept }) => concept.doublePoint),
    EXAM_DOUBLE_COUNT,
  );
  const singleIds = takeWithinQuotas(
    candidates.filter(({ id }) => !doubleIds.includes(id)),
    EXAM_QUESTION_COUNT - doubleIds.length,
  );
  return { questionIds: shuffled([...doubleIds, ...singleIds], random), doubleIds };
}
