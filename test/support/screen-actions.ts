// What a user does on the rendered app. Each action waits until its target is on the screen.
import {
  fireEvent,
  isHiddenFromAccessibility,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';

const user = userEvent.setup();

const PRESSABLE_ROLE = /^(button|tab|radio|checkbox|switch|link)$/;

/** Presses the last control named `name`, which is the topmost one when a sheet is open. */
export async function pressControl(name: string | RegExp) {
  const controls = await screen.findAllByRole(PRESSABLE_ROLE, { name, disabled: false });
  const control = controls.at(-1);
  // `user.press` holds a control in real time, and on a busy machine a tab reads that as a long press.
  if (control.props.accessibilityShowsLargeContentViewer) fireEvent.press(control);
  else await user.press(control);
}

export async function pressControls(...names: (string | RegExp)[]) {
  for (const name of names) await pressControl(name);
}

export async function typeText(label: string, text: string) {
  const input = await screen.findByLabelText(label);
  if (input.props.value) await user.clear(input);
  await user.type(input, text);
}

export async function chooseOption(label: string, option: string | RegExp) {
  await pressControl(label);
  await user.press((await screen.findAllByText(option)).at(-1));
}

/** Goes back as the native header's back button does. */
export function pressBackButton() {
  const nativeScreens = screen.root.findAll(
    (node) => typeof node.type === 'string' && node.props.onHeaderBackButtonClicked,
  );
  fireEvent(nativeScreens.at(-1), 'headerBackButtonClicked');
}

/** Returns the native view of the visible map, which renders its shapes after `mapReady`. */
export async function findMap() {
  const map = await waitFor(() =>
    screen.root.find(
      (node) =>
        typeof node.type === 'string' && node.props.onMapReady && !isHiddenFromAccessibility(node),
    ),
  );
  fireEvent(map, 'mapReady');
  return map;
}

export async function tapMap(...vertices: number[][]) {
  for (const [longitude, latitude] of vertices) {
    fireEvent(await findMap(), 'press', { nativeEvent: { coordinate: { latitude, longitude } } });
  }
}

export async function submitCredentials({ email, password }, submitLabel = 'Sign in') {
  await user.paste(await screen.findByLabelText('E-mail'), email);
  await user.paste(await screen.findByLabelText('Password'), password);
  await pressControl(submitLabel);
}
