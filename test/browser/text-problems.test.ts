import { expect, test } from '@playwright/test';

import { findTextProblems } from '../screenshots/text-problems';

const UUID = '25f433a6-b9ff-48b0-8dc5-460c42f84f1e';
const LONG_NAME = 'Küçükkaraosmanoğulları';
const TRUNCATED_STYLE = 'width: 40px; overflow: hidden; white-space: nowrap';

const CASES = [
  { text: UUID, expectedKind: 'raw value' },
  { text: 'in_progress', expectedKind: 'raw value' },
  { text: 'jobs.title', expectedKind: 'raw value' },
  { text: `${UUID}@example.test` },
  { text: 'Save and retry', style: TRUNCATED_STYLE, expectedKind: 'truncated' },
  { text: `${LONG_NAME} · +10.4%`, style: TRUNCATED_STYLE, expectedKind: 'truncated' },
  { text: LONG_NAME, style: TRUNCATED_STYLE },
  { text: 'Sign out', style: 'width: 100px; margin-left: 350px', expectedKind: 'off screen' },
];

for (const { text, style = '', expectedKind } of CASES) {
  test(`findTextProblems reports ${expectedKind ?? 'nothing'} for "${text}"`, async ({ page }) => {
    await page.setContent(`<div dir="auto" style="${style}">${text}</div>`);

    const problems = await page.evaluate(findTextProblems, [LONG_NAME]);

    expect(problems).toEqual(expectedKind ? [`${expectedKind}: ${text}`] : []);
  });
}
