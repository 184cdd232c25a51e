import { screen, waitFor } from '@testing-library/react-native';

import { createShipment, startAndDeliverShipment } from '../support/builders';
import { readDatabaseFiles } from '../support/device-files';
import { renderApp } from '../support/render-app';
import { pressBackButton, pressControls, typeText } from '../support/screen-actions';
import { createTestGroup } from '../support/test-group';

const UNIT_PRICE = '987.65';
const TOTAL = '98765.00';

/** Opens a delivered shipment of 100 at 987.65 on its driver's phone. */
async function renderShipment(permissions?) {
  const { owner, addMember } = await createTestGroup();
  const operator = await addMember('operator', { permissions });
  const { id } = await createShipment(owner, {
    driverId: operator.member.id,
    unitPrice: UNIT_PRICE,
  });
  await startAndDeliverShipment(owner, id);
  const app = await renderApp({ user: operator });
  await pressControls('My Loads', /42 ABC 123/);
  await screen.findByText('Driver');

  return {
    sharedPdfs: app.device.files.sharedPdfs,
    listStoredPrices: () =>
      [UNIT_PRICE, TOTAL].filter((price) => readDatabaseFiles(app.device).includes(price)),
    async revokePermissions() {
      await owner.requestBody('PATCH', `${owner.groupPath}/members/${operator.member.id}`, {
        permissions: [],
      });
      await app.runSync();
    },
  };
}

describe('check 11: restricted operator', () => {
  it('shows and stores no price, and hides Accounts, without view_finance', async () => {
    const { listStoredPrices } = await renderShipment();

    const options = { includeHiddenElements: true };
    expect(screen.getByText('Valley Dairy')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Valley Dairy/ })).toBeNull();
    expect(screen.queryAllByText(/₺|987|Accounts|Customers|Reports/, options)).toHaveLength(0);
    expect(listStoredPrices()).toEqual([]);
  });

  it('removes prices from the open shipment and the database when view_finance is revoked', async () => {
    const { listStoredPrices, revokePermissions } = await renderShipment(['view_finance']);
    expect(screen.getByText('₺987.65')).toBeOnTheScreen();
    expect(listStoredPrices()).toEqual([UNIT_PRICE, TOTAL]);

    await revokePermissions();

    await waitFor(() => expect(screen.queryAllByText(/₺/).length).toBe(0));
    expect(listStoredPrices()).toEqual([]);
  });

  it('shares a delivery slip without prices', async () => {
    const { sharedPdfs } = await renderShipment();

    await pressControls('Delivery slip');

    await waitFor(() => expect(sharedPdfs).toHaveLength(1));
    expect(sharedPdfs[0].html).toMatch(/not a legal waybill.*Okan Operator.*100 bales/s);
    expect(sharedPdfs[0].html).not.toMatch(/₺|987\.65/);
  });

  it.each([
    ['report', ['Reports', 'Shipments by customer']],
    ['statement', ['Customers', 'Valley Dairy', 'Statement']],
  ])('closes an open %s when view_finance is revoked', async (_, controlNames) => {
    const { revokePermissions } = await renderShipment(['view_finance']);
    pressBackButton();
    await pressControls('Accounts', ...controlNames);
    await screen.findByText('Share PDF');

    await revokePermissions();

    const options = { includeHiddenElements: true };
    await waitFor(() =>
      expect(screen.queryAllByText(/₺|Share PDF|Reports/, options).length).toBe(0),
    );
  });

  it('closes a payment form with unsaved input when manage_finance is revoked', async () => {
    const { revokePermissions } = await renderShipment(['view_finance', 'manage_finance']);
    await pressControls(/Valley Dairy/, 'Add payment');
    await typeText('Amount', '5');

    await revokePermissions();

    expect(await screen.findByText('Driver')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Amount')).toBeNull();
  });
});
