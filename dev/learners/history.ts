import { randomUUID } from 'node:crypto';
import { localDay } from '@pista-b/core/calendar';
import type { Course, CourseQuestion, CourseTopic } from '@pista-b/core/course';
import { createExamAttempt, createOpenExam, gradeAnswers } from '@pista-b/core/exam';
import { NEW_LEARNER, type Draft, type ExamKind } from '@pista-b/core/records';

/** Writes the records of a learner's past, as the app would have. Each step takes a second. */
export class History {
  readonly records: Draft[] = [];

  constructor(
    private readonly course: Course,
    private now = Date.now() - 3_600_000,
  ) {}

  at(ms: number) {
    this.now = ms;
    return this;
  }

  read(topics: readonly CourseTopic[]) {
    for (const { id } of topics) {
      const { at, day } = this.tick();
      this.records.push({
        kind: 'topicReading',
        id: randomUUID(),
        data: { topicId: id, finishedAt: at, day },
      });
    }
    return this;
  }

  session(
    questions: readonly CourseQuestion[],
    isRight: (question: CourseQuestion) => boolean = () => true,
  ) {
    const id = randomUUID();
    const startedAt = this.tick().at;
    for (const question of questions) {
      const { conceptId, variation } = question;
      const correct = isRight(question);
      const chosenIndex = pick(question, correct);
      const { at } = this.tick();
      this.records.push({
        kind: 'answer',
        id: randomUUID(),
        data: {
          questionId: question.id,
          conceptId,
          variation,
          context: 'quiz',
          contextId: id,
          chosenIndex,
          correct,
          at,
          order: this.now,
        },
      });
    }
    const { at: completedAt, day } = this.tick();
    const questionIds = questions.map((question) => question.id);
    this.records.push({
      kind: 'quizSession',
      id,
      data: { questionIds, startedAt, completedAt, day },
    });
    return this;
  }

  master(topics: readonly CourseTopic[]) {
    for (const { concepts } of topics)
      this.session(concepts.flatMap(({ questions }) => questions.slice(0, 2)));
    return this.read(topics);
  }

  passRoutes(mode: 'single' | 'exam', routes = this.course.routes) {
    const examId = mode === 'exam' ? randomUUID() : undefined;
    for (const { id: routeId } of routes) {
      const { at: finishedAt, day } = this.tick();
      const data = {
        routeId,
        mode,
        examId,
        score: 100,
        violations: [],
        passed: true,
        finishedAt,
        day,
      };
      this.records.push({ kind: 'routeRun', id: randomUUID(), data });
    }
    return this;
  }

  /** With one mistake, on a single-point question. */
  passExam(kind: ExamKind) {
    const id = randomUUID();
    const exam = createOpenExam(this.course, NEW_LEARNER, { id, kind, now: this.now });
    const blankAnswers = gradeAnswers(this.course, exam);
    const mistakeIndex = blankAnswers.findIndex(({ isDouble }) => !isDouble);
    const answers = blankAnswers.map(({ question }, index) =>
      pick(question, index !== mistakeIndex),
    );
    const { day } = this.tick();
    const data = createExamAttempt(this.course, { ...exam, answers }, this.now, () => day);
    this.records.push({ kind: 'examAttempt', id, data });
    return this;
  }

  private tick() {
    const date = new Date((this.now += 1000));
    return { at: date.toISOString(), day: localDay(this.now, -date.getTimezoneOffset()) };
  }
}

const pick = ({ correctIndex, options }: CourseQuestion, right: boolean) =>
  right ? correctIndex : (correctIndex + 1) % options.length;
