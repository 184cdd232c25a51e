import { expect, test } from '@playwright/test';

import { createTestGroup } from '../support/test-group';
import { PreviewPage } from './preview-page';

const KEYBOARD_VIEWPORT = { width: 390, height: 400 };

async function openShipmentForm(page) {
  const { owner } = await createTestGroup();
  const app = new PreviewPage(page);
  await app.openApp();
  await app.signIn(owner.credentials);
  await app.pressControls('Shipments', 'New shipment');
  return app;
}

test('scrolls to an invalid picker on submit', async ({ page }) => {
  const app = await openShipmentForm(page);
  await page.setViewportSize(KEYBOARD_VIEWPORT);
  await app.typeText('Plate', '42 ABC 123');
  await expect(app.getLabel('From')).not.toBeInViewport();

  await app.pressControls('Save');

  await expect(app.getLabel('From')).toBeInViewport({ ratio: 1 });
});

test('keeps the focused input visible when the viewport shrinks', async ({ page }) => {
  const app = await openShipmentForm(page);
  await app.typeText('Plate', '42 ABC 123');

  await page.setViewportSize(KEYBOARD_VIEWPORT);

  await expect(app.getLabel('Plate')).toBeInViewport({ ratio: 1 });
});
