import { EXAM_QUESTION_COUNT } from '@pista-b/core/exam';

const START_LABELS = {
  mock: ['Rendir un ensayo', 'Comenzar ensayo'],
  final: ['Examen Final', 'Comenzar Examen Final'],
};

/** `questionNumber` counts from 1. */
export const waitForQuestion = (phone, questionNumber) =>
  phone.expectText(new RegExp(`^${questionNumber} de ${EXAM_QUESTION_COUNT}$`));

/** From any tab to the first question. */
export async function startExam(phone, kind = 'mock') {
  await phone.openTab('Exámenes');
  for (const label of START_LABELS[kind]) await phone.tapControl(label);
  await waitForQuestion(phone, 1);
}

/**
 * Answers the first `count` questions and returns them, leaving the last one on screen.
 * `isCorrect` receives the zero-based question index.
 */
export async function answerQuestions(
  phone,
  { count = EXAM_QUESTION_COUNT, isCorrect = () => true } = {},
) {
  const questions = [];
  for (let index = 0; index < count; index++) {
    if (index > 0) await phone.tapControl('Siguiente');
    await waitForQuestion(phone, index + 1);
    questions.push(await phone.answerQuestion(isCorrect(index)));
  }
  return questions;
}

/** From any question to the result screen. */
export async function submitExam(phone) {
  await phone.tapControl('Revisar y entregar');
  await phone.tapControl('Entregar');
  await phone.tapControl('Sí, entregar');
  await phone.expectText(/^Resultado del/);
}

/** From any tab to the result screen. Returns the answered questions. */
export async function completeExam(phone, { kind, ...answerOptions } = {}) {
  await startExam(phone, kind);
  const questions = await answerQuestions(phone, answerOptions);
  await submitExam(phone);
  return questions;
}
