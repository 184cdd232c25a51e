// Steps that the tests of the stock and shipment screens share.
import { screen } from '@testing-library/react-native';

import { pressControls } from './screen-actions';

export function openStack(name = 'North stack') {
  return pressControls('More', 'Warehouses', 'Main yard', name);
}

/** Opens the oldest shipment that has `plate`. */
export async function openShipment(plate = '42 ABC 123', tab = 'Shipments') {
  await pressControls(tab, plate);
  await screen.findByText('Plate');
}

export async function expectTexts(...texts: (string | RegExp)[]) {
  for (const text of texts) expect(await screen.findByText(text)).toBeOnTheScreen();
}
