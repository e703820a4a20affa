import type { Bundle, Concept, Question } from '@pista-b/core/course';
import type { Mistake } from '@pista-b/core/records';

import type { Prompt } from '../gateways/gateways';

const INSTRUCTIONS = `Eres el tutor de Pista B, una app para preparar la licencia de conducir clase B en Chile.
Escribe en español de Chile, trata de tú a quien estudia y usa palabras simples y un tono amable.
Básate solo en la regla y en la página que recibes. No inventes cifras, multas ni artículos de ley.
Responde con tres párrafos cortos de texto plano, sin títulos, listas ni Markdown, y con 140 palabras como máximo en total.
En el primero, da una explicación simple de la regla y aclara la confusión que muestran sus errores, si los hay.
En el segundo, da dos ejemplos de la vida diaria en Chile.
En el tercero, da una recomendación concreta para recordarla e indica qué página repasar.`;

const lines = (...parts: (string | null | undefined)[]) => parts.filter(Boolean).join('\n');

/** Null for what this bundle cannot confirm as a mistake: the device's may be another version. */
function describeMistake(questions: Question[], { questionId, chosenIndex }: Mistake) {
  const question = questions.find(({ id }) => id === questionId);
  const chosen = question?.options[chosenIndex];
  if (!question || !chosen || chosenIndex === question.correctIndex) return null;
  return lines(
    `Pregunta que falló: ${question.text}`,
    question.imageAlt && `Imagen: ${question.imageAlt}`,
    `Respondió: ${chosen}`,
    `Respuesta correcta: ${question.options[question.correctIndex] ?? ''}`,
    question.optionNotes[chosenIndex],
  );
}

function describePage({ pages }: Bundle, { topicId }: Concept, questions: Question[]) {
  const number = questions.find(({ retired }) => !retired)?.reviewPage;
  const chapterId = pages.find((page) => page.topicId === topicId)?.chapterId;
  const page = pages.find((each) => each.chapterId === chapterId && each.number === number);
  return (
    page && lines(`Capítulo ${page.chapterId}, página ${page.number}: ${page.title}`, page.body)
  );
}

/** Every word comes from the server's own bundle: the learner supplies only ids and indexes. */
export function tutorPrompt(bundle: Bundle, concept: Concept, mistakes: Mistake[]): Prompt {
  const questions = bundle.questions.filter(({ conceptId }) => conceptId === concept.id);
  const sections = [
    lines(`Concepto: ${concept.title}`, `Regla: ${concept.rule}`),
    describePage(bundle, concept, questions),
    ...mistakes.map((mistake) => describeMistake(questions, mistake)),
  ];
  return { instructions: INSTRUCTIONS, material: sections.filter(Boolean).join('\n\n') };
}
