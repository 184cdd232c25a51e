import type { Page } from '@playwright/test';

import { createI18n } from '../../lib/i18n';

const PRESSABLE_ROLES = ['button', 'tab', 'radio', 'checkbox', 'switch', 'link'] as const;

/** What a user does in the browser preview. */
export class PreviewPage {
  constructor(
    readonly page: Page,
    readonly t = createI18n('en').t,
  ) {}

  /** `query` selects the stand-ins of `createPreviewServices`. */
  async openApp(query: Record<string, string> = {}) {
    await this.page.goto(`${process.env.TEST_PREVIEW_URL}&${new URLSearchParams(query)}`);
  }

  getText(text: string | RegExp) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true }).last();
  }

  getLabel(label: string | RegExp) {
    return this.page.getByLabel(label, { exact: true }).filter({ visible: true }).last();
  }

  getControls(name: string | RegExp, { exact = true } = {}) {
    return PRESSABLE_ROLES.map((role) => this.page.getByRole(role, { name, exact })).reduce(
      (union, locator) => union.or(locator),
    );
  }

  /** Presses the last control named `name`, which is the topmost one when a sheet is open. */
  async pressControls(...names: (string | RegExp)[]) {
    for (const name of names) await this.getControls(name).last().click();
  }

  /** Drags the thumb of the slider `name` to the end of its track. */
  async slideControl(name: string) {
    const { x, y, width, height } = (await this.page
      .getByRole('button', { name })
      .last()
      .boundingBox())!;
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

  async signIn({ email, password }) {
    await this.typeText(this.t('auth.email'), email);
    await this.typeText(this.t('auth.password'), password);
    await this.pressControls(this.t('auth.signin.submit'));
  }

  /** Clicks points given in pixels from the map's top left corner. */
  async tapMap(...points: number[][]) {
    const map = this.page.getByTestId('map').filter({ visible: true }).last();
    for (const [x, y] of points) await map.click({ position: { x, y } });
  }
}
