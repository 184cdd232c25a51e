import { expect, test } from '@playwright/test';

import { createParcel } from '../support/builders';
import { createTestGroup } from '../support/test-group';
import { PreviewPage } from './preview-page';

test('takes a parcel from drawing to payment, partly offline, with the same figures for a second member', async ({
  page,
  context,
  browser,
}) => {
  const { owner, addMember } = await createTestGroup();
  const manager = await addMember('manager');
  // An existing parcel sets the map to the scale of a field.
  await createParcel(owner, { name: 'Neighbour' });
  const app = new PreviewPage(page);
  await app.openApp();
  await app.signIn(owner.credentials);

  await test.step('adds a product and its season', async () => {
    await app.pressControls('Choose your products', 'Round bale');
    await expect(app.getText('Active')).toBeVisible();
    await app.pressControls(/back$/);
  });

  const areaText = await test.step('draws a parcel for a new farmer', async () => {
    await app.pressControls('Add parcel');
    await app.tapMap([60, 30], [260, 30], [260, 90], [60, 90]);
    await app.pressControls('Next');
    await app.typeText('Parcel name', 'Dere tarla');
    await app.chooseOption('Farmer', 'Add farmer');
    await app.typeText('Name', 'Şahin Öztürk');
    await app.pressControls('Save');
    await expect(app.getText('Şahin Öztürk')).toBeVisible();
    await app.pressControls('Save');
    await expect(page.getByRole('heading', { name: 'Dere tarla' })).toBeVisible();
    return app.getText(/m²/).textContent();
  });

  await test.step('makes an agreement', async () => {
    await app.pressControls('Add agreement');
    await app.typeText('Contracted area', '2000');
    await app.typeText('Price per m²', '0.375');
    await app.pressControls('Save');
    await expect(app.getText('₺750.00')).toBeVisible();
  });

  await test.step('starts, logs and finishes the job offline', async () => {
    await context.setOffline(true);
    await expect(app.getText('Offline – positions paused')).toBeVisible();
    await app.pressControls('Create job', 'Save', 'Start job', '+50', '+50', 'Log 100 bales');
    await app.pressControls('Finish job', 'Yes, finish');
    await expect(app.getLabel('Produced 100 bales')).toBeVisible();
  });

  await test.step('delivers to a new customer offline', async () => {
    await app.pressControls('New shipment');
    await app.chooseOption('To', 'Add customer');
    await app.typeText('Name', 'Ova Süt');
    await app.pressControls('Save');
    await app.typeText('Quantity', '100');
    await app.typeText('Price per bale', '20');
    await app.typeText('Plate', '42 ABC 123');
    await app.pressControls('Save', 'Start trip');
    await app.slideControl('Mark delivered');
    await expect(app.getText('History')).toBeVisible();
    await app.pressControls(/Ova Süt/);
    await expect(app.getLabel('Owes you ₺2,000.00')).toBeVisible();
    expect(await owner.listRecords('jobs')).toEqual([]);
  });

  await test.step('records a payment after reconnecting', async () => {
    await context.setOffline(false);
    await app.pressControls('Add payment');
    await app.typeText('Amount', '500');
    await app.pressControls('Save');
    await expect(app.getLabel('Owes you ₺1,500.00')).toBeVisible();
  });

  await test.step('shows the manager the same figures', async () => {
    const managerApp = new PreviewPage(await browser.newPage());
    await managerApp.openApp();
    await managerApp.signIn(manager.credentials);
    await managerApp.pressControls('Accounts', /^Customers/, /Ova Süt/);
    await expect(managerApp.getLabel('Owes you ₺1,500.00')).toBeVisible();
    await managerApp.openApp();
    await managerApp.pressControls('Accounts', /^Farmers/, /Şahin Öztürk/);
    await expect(managerApp.getLabel('Owes you ₺750.00')).toBeVisible();
    await managerApp.pressControls(/^Dere tarla/);
    await expect(managerApp.getText(areaText)).toBeVisible();
    await expect(managerApp.getText('100 bales')).toBeVisible();
  });
});
