import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView, State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { SlideToConfirm } from './slide-to-confirm';

/** Renders a slider whose thumb can travel 300 points. */
async function renderSlider() {
  const handlers = { onConfirm: jest.fn(), onActivate: jest.fn() };
  render(<SlideToConfirm label="Slide" accessibilityLabel="Deliver" {...handlers} />, {
    wrapper: GestureHandlerRootView,
  });
  await act(async () =>
    fireEvent(screen.getByRole('button'), 'layout', { nativeEvent: { layout: { width: 368 } } }),
  );
  return handlers;
}

it.each([
  ['confirms a slide released near the end', 280, State.END, 1],
  ['ignores a slide released halfway', 150, State.END, 0],
  ['ignores a slide that the system cancels', 280, State.CANCELLED, 0],
])('%s', async (_, translationX, state, expectedCallCount) => {
  const { onConfirm } = await renderSlider();

  await act(async () =>
    fireGestureHandler(getByGestureTestId('slide-to-confirm'), [
      { state: State.BEGAN, translationX: 0 },
      { state: State.ACTIVE, translationX },
      { state, translationX },
    ]),
  );

  expect(onConfirm).toHaveBeenCalledTimes(expectedCallCount);
});

it('calls onActivate for the activate action of a screen reader', async () => {
  const { onActivate } = await renderSlider();

  fireEvent(screen.getByRole('button', { name: 'Deliver' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'activate' },
  });

  expect(onActivate).toHaveBeenCalledTimes(1);
});
