import { expect, type Page, type TestInfo } from '@playwright/test';

import { createI18n } from '../../lib/i18n';
import { TRUNCATABLE_NAMES } from './data-sets';
import { UNREACHABLE_SCREENS, type ScreenTable } from './screen-tables';
import { ScreenWalker } from './screen-walker';
import { findTextProblems } from './text-problems';

/** Covers the local queries and the layout passes of a list, which have no completion event. */
const RENDER_DELAY_MS = 500;

/** Drives the preview in the project's language and saves its screens. */
export class ScreenshotPage extends ScreenWalker {
  constructor(
    page: Page,
    private readonly project: TestInfo['project'],
  ) {
    super(page, createI18n(project.use.locale).t);
  }

  /** Captures every screen of `table`. A text problem fails the test without stopping it. */
  captureScreens(table: ScreenTable, recordNames = {}) {
    const skippedNames = UNREACHABLE_SCREENS[this.project.metadata.dataSetName];
    return this.walkScreens(table, recordNames, skippedNames);
  }

  /** Saves a second image when the screen scrolls. */
  protected async visitScreen(name: string) {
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
