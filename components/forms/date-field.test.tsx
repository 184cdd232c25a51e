import { screen } from '@testing-library/react-native';

import { renderField } from '@/test/support/render-field';
import { pressControl, pressControls } from '@/test/support/screen-actions';

import { DateField } from './date-field';

const defaultValue = '2026-08-05';

it('submits the pressed day', async () => {
  const { submitValue } = renderField(DateField, { defaultValue });

  await pressControls('Field', /20 August 2026/);

  expect(await submitValue()).toBe('2026-08-20');
  expect(screen.getByText('20 Aug 2026')).toBeOnTheScreen();
});

it.each([
  ['Next month', '2026-01-31', /15 February 2026/, '2026-02-15'],
  ['Previous month', '2026-01-31', /15 December 2025/, '2025-12-15'],
])('submits a day after a press on %s', async (arrow, defaultValue, day, expectedDate) => {
  const { submitValue } = renderField(DateField, { defaultValue });

  await pressControls('Field', arrow, day);

  expect(await submitValue()).toBe(expectedDate);
});

it('resolves Today in the time zone of the group', async () => {
  const clock = { getCurrentTime: () => new Date('2026-07-05T21:30:00Z') };
  const { submitValue } = renderField(DateField, { serviceOverrides: { clock } });

  await pressControls('Field', 'Today');

  expect(await submitValue()).toBe('2026-07-06');
});

it('clears an optional date', async () => {
  const { submitValue } = renderField(DateField, { defaultValue });

  await pressControls('Field', 'Clear');

  expect(await submitValue()).toBeNull();
});

it('has no Clear button when isRequired is set', async () => {
  renderField(DateField, { defaultValue, isRequired: true });

  await pressControl('Field');

  expect(screen.getByText('Today')).toBeOnTheScreen();
  expect(screen.queryByText('Clear')).toBeNull();
});

it('names days and months in Turkish', async () => {
  renderField(DateField, { defaultValue, language: 'tr' });

  await pressControl('Field');

  expect(screen.getByLabelText('20 Ağustos 2026 Perşembe')).toBeOnTheScreen();
});
