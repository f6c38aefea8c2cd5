const { expect } = require('@playwright/test');

const PATIENCE = { timeout: 90_000, intervals: [50] };

/** The preview, handled as a user handles the app. */
module.exports = class Phone {
  constructor(page, url) {
    this.page = page;
    this.url = url;
    this.shutter = this.button(/^(Take photo|촬영)$/);
    this.stamp = page.getByLabel(/^(Stamp|스탬프): /);
    this.tiles = this.button(/^(Photo|사진), /);
  }

  button(name) {
    return this.page.getByRole('button', { name, exact: true });
  }

  field(name) {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  text(text) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  async tap(...names) {
    for (const name of names) await this.button(name).click();
  }

  choose(name) {
    return this.page.getByRole('radio', { name, exact: true }).click();
  }

  toggle(name) {
    return this.page.getByRole('switch', { name, exact: true }).click();
  }

  goBack() {
    return this.page
      .getByLabel(/back$|뒤로/i)
      .filter({ visible: true })
      .click();
  }

  /** A fresh install, at the first step of onboarding. */
  async install(conditions = {}) {
    const query = new URLSearchParams({ panel: 'off', conditions: JSON.stringify(conditions) });
    await this.page.goto(`${this.url}/?${query}`);
    await this.button(/^(Allow|허용)$/).waitFor();
  }

  /** A fresh install, with Allow tapped at each step. */
  async start(conditions) {
    await this.install(conditions);
    for (const step of [1, 2, 3]) {
      await this.text(new RegExp(`^${step} (of|/) 3$`)).waitFor();
      await this.tap(/^(Allow|허용)$/);
    }
  }

  /** Force-quits and reopens. */
  async restart() {
    await this.page.goto(`${this.url}/?panel=off`);
    await expect(this.shutter).toBeEnabled(PATIENCE);
  }

  /** Calls one of the preview's controls. */
  preview(name, ...args) {
    return this.page.evaluate(([name, args]) => window.preview[name](...args), [name, args]);
  }

  set(conditions) {
    return this.preview('set', conditions);
  }

  /** Makes a JPEG available to the preview, and resolves to its address. */
  async serve(body) {
    const url = `${this.url}/${crypto.randomUUID()}.jpg`;
    await this.page.route(url, (route) => route.fulfill({ body, contentType: 'image/jpeg' }));
    return url;
  }

  async addSamplePhotos(count, options) {
    await this.preview('addSamplePhotos', count, options);
    await this.restart();
  }

  async chooseTemplate(name) {
    await this.tap(/^(Template|템플릿): /);
    await this.choose(name);
    await this.tap(/^(Done|완료)$/);
  }

  /** Makes a project from the camera. It has the construction board, and becomes the active one. */
  async createProject(name) {
    await this.tap(/^(Projects|Project: .*|프로젝트|프로젝트: .*)$/, /^(New project|새 프로젝트)$/);
    await this.field(/^(Project name|프로젝트 이름)$/).fill(name);
    await this.tap(/^(Save|저장)$/);
  }

  async fillBoard(values) {
    await this.stamp.click();
    for (const [label, value] of Object.entries(values)) await this.field(label).fill(value);
    await this.tap(/^(Done|완료)$/);
  }

  async drag(locator, { x, y }) {
    const box = await locator.boundingBox();
    const from = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
    await this.page.mouse.move(from.x, from.y);
    await this.page.mouse.down();
    await this.page.mouse.move(from.x + x, from.y + y, { steps: 8 });
    await this.page.mouse.up();
  }

  async download({ name, url }) {
    const dataUrl = await this.page.evaluate(async (url) => {
      const reader = new FileReader();
      reader.readAsDataURL(await (await fetch(url)).blob());
      await new Promise((resolve) => reader.addEventListener('load', resolve));
      return reader.result;
    }, url);
    return { name, bytes: Buffer.from(dataUrl.split(',')[1], 'base64') };
  }

  /** Waits until the library holds this many files, and lists them. */
  async libraryOf(count) {
    await expect
      .poll(async () => (await this.preview('libraryFiles')).length, PATIENCE)
      .toBe(count);
    return this.preview('libraryFiles');
  }

  /** Takes a photo, and resolves to the file that it became: `{ name, bytes }`. */
  async shoot() {
    const before = await this.preview('libraryFiles');
    await this.shutter.click();
    const files = await this.libraryOf(before.length + 1);
    await expect(this.page.getByTestId('waiting-count')).toBeHidden(PATIENCE);
    return this.download(files.at(-1));
  }

  /** Waits for the share sheet, and resolves to the files in it. */
  async sharedFiles() {
    await expect.poll(() => this.preview('sharedFiles'), PATIENCE).not.toEqual([]);
    return Promise.all((await this.preview('sharedFiles')).map((file) => this.download(file)));
  }
};
