import type { Page } from '@playwright/test';

const PRESSABLE_ROLES = ['tab', 'radio', 'checkbox', 'switch', 'link'] as const;

/** What a user does in the browser preview. */
export class PreviewPage {
  constructor(readonly page: Page) {}

  async openApp() {
    await this.page.goto(process.env.TEST_PREVIEW_URL);
  }

  getText(text: string | RegExp) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true }).last();
  }

  getLabel(label: string | RegExp) {
    return this.page.getByLabel(label, { exact: true }).filter({ visible: true }).last();
  }

  /** Presses the last control named `name`, which is the topmost one when a sheet is open. */
  async pressControls(...names: (string | RegExp)[]) {
    for (const name of names) {
      const getByRole = (role) => this.page.getByRole(role, { name, exact: true });
      await PRESSABLE_ROLES.reduce(
        (locator, role) => locator.or(getByRole(role)),
        getByRole('button'),
      )
        .last()
        .click();
    }
  }

  /** Drags the thumb of the slider `name` to the end of its track. */
  async slideControl(name: string) {
    const { x, y, width, height } = await this.page
      .getByRole('button', { name })
      .last()
      .boundingBox();
    await this.page.mouse.move(x + height / 2, y + height / 2);
    await this.page.mouse.down();
    await this.page.mouse.move(x + width - height / 2, y + height / 2, { steps: 20 });
    await this.page.mouse.up();
  }

  async typeText(label: string, text: string) {
    await this.page.getByRole('textbox', { name: label, exact: true }).fill(text);
  }

  async chooseOption(label: string, option: string) {
    await this.pressControls(label);
    await this.page.getByRole('dialog').getByText(option, { exact: true }).click();
  }

  async signUp({ email, password }) {
    await this.pressControls('New here? Create an account');
    await this.typeText('E-mail', email);
    await this.typeText('Password', password);
    await this.pressControls('Create account');
  }

  async signIn({ email, password }) {
    await this.typeText('E-mail', email);
    await this.typeText('Password', password);
    await this.pressControls('Sign in');
  }

  /** Clicks points given in pixels from the map's top left corner. */
  async tapMap(...points: number[][]) {
    const map = this.page.getByTestId('map').filter({ visible: true }).last();
    for (const [x, y] of points) await map.click({ position: { x, y } });
  }
}
