import { screen, userEvent } from '@testing-library/react-native';

import { renderField } from '@/test/support/render-field';
import { pressControl } from '@/test/support/screen-actions';

import { TextField } from './text-field';

it('ignores a press on SubmitButton after the form is saved', async () => {
  const { onSubmit } = renderField(TextField, { defaultValue: 'Baler', isRepeatable: false });
  await pressControl('Submit');

  await userEvent.press(screen.getByRole('button', { name: 'Submit' }));

  expect(onSubmit).toHaveBeenCalledTimes(1);
});
