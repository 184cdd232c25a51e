import { act, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { createMachine } from '../support/builders';
import { renderApp } from '../support/render-app';
import { pressControls } from '../support/screen-actions';
import { createTestGroup } from '../support/test-group';
import { suspendRequests } from './suspend-requests';

/** The screen on top of the stack is the last one in the tree. */
function getRefreshControl() {
  return screen.UNSAFE_getAllByType(RefreshControl).at(-1);
}

function pullToRefresh() {
  return act(async () => getRefreshControl().props.onRefresh());
}

/** Opens a screen of the More tab on a phone whose socket is closed, so that no signal starts a sync. */
async function renderWithoutSocket(screenName) {
  const testGroup = await createTestGroup();
  const app = await renderApp({ user: testGroup.owner });
  app.runtime.getActiveSession().realtime.close();
  await pressControls('More', screenName);
  await app.runSync();
  return { ...testGroup, app };
}

describe('pull to refresh', () => {
  it("adds another member's record to a RecordList", async () => {
    const { addMember } = await renderWithoutSocket('Machines');
    await createMachine(await addMember('manager'));
    await screen.findByText('No machines yet – add one');

    await pullToRefresh();

    expect(await screen.findByText('Baler 1')).toBeOnTheScreen();
  });

  it('adds a new member to a RefreshableScreen', async () => {
    const { addMember } = await renderWithoutSocket('Staff');
    await addMember('operator');
    await screen.findByText(/^No crew yet/);

    await pullToRefresh();

    expect(await screen.findByText('Okan Operator')).toBeOnTheScreen();
  });

  it('shows the spinner until the server replies', async () => {
    const { app } = await renderWithoutSocket('Machines');
    const resumeRequests = suspendRequests(app.device);

    await pullToRefresh();
    await waitFor(() => expect(getRefreshControl().props.refreshing).toBe(true));
    resumeRequests();

    await waitFor(() => expect(getRefreshControl().props.refreshing).toBe(false));
  });

  it('reports a missing connection, stops the spinner and keeps the list', async () => {
    const { app, owner } = await renderWithoutSocket('Machines');
    await createMachine(owner);
    await app.runSync();
    await app.setConnected(false);

    await pullToRefresh();

    expect(await screen.findByText('No connection')).toBeOnTheScreen();
    await waitFor(() => expect(getRefreshControl().props.refreshing).toBe(false));
    expect(screen.getByText('Baler 1')).toBeOnTheScreen();
  });
});
