import { course, expect, History, test } from '../support/fixtures';

const [firstTopic] = course.topics;
const getFirstQuestions = (concepts) => concepts.map(({ questions }) => questions[0]);

async function startChapterSession(phone, account) {
  await phone.signIn(account);
  await phone.openChapter(1);
  await phone.tapControl('Comenzar sesión');
}

test('acceptance 1: a new account starts with ten questions, all from New concepts', async ({
  phone,
}) => {
  await phone.register({ email: 'primera@pistab.test', password: 'una clave larga' });
  await phone.openChapter(1);
  await phone.tapControl('Comenzar sesión');

  const questions = await phone.finishSession();
  const expectedConceptIds = course.concepts.slice(0, 10).map(({ id }) => id);
  expect(questions.map(({ conceptId }) => conceptId)).toEqual(expectedConceptIds);
  await expect(phone.getControl('Pasó de Nuevo a Practicar', 'img')).toHaveCount(10);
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
  await expect(phone.getControl('Pasó de Practicar a Reforzar', 'img')).toHaveCount(1);

  await phone.tapControl('Salir');
  await phone.tapControl('Reforzar: 1');
  await phone.expectText(concept.title);
  await phone.tapControl('Volver');
  await phone.tapControl('Comenzar sesión');
  expect((await phone.getQuestion()).conceptId).toBe(concept.id);
});

test.describe('in a session', () => {
  test.beforeEach(async ({ phone, stack }) => {
    await startChapterSession(phone, await stack.newAccount());
  });

  test('a wrong answer shows both options, the option note, the explanation and the source', async ({
    phone,
  }) => {
    const { options, optionNotes, correctIndex, explanation } = await phone.answerQuestion(false);
    const chosenIndex = (correctIndex + 1) % options.length;

    await expect(phone.getControl('Tu respuesta, incorrecta', 'radio')).toContainText(
      options[chosenIndex],
    );
    await expect(phone.getControl('Respuesta correcta', 'radio')).toContainText(
      options[correctIndex],
    );
    await expect(phone.page.getByRole('alert')).toContainText(optionNotes[chosenIndex]);
    await expect(phone.page.getByRole('alert')).toContainText(explanation);
    await phone.expectText(/Fuente: libro de CONASET, págs?\. \d/);
  });

  test('feedback does not move the main button', async ({ phone }) => {
    const expectedBounds = await phone.getControl('Continuar').boundingBox();
    await phone.answerQuestion(false);
    await phone.expectText('Incorrecto');
    expect(await phone.getControl('Continuar').boundingBox()).toEqual(expectedBounds);
  });

  test('the review link opens its page, and Back returns to the same question', async ({
    phone,
  }) => {
    const { reviewPage, explanation } = await phone.answerQuestion(false);
    await phone.tapControl(`Repasar pág. ${reviewPage}`, 'link');
    await phone.expectText(course.chapter(1).reading[reviewPage - 1].title);
    await phone.tapControl('Volver');
    await expect(phone.page.getByRole('alert')).toContainText(explanation);
  });

  test('a double tap counts once', async ({ phone }) => {
    await phone.page.getByRole('radio').first().dblclick();
    await phone.getControl('Continuar').dblclick();
    await expect(phone.getControl('Pregunta 2 de 10', 'progressbar')).toBeVisible();
    await expect(phone.getControl('Continuar')).toBeDisabled();
  });

  test('a restart resumes at the same question with the same option order', async ({ phone }) => {
    await phone.answerQuestion();
    await phone.showNextQuestion();
    const expectedOptions = await phone.page.getByRole('radio').allTextContents();

    await phone.launchApp();
    await phone.tapControl(/Continúa tu sesión/);
    await expect(phone.page.getByRole('radio')).toHaveText(expectedOptions);
    expect(await phone.finishSession()).toHaveLength(9);
  });

  test('a failed write shows an error and blocks the next question until a retry succeeds', async ({
    phone,
  }) => {
    await phone.answerQuestion();
    await phone.showNextQuestion();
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
    await phone.answerQuestion(false);
    await phone.tapControl('Continuar');
    await phone.expectText('No pudimos guardar');
    await phone.expectText('2/10');

    await phone.tapControl('Reintentar');
    await phone.expectText('3/10');
    await phone.launchApp();
    await phone.openTab('Teoría');
    await phone.expectText('1 por corregir');
  });
});

test('the summary links to the reading that would complete a mastery', async ({ phone, stack }) => {
  const { concepts } = firstTopic;
  const history = new History(course).session(getFirstQuestions(concepts));
  await startChapterSession(phone, await stack.newAccount({ history: history.records }));
  await phone.finishSession();
  await phone.tapControl(new RegExp(`Al leerlo dominas ${concepts.length} conceptos`));
  await phone.finishReading();
  await phone.expectText(`Ya dominas ${concepts.length} de sus`);
});

test.describe('Mis errores', () => {
  const missedQuestions = firstTopic.concepts.slice(0, 2).map(({ questions }) => questions[2]);

  test.beforeEach(async ({ phone, stack }) => {
    const history = new History(course).session(missedQuestions, () => false);
    await phone.signIn(await stack.newAccount({ history: history.records }));
    await phone.openTab('Teoría');
    await phone.tapControl('Mis errores');
  });

  test("opens a mistake's explanation", async ({ phone }) => {
    await phone.tapControl(missedQuestions[1].text);
    await phone.expectText(missedQuestions[1].explanation);
  });

  test('is empty after its session is answered correctly', async ({ phone }) => {
    await phone.tapControl('Practicar mis errores');
    const questions = await phone.finishSession();
    expect(questions.map(({ id }) => id)).toEqual(missedQuestions.map(({ id }) => id));
    await phone.tapControl('Salir');
    await phone.expectText('Sin errores pendientes');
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
  await phone.tapControl('Practicar: 1');
  await phone.tapControl(concept.title);

  await phone.expectText(concept.rule);
  await phone.expectText('Llevas 1 de 2');
  await phone.expectText(`Te falta «${firstTopic.title}»`);
  await phone.expectText(`${firstTopic.concepts.length - 1} conceptos sin responder`);
  await expect(phone.getText(/orrecta · /)).toHaveText([/^Correcta/, /^Incorrecta/]);
});
