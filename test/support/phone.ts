import { expect } from '@playwright/test';
import { bundle, course } from './course';

const startingWith = (words) =>
  new RegExp(`^(\\d+ )?${words.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}(?![\\wáéíóúñ])`);

/** Uses the app in a page as a learner would: by what is in sight. */
export class Phone {
  constructor(page, url) {
    this.page = page;
    this.url = url;
  }

  /** A control whose name starts with these words, or matches this pattern. */
  control(name, role = 'button') {
    return this.page.getByRole(role, {
      name: typeof name === 'string' ? startingWith(name) : name,
    });
  }

  /** Screens beneath the top one stay in the page, hidden from screen readers. */
  inSight(locator) {
    return locator.and(this.page.locator(':not([aria-hidden="true"] *)'));
  }

  text(words) {
    return this.inSight(this.page.getByText(words));
  }

  tap(name, role) {
    return this.control(name, role).first().click();
  }

  tab(name) {
    return this.tap(name, 'tab');
  }

  sees(words) {
    return expect(this.text(words).first()).toBeVisible();
  }

  /** Also stands for a kill: the page starts again from what it stored. */
  open() {
    return this.page.goto(this.url);
  }

  type(label, value) {
    return this.inSight(this.page.getByLabel(label, { exact: true })).fill(value);
  }

  async register({ email, password }) {
    if (this.page.url() === 'about:blank') await this.open();
    await this.tap('Crear cuenta gratis');
    await this.type('Correo', email);
    await this.type('Contraseña', password);
    await this.tap('Crear cuenta');
  }

  async signIn({ email, password }) {
    if (this.page.url() === 'about:blank') await this.open();
    await this.tap('Ya tengo cuenta');
    await this.type('Correo', email);
    await this.type('Contraseña', password);
    await this.tap('Entrar');
    await this.synced();
  }

  async signOut() {
    await this.tap('Ajustes');
    await this.tap('Cerrar sesión');
    await this.tap('Sí, cerrar sesión');
  }

  setOffline(isOffline) {
    return this.page.context().setOffline(isOffline);
  }

  /** Waits on Home. */
  synced() {
    return this.text('Avance respaldado').waitFor({ timeout: 180_000 });
  }

  /** The bank's question that is on screen. */
  async question() {
    const text = await this.inSight(this.page.getByTestId('question')).textContent();
    const shown = await this.page.getByRole('radio').allTextContents();
    const isShown = (option) => shown.some((label) => label.slice(1) === option);
    return course.question(
      bundle.questions.find((q) => q.text === text && q.options.every(isShown)).id,
    );
  }

  /** Picks the right option, or a wrong one, and returns the question. */
  async answer(right = true) {
    const question = await this.question();
    const index = (question.correctIndex + (right ? 0 : 1)) % question.options.length;
    await this.page.getByRole('radio', { name: question.options[index], exact: true }).click();
    return question;
  }

  async next() {
    await this.control(/^Continuar$/).click();
    await expect(this.inSight(this.page.getByTestId('feedback'))).toBeHidden();
  }

  /** Answers up to the summary, and returns the questions that were asked. */
  async finishSession(isRight = () => true) {
    const asked = [];
    while (!(await this.text('Sesión completada').isVisible())) {
      asked.push(await this.answer(isRight(asked.length)));
      await this.next();
    }
    return asked;
  }

  async finishReading() {
    while (!(await this.control('Practicar este tema').isVisible())) await this.tap(/^Siguiente$/);
  }

  async openChapter(id) {
    await this.tab('Teoría');
    await this.tap(course.chapter(id).title);
  }
}
