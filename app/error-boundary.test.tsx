import { screen } from '@testing-library/react-native';

import { renderApp } from '@/test/support/render-app';
import { pressControl, pressControls, typeText } from '@/test/support/screen-actions';
import { createTestGroup } from '@/test/support/test-group';

async function renderWithMap(MapComponent) {
  const { owner } = await createTestGroup();
  const crashReporter = { setMemberId: jest.fn(), recordError: jest.fn() };
  const app = await renderApp({ user: owner, serviceOverrides: { crashReporter, MapComponent } });
  return { ...app, owner, crashReporter };
}

describe('a MapComponent that throws', () => {
  let MapComponent;
  beforeEach(() => {
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    MapComponent = jest.fn(() => {
      throw new RangeError('invalid ring at 32.813, 37.601');
    });
  });
  afterEach(() => console.error.mockRestore());

  it('is reported without its message', async () => {
    const { crashReporter } = await renderWithMap(MapComponent);

    expect(crashReporter.recordError).toHaveBeenCalledWith(new Error('RangeError'));
  });

  it('leaves Panic on the Map tab', async () => {
    await renderWithMap(MapComponent);

    expect(await screen.findByRole('button', { name: /^Panic/ })).toBeOnTheScreen();
  });

  it('offers a way back to the first screen from a form', async () => {
    await renderWithMap(MapComponent);
    await pressControls('More', 'Warehouses', 'Add warehouse');

    await pressControl('Back to the start');

    expect(await screen.findByText('No parcels yet – add one')).toBeOnTheScreen();
  });
});

it('identifies reports by the member id', async () => {
  const { owner, crashReporter } = await renderWithMap(null);

  expect(crashReporter.setMemberId).toHaveBeenLastCalledWith(owner.member.id);
});

it('reports a failed save as a non-fatal error', async () => {
  const { runtime, crashReporter } = await renderWithMap(null);
  await pressControls('More', 'Machines', 'Add machine');
  await typeText('Name', 'Baler');
  jest
    .spyOn(runtime.getActiveSession().mutationQueue, 'submitMutations')
    .mockRejectedValue(new TypeError('params: Baler'));

  await pressControl('Save');

  expect(await screen.findByText(/That did not work/)).toBeOnTheScreen();
  expect(crashReporter.recordError).toHaveBeenCalledWith(new Error('TypeError'));
});
