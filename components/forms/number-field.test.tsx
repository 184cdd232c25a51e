import { screen } from '@testing-library/react-native';
import { z } from 'zod';

import { renderField } from '@/test/support/render-field';
import { pressControls, typeText } from '@/test/support/screen-actions';

import { NumberField } from './number-field';

function renderTurkishField(props) {
  return renderField(NumberField, { language: 'tr', schema: z.number().or(z.string()), ...props });
}

it.each([
  ['0,5', 'areaRate', '0.5'],
  ['0,576', 'areaRate', '0.576'],
  ['9.000', 'quantity', 9000],
  ['12,5', 'quantity', 12.5],
  ['12.5', 'quantity', 12.5],
  ['1.234,50', 'money', '1234.5'],
])('parses the Turkish text %s of kind %s as %p', async (text, kind, expectedValue) => {
  const { submitValue } = renderTurkishField({ kind });

  await typeText('Field', text);

  expect(await submitValue()).toBe(expectedValue);
  expect(screen.getByLabelText('Field')).toHaveDisplayValue(text);
});

it.each([
  ['1.500', 'areaRate', /iki türlü okunabilir/],
  ['12,555', 'quantity', /daha az basamak/],
  ['1,2,3', 'money', /gibi bir sayı girin/],
])('rejects the Turkish text %s of kind %s', async (text, kind, expectedError) => {
  const { submitValue } = renderTurkishField({ kind });

  await typeText('Field', text);

  expect(await submitValue()).toBeUndefined();
  expect(screen.getByText(expectedError)).toBeOnTheScreen();
});

it('shows how it interprets the decimal mark of the other language', async () => {
  renderField(NumberField, { kind: 'quantity' });

  await typeText('Field', '12,5');

  expect(screen.getByText('Read as 12.5')).toBeOnTheScreen();
});

it('displays a default value with the decimal mark of the language', () => {
  renderTurkishField({ kind: 'areaRate', defaultValue: '1.125' });

  expect(screen.getByLabelText('Field')).toHaveDisplayValue('1,125');
});

it('submits null when a default value is erased', async () => {
  const { submitValue } = renderField(NumberField, { kind: 'money', defaultValue: '20' });

  await typeText('Field', '');

  expect(await submitValue()).toBeNull();
});

it('does not step below 0', async () => {
  const { submitValue } = renderField(NumberField, {
    kind: 'quantity',
    hasStepper: true,
    defaultValue: 1,
  });

  await pressControls('One fewer', 'One fewer');

  expect(await submitValue()).toBe(0);
});
