import { expect } from '@playwright/test';
import { createNamePattern } from './control-name';
import { bundle, course } from './course';

const ICON_GLYPH = /\p{Private_Use}/u;

/** A page object that drives the app through accessible roles and visible text. */
export class Phone {
  constructor(page, url) {
    this.page = page;
    this.url = url;
  }

  /** `name` is a prefix of the accessible name, or a RegExp. */
  getControl(name, role = 'button') {
    return this.page.getByRole(role, { name: createNamePattern(name) });
  }

  /** Excludes the screens below the top one, which stay in the DOM under `aria-hidden`. */
  filterVisible(locator) {
    return locator.and(this.page.locator(':not([aria-hidden="true"] *)'));
  }

  getText(text) {
    return this.filterVisible(this.page.getByText(text));
  }

  tapControl(name, role) {
    return this.getControl(name, role).first().click();
  }

  openTab(name) {
    return this.tapControl(name, 'tab');
  }

  expectText(text) {
    return expect(this.getText(text).first()).toBeVisible();
  }

  /** On a running app this simulates a kill, since the page restarts from its stored data. */
  launchApp() {
    return this.page.goto(this.url);
  }

  fillField(label, value) {
    return this.filterVisible(this.page.getByLabel(label, { exact: true })).fill(value);
  }

  async register({ email, password }) {
    if (this.page.url() === 'about:blank') await this.launchApp();
    await this.tapControl('Crear cuenta gratis');
    await this.fillField('Correo', email);
    await this.fillField('Contraseña', password);
    await this.tapControl('Crear cuenta');
  }

  async signIn({ email, password }) {
    if (this.page.url() === 'about:blank') await this.launchApp();
    await this.tapControl('Ya tengo cuenta');
    await this.fillField('Correo', email);
    await this.fillField('Contraseña', password);
    await this.tapControl('Entrar');
    await this.waitForSync();
  }

  async signOut() {
    await this.tapControl('Ajustes');
    await this.tapControl('Cerrar sesión');
    await this.tapControl('Sí, cerrar sesión');
  }

  setOffline(isOffline) {
    return this.page.context().setOffline(isOffline);
  }

  /** Requires Home to be the visible screen. */
  waitForSync() {
    return this.getText('Avance respaldado').waitFor({ timeout: 180_000 });
  }

  /** Returns the course's record of the question on screen. */
  async getQuestion() {
    const text = await this.filterVisible(this.page.getByTestId('question')).textContent();
    const optionLabels = await this.page.getByRole('radio').allTextContents();
    const isShown = (option) =>
      optionLabels.some((label) => label.replace(ICON_GLYPH, '') === option);
    return course.question(
      bundle.questions.find((q) => q.text === text && q.options.every(isShown)).id,
    );
  }

  /** Returns the answered question. */
  async answerQuestion(isCorrect = true) {
    const question = await this.getQuestion();
    const index = (question.correctIndex + (isCorrect ? 0 : 1)) % question.options.length;
    await this.page.getByRole('radio', { name: question.options[index], exact: true }).click();
    return question;
  }

  async showNextQuestion() {
    await this.getControl(/^Continuar$/).click();
    await expect(this.filterVisible(this.page.getByTestId('feedback'))).toBeHidden();
  }

  /** Answers until the summary and returns the questions. `isCorrect` receives their index. */
  async finishSession(isCorrect = () => true) {
    const questions = [];
    while (!(await this.getText('Sesión completada').isVisible())) {
      questions.push(await this.answerQuestion(isCorrect(questions.length)));
      await this.showNextQuestion();
    }
    return questions;
  }

  async finishReading() {
    while (!(await this.getControl('Practicar este tema').isVisible()))
      await this.tapControl(/^Siguiente$/);
  }

  async openChapter(id) {
    await this.openTab('Teoría');
    await this.tapControl(course.chapter(id).title);
  }
}
