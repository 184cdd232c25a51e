import type { Locator } from '@playwright/test';

import { PreviewPage } from '../browser/preview-page';
import type { ScreenTable } from './screen-tables';

const BACK_BUTTON_NAME = /back$/;

/** Opens the screens of a `ScreenTable` in the preview. */
export abstract class ScreenWalker extends PreviewPage {
  /** Runs once the screen `name` is open. */
  protected abstract visitScreen(name: string): Promise<void>;

  /** Presses the first control whose name contains `text`, preferring an exact match. */
  async pressText(text: string) {
    const partialMatches = this.getControls(text, { exact: false });
    await partialMatches.first().waitFor();
    const exactMatches = this.getControls(text);
    await this.pressLocator(
      ((await exactMatches.count()) > 0 ? exactMatches : partialMatches).first(),
    );
  }

  /** A placeholder in a label matches any text. */
  async pressLabels(...keys: string[]) {
    for (const key of keys) {
      const label = this.t(key as never) as string;
      const pattern = label.replace(/{{\w+}}/g, '.+');
      if (pattern === label) await this.pressText(label);
      else await this.pressLocator(this.getControls(new RegExp(pattern)).last());
    }
  }

  /** Visits the open screen `name`, and then its descendants in `table` except `skippedNames`. */
  async walkScreens(
    table: ScreenTable,
    recordNames: Record<string, string>,
    skippedNames: string[],
    name = Object.keys(table)[0],
  ) {
    await this.visitScreen(name);
    for (const [childName, [parent, ...steps]] of Object.entries(table)) {
      const isSkipped =
        skippedNames.includes(childName) ||
        steps.some((step) => step.startsWith('@') && !recordNames[step.slice(1)]);
      if (parent !== name || isSkipped) continue;
      try {
        for (const step of steps) {
          if (step.startsWith('@')) await this.pressText(recordNames[step.slice(1)]);
          else await this.pressLabels(step);
        }
      } catch (cause) {
        throw new Error(`screen ${childName} is unreachable`, { cause });
      }
      await this.walkScreens(table, recordNames, skippedNames, childName);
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
    await element?.click();
    // Until the screen unmounts, the next call would find the same control.
    await element?.waitForElementState('hidden');
  }

  protected pressLocator(control: Locator) {
    return control.click();
  }
}
