import { checkCourse } from '../commands/check';
import {
  conceptOf,
  makeCourse,
  moduleOf,
  oneFault,
  secondChapter,
  SIGN,
  svgOf,
  TOPIC,
  topicOf,
  words,
} from './fixture';

// The fixture is below a course's minimum size, which size.test.ts covers.
jest.mock('../checks/size', () => ({ sizeShortfalls: () => [] }));

const faultsAfter = (change) => makeCourse().edit(change).faults();
const withAnswer = (answer) => faultsAfter(({ question }) => (question.answer = answer));
const withMarkdown = (markdown) => faultsAfter(({ page }) => (page.body += `\n${markdown}`));

test('a fault names the file, the line and the id', () => {
  const course = makeCourse().edit(({ question }) =>
    Object.assign(question, { picture: 'c1-nada', alt: 'Nada' }),
  );
  const line = course.read(TOPIC).split('\n').indexOf('      - variation: 1') + 1;
  expect(course.faults()).toEqual([
    `${TOPIC}:${line}:9: question c1-riesgo-a-1 refers to picture c1-nada, which does not exist`,
  ]);
});

describe('shape', () => {
  const five = ['e', 'f', 'g', 'h', 'i'].map((letter) => conceptOf(`c1-${letter}`));

  test.each([
    ['t1-riesgo has 3 concepts', ({ topic }) => topic.concepts.pop()],
    ['t1-riesgo has 9 concepts', ({ topic }) => topic.concepts.push(...five)],
    ['c1-riesgo-a needs at least 3 live variations', ({ question }) => (question.retired = true)],
    [
      'page 1/1 has 119 words',
      ({ page }) => (page.body = `1. ${words(119)}\n\n![Una señal](sign-RPI-2)`),
    ],
    ['page 1/1 has 251 words', ({ page }) => (page.body = words(251))],
  ])('it is a fault that %s', (message, change) => {
    expect(faultsAfter(change)).toEqual(oneFault(message));
  });

  test('only the first chapter is free', () => {
    const chapter = { title: 'Principios', summary: words(100), free: true };
    const course = makeCourse({ ...secondChapter(), 'course/02-principios/chapter.yaml': chapter });
    expect(course.faults()).toEqual(oneFault('chapter 2 needs "free: false"'));
  });

  test('a repeated variation is a repeated id', () => {
    expect(faultsAfter(({ question }) => (question.variation = 2))).toContainEqual(
      expect.stringContaining('question c1-riesgo-a-2 shares its id'),
    );
  });

  test('at most 5% of questions have two options', () => {
    const dropOption = ({ question }) => question.wrong.pop();
    expect(faultsAfter(dropOption)).toEqual(oneFault('have two options: c1-riesgo-a-1'));
    expect(makeCourse(secondChapter()).edit(dropOption).faults()).toEqual([]);
  });
});

describe('stems', () => {
  const reword = ({ concept: { questions } }) => {
    questions[0].text = 'Entras a un pueblo sin señales. ¿Cuál es la velocidad máxima?';
    questions[1].text = '¿Cuál es la máxima velocidad si entras a un pueblo sin señales?';
  };

  test('a reworded stem names both questions', () => {
    expect(faultsAfter(reword)).toEqual([
      ...oneFault('c1-riesgo-a-1 has nearly the same stem as c1-riesgo-a-2'),
      ...oneFault('c1-riesgo-a-2 has nearly the same stem as c1-riesgo-a-1'),
    ]);
  });

  test('like stems pass when their pictures differ', () => {
    const addSign = ({ question }) =>
      Object.assign(question, { picture: 'sign-RPI-2', alt: 'Una señal' });
    expect(makeCourse().edit(reword).edit(addSign).faults()).toEqual([]);
  });
});

describe('wording', () => {
  test.each([
    ['azul.', 'repeats the option'],
    ['Por el ARCÉN', 'where Chile says "berma"'],
    ['Cambias de carril', 'where Chile says "pista"'],
    ['Frenas el coche', 'where Chile says "auto"'],
    ['Aparcas ahí', 'where Chile says "estacionar"'],
    ['Todas las anteriores', 'options are shuffled'],
    ['Ninguna de las alternativas anteriores', 'options are shuffled'],
    ['A y B son correctas', 'options are shuffled'],
    ['Igual que la opción B', 'options are shuffled'],
  ])('the option "%s" is refused', (answer, message) => {
    expect(withAnswer(answer)).toEqual(oneFault(message));
  });

  test.each([
    'El ferrocarril',
    'Un coche de guagua',
    'Los autos A y B',
    'Tu respuesta a un peligro',
    'Una opción cómoda',
    'Un parque',
  ])('the option "%s" passes', (answer) => expect(withAnswer(answer)).toEqual([]));

  test('pages and signs speak Chilean too', () => {
    const signs = moduleOf('signs', [{ ...SIGN, meaning: 'Viene una glorieta.' }]);
    expect(makeCourse({ 'signs/index.ts': signs }).faults()).toEqual(
      oneFault('sign RPI-2 says "glorieta"'),
    );
    expect(withMarkdown('Usa el **claxon**.')).toEqual(oneFault('page 1/1 says "claxon"'));
  });
});

describe('Markdown', () => {
  test('all that the app draws passes', () => {
    const blocks = [
      '### Título',
      '**Fuerte** y *suave*',
      '- uno\n- dos',
      '1. uno',
      '> Ojo',
      '| a | b | c |\n|-|-|-|\n| 1 | 2 | 3 |',
      '![Una señal](sign-RPI-2)',
    ];
    expect(withMarkdown(blocks.join('\n\n'))).toEqual([]);
  });

  test.each([
    ['## Título', 'a heading that is not "###"'],
    ['- uno\n  - dos', 'a list that is not flat'],
    ['> - uno', 'a callout that holds more than paragraphs'],
    ['| a | b | c | d |\n|-|-|-|-|', 'more than 3 columns'],
    ['| a |\n|-|\n| `b` |', '(codespan)'],
    ['[CONASET](https://example.com)', '(link)'],
    ['uno<br>dos', '(html)'],
    ['Mira ![Una señal](sign-RPI-2)', 'alone in its paragraph'],
    ['![](sign-RPI-2)', 'without alt text'],
  ])('%j is refused', (markdown, message) => {
    expect(withMarkdown(markdown)).toEqual(oneFault(message));
  });
});

describe('pictures', () => {
  const drawing = (svg) =>
    makeCourse({ 'pictures/cruces.ts': moduleOf('pictures', { 'c1-cruce': svg }) });

  test('an unused picture is a fault, and an unused sign is not', () => {
    expect(drawing(svgOf()).faults()).toEqual([
      'pictures/cruces.ts: picture c1-cruce is shown by no question or page',
    ]);
  });

  test.each([
    ['uses <filter>', svgOf('<filter/>')],
    ['holds NaN', svgOf('<circle r="NaN"/>')],
    ['must be an <svg> with a viewBox', '<g/>'],
  ])('a picture is told that it %s', (message, svg) => {
    const course = drawing(svg).edit(({ page }) => (page.body += '\n![Un cruce](c1-cruce)'));
    expect(course.faults()).toEqual(oneFault(message));
  });
});

describe('one chapter', () => {
  test.each([
    ['failed check', { ...topicOf(2, 'frenos'), title: 'El arcén' }],
    ['broken file', 'id: ['],
  ])("is not blamed for another's %s", (_, topic) => {
    const course = makeCourse(secondChapter(topic));
    expect(course.faults(1)).toEqual([]);
    expect(course.faults(2)).toEqual(oneFault('course/02-principios/01-frenos.yaml:1:'));
  });

  test('is told when the whole course would not build', () => {
    const verdict = (topic) =>
      checkCourse(makeCourse(secondChapter(topic)).root, { chapterId: 1 }).success;
    expect(verdict(topicOf(2, 'frenos'))).toBe('Every check passes.');
    expect(verdict({ ...topicOf(2, 'frenos'), title: 'El arcén' })).toContain('does not build');
  });

  test('must exist', () => {
    expect(makeCourse().faults(7)).toEqual(['course: has no chapter 7']);
  });

  test('fails when its own answers can be guessed', () => {
    const course = makeCourse(secondChapter()).edit(({ topic }) => {
      for (const question of topic.concepts.flatMap(({ questions }) => questions))
        question.answer = 'Amarilla';
    });
    expect(course.faults(1)).toContain(
      'course: guessing "longest" scores 100.0% where chance is 33.3%',
    );
    expect(course.faults(2)).toEqual([]);
  });
});
