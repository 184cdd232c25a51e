import { expect, it } from 'vitest';

import { createTestOfflineMap } from '../fakes/fake-tile-storage';
import { createCrew, createCrewPhone } from '../support/crew-fixtures';

const TILE = { z: 17, x: 5, y: 9 };

async function createPhoneWithTile() {
  const phone = await createCrewPhone((await createCrew()).operator);
  const { offlineMap, storage } = createTestOfflineMap();
  phone.device.services.offlineMap = offlineMap;
  await offlineMap.downloadTiles([TILE]);
  return { phone, storage };
}

it('deletes the saved tiles on sign-out', async () => {
  const { phone, storage } = await createPhoneWithTile();

  await phone.account.signOut();

  await expect.poll(() => storage.hasTile(TILE)).toBe(false);
});

it('keeps the saved tiles across a restart', async () => {
  const { phone, storage } = await createPhoneWithTile();

  await phone.startProcess();
  await phone.runtime.backgroundTasks.runPeriodicTask();

  expect(storage.hasTile(TILE)).toBe(true);
});
