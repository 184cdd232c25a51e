import { expect, type Page, type TestInfo } from '@playwright/test';

import { createI18n } from '../../lib/i18n';
import { PreviewPage } from '../browser/preview-page';
import { TRUNCATABLE_NAMES } from './data-sets';
import { UNREACHABLE_SCREENS, type ScreenTable } from './screen-tables';
import { findTextProblems } from './text-problems';

/** Covers the local queries and the layout passes of a list, which have no completion event. */
const RENDER_DELAY_MS = 500;
const BACK_BUTTON_NAME = /back$/;

/** Drives the preview in the project's language and saves its screens. */
export class ScreenshotPage extends PreviewPage {
  constructor(
    page: Page,
    private readonly project: TestInfo['project'],
  ) {
    super(page, createI18n(project.use.locale).t);
  }

  /** Presses the first control whose name contains `text`, preferring an exact match. */
  async pressText(text: string) {
    const partialMatches = this.getControls(text, { exact: false });
    await partialMatches.first().waitFor();
    const exactMatches = this.getControls(text);
    await ((await exactMatches.count()) > 0 ? exactMatches : partialMatches).first().click();
  }

  /** A placeholder in a label matches any text. */
  async pressLabels(...keys: string[]) {
    for (const key of keys) {
      const label = this.t(key);
      const pattern = label.replace(/{{\w+}}/g, '.+');
      if (pattern === label) await this.pressText(label);
      else await this.pressControls(new RegExp(pattern));
    }
  }

  /** Captures every screen of `table`. An unreachable screen or a text problem fails the test without stopping it. */
  async captureScreens(table: ScreenTable, recordNames = {}, name = Object.keys(table)[0]) {
    await this.saveScreenshots(name);
    for (const [childName, [parent, ...steps]] of Object.entries(table)) {
      const isSkipped =
        UNREACHABLE_SCREENS[this.project.metadata.dataSetName].includes(childName) ||
        steps.some((step) => step.startsWith('@') && !recordNames[step.slice(1)]);
      if (parent !== name || isSkipped) continue;
      try {
        for (const step of steps) {
          if (step.startsWith('@')) await this.pressText(recordNames[step.slice(1)]);
          else await this.pressLabels(step);
        }
      } catch (error) {
        expect.soft(error, `screen ${childName} is unreachable`).toBeUndefined();
        continue;
      }
      await this.captureScreens(table, recordNames, childName);
      await this.closeScreen();
    }
  }

  /** Closes the open sheet or the pushed screen. A tab has neither. */
  async closeScreen() {
    const hasSheet = (await this.page.getByRole('dialog').count()) > 0;
    const control = this.getControls(hasSheet ? this.t('common.close') : BACK_BUTTON_NAME)
      .or(this.getText(this.t('common.close')))
      .last();
    if (!(await control.isVisible())) return;
    const element = await control.elementHandle();
    await element.click();
    // Until the screen unmounts, the next call would find the same control.
    await element.waitForElementState('hidden');
  }

  /** Saves a second image when the screen scrolls. */
  private async saveScreenshots(name: string) {
    await this.saveImage(name);
    if (await this.scrollContent(1)) {
      await this.saveImage(`${name}.end`);
      await this.scrollContent(0);
    }
  }

  private async saveImage(name: string) {
    await this.page.waitForTimeout(RENDER_DELAY_MS);
    await this.getLabel(this.t('common.loading')).waitFor({ state: 'hidden' });
    await this.page.screenshot({ path: `screenshots/${this.project.name}/${name}.png` });
    const problems = await this.page.evaluate(findTextProblems, TRUNCATABLE_NAMES);
    expect.soft(problems, `text problems on screen ${name}`).toEqual([]);
  }

  /** Scrolls to `heightRatio` of the content, and resolves with whether anything overflows. */
  private scrollContent(heightRatio: number) {
    return this.page.evaluate((ratio) => {
      let element = document.elementFromPoint(innerWidth / 2, innerHeight / 2);
      while (element && getComputedStyle(element).overflowY !== 'auto') {
        element = element.parentElement;
      }
      if (!element) return false;
      element.scrollTop = ratio * element.scrollHeight;
      return element.scrollHeight > element.clientHeight;
    }, heightRatio);
  }
}
