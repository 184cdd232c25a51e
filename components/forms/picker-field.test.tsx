import { act, fireEvent, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { renderField } from '@/test/support/render-field';
import { chooseOption, pressControl, pressControls, typeText } from '@/test/support/screen-actions';

import { PickerField } from './picker-field';

const LONG_OPTIONS = ['Ali', 'Şahin Işık', 'Can', 'Deniz', 'Ece', 'Fatma', 'Gül', 'Hakan'].map(
  (label, index) => ({ id: `id-${index}`, label }),
);
const SHORT_OPTIONS = LONG_OPTIONS.slice(0, 3);

describe('a short list', () => {
  it('reports a selection once, although the modal also fires onDismiss', async () => {
    const onSelectionChange = jest.fn();
    const { submitValue } = renderField(PickerField, { options: SHORT_OPTIONS, onSelectionChange });
    await pressControl('Field');
    const { onDismiss } = screen.UNSAFE_getByType(Modal).props;

    fireEvent.press(screen.getByText('Can'));
    await act(async () => onDismiss());

    expect(onSelectionChange.mock.calls).toEqual([[['id-2']]]);
    expect(await submitValue()).toBe('id-2');
  });

  it.each([
    ['Close', 'id-0'],
    ['Clear', null],
  ])('submits after %s the value %p', async (action, expectedValue) => {
    const { submitValue } = renderField(PickerField, {
      options: SHORT_OPTIONS,
      defaultValue: 'id-0',
    });

    await chooseOption('Field', action);

    expect(await submitValue()).toBe(expectedValue);
  });
});

describe('a searchable list', () => {
  it('matches Turkish letters with ASCII search text', async () => {
    const { submitValue } = renderField(PickerField, { options: LONG_OPTIONS });
    await pressControl('Field');

    await typeText('Search', 'isik sah');
    expect(screen.getAllByRole('radio')).toHaveLength(1);
    await pressControl('Şahin Işık');

    expect(await submitValue()).toBe('id-1');
  });

  it('reports a search without matches', async () => {
    renderField(PickerField, { options: LONG_OPTIONS });
    await pressControl('Field');

    await typeText('Search', 'xyz');

    expect(screen.getByText('Nothing found')).toBeOnTheScreen();
  });

  it('toggles options when isMultiple is set', async () => {
    const { submitValue } = renderField(PickerField, {
      options: SHORT_OPTIONS,
      isMultiple: true,
      defaultValue: ['id-0', 'id-1'],
    });

    await pressControls('Field', 'Ali', 'Can', 'Done');

    expect(await submitValue()).toEqual(['id-1', 'id-2']);
  });
});
