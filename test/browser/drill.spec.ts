import { course, expect, History, test } from '../support/fixtures';

const [firstTopic] = course.topics;
const getFirstQuestions = (concepts) => concepts.map(({ questions }) => questions[0]);

async function startChapterSession(phone, account) {
  await phone.signIn(account);
  await phone.openChapter(1);
  await phone.tap('Comenzar sesión');
}

test('acceptance 1: a new account starts with ten questions, all from New concepts', async ({
  phone,
}) => {
  await phone.register({ email: 'primera@pistab.test', password: 'una clave larga' });
  await phone.openChapter(1);
  await phone.tap('Comenzar sesión');

  const questions = await phone.finishSession();
  const expectedConceptIds = course.concepts.slice(0, 10).map(({ id }) => id);
  expect(questions.map(({ conceptId }) => conceptId)).toEqual(expectedConceptIds);
  await expect(phone.control('Pasó de Nuevo a Practicar', 'img')).toHaveCount(10);
});

test('acceptance 2: a wrong answer moves a concept to Reinforce, and it leads the next session', async ({
  phone,
  stack,
}) => {
  const history = new History(course).session(getFirstQuestions(course.concepts.slice(0, 10)));
  await startChapterSession(phone, await stack.newAccount({ history: history.records }));
  const wrongIndex = 6;
  const questions = await phone.finishSession((index) => index !== wrongIndex);
  const { concept } = questions[wrongIndex];
  await expect(phone.control('Pasó de Practicar a Reforzar', 'img')).toHaveCount(1);

  await phone.tap('Salir');
  await phone.tap('Reforzar: 1');
  await phone.sees(concept.title);
  await phone.tap('Volver');
  await phone.tap('Comenzar sesión');
  expect((await phone.question()).conceptId).toBe(concept.id);
});

test.describe('in a session', () => {
  test.beforeEach(async ({ phone, stack }) => {
    await startChapterSession(phone, await stack.newAccount());
  });

  test('a wrong answer shows both options, the option note, the explanation and the source', async ({
    phone,
  }) => {
    const { options, optionNotes, correctIndex, explanation } = await phone.answer(false);
    const chosenIndex = (correctIndex + 1) % options.length;

    await expect(phone.control('Tu respuesta, incorrecta', 'radio')).toContainText(
      options[chosenIndex],
    );
    await expect(phone.control('Respuesta correcta', 'radio')).toContainText(options[correctIndex]);
    await expect(phone.page.getByRole('alert')).toContainText(optionNotes[chosenIndex]);
    await expect(phone.page.getByRole('alert')).toContainText(explanation);
    await phone.sees(/Fuente: libro de CONASET, págs?\. \d/);
  });

  test('feedback does not move the main button', async ({ phone }) => {
    const expectedBounds = await phone.control('Continuar').boundingBox();
    await phone.answer(false);
    await phone.sees('Incorrecto');
    expect(await phone.control('Continuar').boundingBox()).toEqual(expectedBounds);
  });

  test('the review link opens its page, and Back returns to the same question', async ({
    phone,
  }) => {
    const { reviewPage, explanation } = await phone.answer(false);
    await phone.tap(`Repasar pág. ${reviewPage}`, 'link');
    await phone.sees(course.chapter(1).reading[reviewPage - 1].title);
    await phone.tap('Volver');
    await expect(phone.page.getByRole('alert')).toContainText(explanation);
  });

  test('a double tap counts once', async ({ phone }) => {
    await phone.page.getByRole('radio').first().dblclick();
    await phone.control('Continuar').dblclick();
    await expect(phone.control('Pregunta 2 de 10', 'progressbar')).toBeVisible();
    await expect(phone.control('Continuar')).toBeDisabled();
  });

  test('a restart resumes at the same question with the same option order', async ({ phone }) => {
    await phone.answer();
    await phone.next();
    const expectedOptions = await phone.page.getByRole('radio').allTextContents();

    await phone.open();
    await phone.tap(/Continúa tu sesión/);
    await expect(phone.page.getByRole('radio')).toHaveText(expectedOptions);
    expect(await phone.finishSession()).toHaveLength(9);
  });

  test('a failed write shows an error and blocks the next question until a retry succeeds', async ({
    phone,
  }) => {
    await phone.answer();
    await phone.next();
    await phone.page.evaluate(() => {
      const { postMessage } = Worker.prototype;
      Worker.prototype.postMessage = function failNextCommit(message) {
        if (message.data?.source === 'COMMIT') {
          message.data.source = 'INVALID STATEMENT';
          Worker.prototype.postMessage = postMessage;
        }
        postMessage.call(this, message);
      };
    });
    await phone.answer(false);
    await phone.tap('Continuar');
    await phone.sees('No pudimos guardar');
    await phone.sees('2/10');

    await phone.tap('Reintentar');
    await phone.sees('3/10');
    await phone.open();
    await phone.tab('Teoría');
    await phone.sees('1 por corregir');
  });
});

test('the summary links to the reading that would complete a mastery', async ({ phone, stack }) => {
  const { concepts } = firstTopic;
  const history = new History(course).session(getFirstQuestions(concepts));
  await startChapterSession(phone, await stack.newAccount({ history: history.records }));
  await phone.finishSession();
  await phone.tap(new RegExp(`Al leerlo dominas ${concepts.length} conceptos`));
  await phone.finishReading();
  await phone.sees(`Ya dominas ${concepts.length} de sus`);
});

test.describe('Mis errores', () => {
  const missedQuestions = firstTopic.concepts.slice(0, 2).map(({ questions }) => questions[2]);

  test.beforeEach(async ({ phone, stack }) => {
    const history = new History(course).session(missedQuestions, () => false);
    await phone.signIn(await stack.newAccount({ history: history.records }));
    await phone.tab('Teoría');
    await phone.tap('Mis errores');
  });

  test("opens a mistake's explanation", async ({ phone }) => {
    await phone.tap(missedQuestions[1].text);
    await phone.sees(missedQuestions[1].explanation);
  });

  test('is empty after its session is answered correctly', async ({ phone }) => {
    await phone.tap('Practicar mis errores');
    const questions = await phone.finishSession();
    expect(questions.map(({ id }) => id)).toEqual(missedQuestions.map(({ id }) => id));
    await phone.tap('Salir');
    await phone.sees('Sin errores pendientes');
  });
});

test('a concept shows its rule, its unmet requirements and its past answers', async ({
  phone,
  stack,
}) => {
  const [concept] = firstTopic.concepts;
  const history = new History(course).session(
    concept.questions.slice(0, 2),
    ({ variation }) => variation === 2,
  );
  await phone.signIn(await stack.newAccount({ history: history.records }));
  await phone.openChapter(1);
  await phone.tap('Practicar: 1');
  await phone.tap(concept.title);

  await phone.sees(concept.rule);
  await phone.sees('Llevas 1 de 2');
  await phone.sees(`Te falta «${firstTopic.title}»`);
  await phone.sees(`${firstTopic.concepts.length - 1} conceptos sin responder`);
  await expect(phone.text(/orrecta · /)).toHaveText([/^Correcta/, /^Incorrecta/]);
});
