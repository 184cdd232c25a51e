import { screen, waitFor } from '@testing-library/react-native';

import { LIGHT_PALETTE } from '@/constants/palettes';
import { fetchAccount } from '@/services/api/account-api';

import {
  buildRectangle,
  createFarmer,
  createParcel,
  createSeason,
  createShipment,
  createStartedJob,
  startAndDeliverShipment,
} from '../support/builders';
import { renderApp } from '../support/render-app';
import {
  chooseOption,
  pressControl,
  pressControls,
  tapMap,
  typeText,
} from '../support/screen-actions';
import { buildCredentials, createTestGroup } from '../support/test-group';
import { createTestPhone } from '../support/test-phone';

it('check 1: makes a new user the owner of a group with an invite code and an empty map', async () => {
  const { email, password } = buildCredentials();
  const { runtime } = await renderApp();

  await pressControl('New here? Create an account');
  await typeText('E-mail', email);
  await typeText('Password', password);
  await pressControl('Create account');
  await typeText('Your name', 'Hasan');
  await typeText('Business name', 'Ova Balya');
  await pressControl('Create group');

  expect(await screen.findByText('No parcels yet – add one')).toBeOnTheScreen();
  expect(await fetchAccount(runtime.account.api)).toMatchObject({
    member: { role: 'owner' },
    group: { name: 'Ova Balya', inviteCode: expect.stringMatching(/^[A-Z2-9]{6}$/) },
  });
});

it('check 2: shows 10,000 m² for a drawn square of 100 m', async () => {
  const { owner } = await createTestGroup();
  await createFarmer(owner);
  const app = await renderApp({ user: owner });

  await pressControl('Add parcel');
  await tapMap(...buildRectangle().coordinates[0].slice(0, 4));
  await pressControl('Next');
  await chooseOption('Farmer', 'Ali Farmer');
  await typeText('Parcel name', 'Square');
  await pressControl('Save');

  expect(await screen.findByRole('heading', { name: 'Square' })).toBeOnTheScreen();
  expect(screen.getByText('10,000 m² (10 da)')).toBeOnTheScreen();
  await app.runSync();
  expect(await owner.listRecords('parcels')).toMatchObject([{ areaM2: 10_000 }]);
});

it('check 3: charges 4,500 for 9,000 m² at 0.5 and shows +11.1% in amber', async () => {
  const { owner } = await createTestGroup();
  await createSeason(owner);
  await createParcel(owner);
  await renderApp({ user: owner });

  await pressControls('Accounts', 'Farmers', 'Ali Farmer', 'Add agreement');
  await pressControls('Parcels', 'North field', 'Done');
  await typeText('Contracted area', '9000');
  await typeText('Price per m²', '0.5');
  await pressControl('Save');

  expect(await screen.findByLabelText('Owes you ₺4,500.00')).toBeOnTheScreen();
  expect(await screen.findByText('+11.1%')).toHaveStyle({
    color: LIGHT_PALETTE.tones.warning.text,
  });
});

it('check 6: raises the customer balance by 2,000 when 100 bales at 20 are delivered', async () => {
  const { owner } = await createTestGroup();
  await createShipment(owner, { qty: 100, unitPrice: '20' });
  await renderApp({ user: owner });

  await pressControls('Shipments', 'Start trip', 'Mark delivered', 'Yes, delivered');
  await pressControls('Accounts', 'Customers', 'Valley Dairy');

  expect(await screen.findByLabelText('Owes you ₺2,000.00')).toBeOnTheScreen();
});

it('check 8: lowers a balance of 2,000 to 1,500 and lists the payment of 500', async () => {
  const { owner } = await createTestGroup();
  await startAndDeliverShipment(owner, (await createShipment(owner)).id);
  await renderApp({ user: owner });

  await pressControls('Accounts', 'Customers', 'Valley Dairy', 'Add payment');
  await typeText('Amount', '500');
  await pressControl('Save');

  expect(await screen.findByLabelText('Owes you ₺1,500.00')).toBeOnTheScreen();
  expect(await screen.findByText('-₺500.00')).toBeOnTheScreen();
});

it('check 12: keeps 40 bales logged offline and sends them to another phone on reconnect', async () => {
  const { owner, addMember } = await createTestGroup();
  const operator = await addMember('operator');
  const job = await createStartedJob(owner, { operatorIds: [operator.member.id] });
  const ownerPhone = await createTestPhone(owner);
  ownerPhone.session.startAutoSync();
  const app = await renderApp({ user: operator });
  await app.setConnected(false);

  await pressControls('My Jobs', 'North field');
  await typeText('Bales to add', '40');
  await pressControl('Log 40 bales');

  expect(await screen.findByLabelText('Produced 40 bales')).toBeOnTheScreen();
  expect(await owner.getRecord('jobs', job.id)).toMatchObject({ producedQty: 0 });

  await app.setConnected(true);

  await waitFor(async () =>
    expect(await ownerPhone.getRecord('jobs', job.id)).toMatchObject({ producedQty: 40 }),
  );
});
