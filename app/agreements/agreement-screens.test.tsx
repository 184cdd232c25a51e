import { screen } from '@testing-library/react-native';

import { createAgreement, createFarmer, createParcel, createSeason } from '@/test/support/builders';
import { renderApp } from '@/test/support/render-app';
import { pressControl, pressControls, typeText } from '@/test/support/screen-actions';
import { createTestGroup } from '@/test/support/test-group';

let owner;
let addMember;
beforeEach(async () => {
  ({ owner, addMember } = await createTestGroup());
});

async function openFarmer() {
  const app = await renderApp({ user: owner });
  await pressControls('Accounts', 'Farmers', 'Ali Farmer');
  return app;
}

async function openNewAgreement() {
  await createSeason(owner);
  await createParcel(owner);
  const app = await openFarmer();
  await pressControls('Add agreement', 'Parcels', 'North field', 'Done');
  return app;
}

async function openAgreement() {
  const app = await openFarmer();
  await pressControl('Round bale · Summer');
  return app;
}

it('suggests adding an agreement or a parcel only to a member who may add it', async () => {
  await createFarmer(owner);
  const accountant = await addMember('operator', { permissions: ['view_finance'] });
  await renderApp({ user: accountant });

  await pressControls('Accounts', 'Farmers', 'Ali Farmer');

  expect(await screen.findByText('No agreements')).toBeOnTheScreen();
  expect(screen.getByText('No parcels')).toBeOnTheScreen();
});

describe('new agreement', () => {
  it('reads 0,5 per m² for 9.000 m² as 4,500.00 in Turkish', async () => {
    await createSeason(owner);
    await createParcel(owner);
    const app = await renderApp({ user: owner, language: 'tr' });
    await pressControls('Hesaplar', 'Çiftçiler', 'Ali Farmer', 'North field', 'Anlaşma ekle');

    await typeText('Anlaşılan alan', '9.000');
    await typeText('m² fiyatı', '0,5');
    expect(await screen.findByText('₺4.500,00')).toBeOnTheScreen();
    await pressControl('Kaydet');
    await screen.findByRole('heading', { name: 'North field' });
    await app.runSync();

    expect(await owner.listRecords('agreements')).toMatchObject([{ amount: '4500.00' }]);
  });

  it('previews and charges 69,120.00 for 120,000 m² at 0.576', async () => {
    await openNewAgreement();

    await typeText('Contracted area', '120,000');
    await typeText('Price per m²', '0.576');
    expect(await screen.findByText('Owes you ₺69,120.00')).toBeOnTheScreen();
    await pressControl('Save');

    expect(await screen.findByLabelText('Owes you ₺69,120.00')).toBeOnTheScreen();
  });

  it('stores 375 per decare as 0.375 per m²', async () => {
    const app = await openNewAgreement();

    await pressControl('Decares');
    await typeText('Contracted area', '9.343');
    await typeText('Price per decare', '375');
    await pressControl('Save');
    await screen.findByLabelText('Owes you ₺3,503.63');
    await app.runSync();

    expect(await owner.listRecords('agreements')).toMatchObject([
      { contractedM2: 9343, pricePerM2: '0.375', amount: '3503.63' },
    ]);
  });

  it('opens in the area unit of the previous agreement', async () => {
    await openNewAgreement();
    await pressControl('Decares');
    await typeText('Contracted area', '9');
    await typeText('Price per decare', '375');

    await pressControls('Save', 'Add agreement');

    expect(await screen.findByLabelText('Price per decare')).toBeOnTheScreen();
  });

  it('shows the area of the selected parcels before an area is typed', async () => {
    await openNewAgreement();

    expect(await screen.findByText(/^Marked on the map: 10,000 m²/)).toBeOnTheScreen();
  });

  it('requires the area and the rate', async () => {
    await openNewAgreement();

    await pressControl('Save');

    expect(await screen.findAllByText('This is needed.')).toHaveLength(2);
  });

  it('shows an error for a rate per hectare that cannot be stored exactly', async () => {
    await openNewAgreement();

    await pressControl('Hectares');
    await typeText('Contracted area', '1');
    await typeText('Price per hectare', '3750.125');
    await pressControl('Save');

    expect(await screen.findByText('Use fewer decimal places.')).toBeOnTheScreen();
  });
});

describe('existing agreement of 9,000 m² at 0.5', () => {
  let agreement;
  beforeEach(async () => {
    agreement = await createAgreement(owner);
  });

  it('converts the area when the unit changes', async () => {
    await openAgreement();

    await pressControls('Edit', 'Decares');

    expect(screen.getByLabelText('Contracted area')).toHaveDisplayValue('9');
  });

  it('opens each of its parcels', async () => {
    await openAgreement();
    await screen.findByText('Cancel agreement');

    await pressControl('North field');

    expect(await screen.findByRole('heading', { name: 'North field' })).toBeOnTheScreen();
  });

  it('posts an edit as a correction with its reason', async () => {
    await openAgreement();

    await pressControls('Edit', 'Decares');
    await typeText('Price per decare', '400');
    await typeText('Reason', 'Discount');
    await pressControls('Save', 'Ali Farmer');

    expect(await screen.findByLabelText('Owes you ₺3,600.00')).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'Correction' })).toHaveTextContent(
      /-₺900\.00.*Discount/,
    );
  });

  it('requires a reason when an edit changes the balance', async () => {
    await openAgreement();

    await pressControls('Edit', 'We pay the farmer', 'Save');

    expect(await screen.findByText('This is needed.')).toBeOnTheScreen();
  });

  it('settles offline on a marked area of 10,000 m² and posts 500', async () => {
    const app = await openAgreement();
    await app.setConnected(false);

    await pressControl('Settle on marked area');
    expect(await screen.findByText('Owes you ₺5,000.00')).toBeOnTheScreen();
    await pressControls('Yes, settle', 'Ali Farmer');

    expect(await screen.findByText('0.0%')).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'Correction' })).toHaveTextContent(
      /\+₺500\.00/,
    );
  });

  it('explains why it cannot be settled when it shares a parcel', async () => {
    const { farmerId, seasonId, parcelIds } = agreement;
    await createAgreement(owner, { farmerId, seasonId, parcelIds });

    await openAgreement();

    expect(await screen.findByText(/would be charged twice/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Settle on marked area' })).toBeNull();
  });

  it('posts a reversal when it is cancelled', async () => {
    await openAgreement();

    await pressControl('Cancel agreement');
    await typeText('Reason', 'Hail');
    await pressControls('Yes, cancel agreement', 'Ali Farmer');

    expect(await screen.findByLabelText('Nothing owed')).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'Reversal' })).toHaveTextContent(
      /-₺4,500\.00.*Hail/,
    );
  });

  it('shows its parcel count in Parcel Detail when it covers several parcels', async () => {
    const { id, farmerId, parcelIds } = agreement;
    const parcel = await createParcel(owner, { farmerId, name: 'South field' });
    await owner.submitMutation('updateAgreement', { id, parcelIds: [...parcelIds, parcel.id] });
    await renderApp({ user: owner });

    await pressControls('More', 'Parcels', 'South field');

    expect(await screen.findByText('Covers 2 parcels')).toBeOnTheScreen();
  });

  it('shows two parcels above the ledger and the others on request', async () => {
    for (const name of ['South field', 'West field']) {
      await createParcel(owner, { farmerId: agreement.farmerId, name });
    }
    await openFarmer();
    await screen.findByText('South field');
    expect(screen.queryByText('West field')).toBeNull();

    await pressControl('Show all 3 parcels');

    expect(await screen.findByText('West field')).toBeOnTheScreen();
  });
});
