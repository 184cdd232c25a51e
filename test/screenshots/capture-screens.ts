import { test as baseTest, expect } from '@playwright/test';
import { readdirSync, readFileSync } from 'node:fs';

import { createMachine, submitWithId } from '../support/builders';
import { createTestGroup, createTestUser } from '../support/test-group';
import { DATA_SET_LOADERS } from './data-sets';
import * as tables from './screen-tables';
import { ScreenshotPage } from './screenshot-page';

const PANIC_HOLD_MS = 3_500;
const SERVED_TILE_COUNT = 20;
const TILE_BODY = Buffer.alloc(25_000);

const test = baseTest.extend({
  async app({ page }, provideFixture, { project }) {
    const app = new ScreenshotPage(page, project);
    await app.openApp();
    await provideFixture(app);
  },
});

function getDataSetName() {
  return test.info().project.metadata.dataSetName;
}

function loadDataSet() {
  return DATA_SET_LOADERS[getDataSetName()]();
}

/** Parses the source, because the route modules import React Native. */
function listRouteNames() {
  return readdirSync('app', { recursive: true, encoding: 'utf8' })
    .filter((path) => /(-routes\.ts|tab-navigator\.tsx)$/.test(path))
    .flatMap((path) => [...readFileSync(`app/${path}`, 'utf8').matchAll(/name(?:: '|=")(\w+)/g)])
    .map(([, name]) => name)
    .filter((name) => name !== 'Tabs');
}

test('has a table entry for every registered route', () => {
  const screenNames = Object.values(tables).flatMap((table) => Object.keys(table));
  const routeNames = listRouteNames();

  expect(routeNames).toEqual(expect.arrayContaining(['SignIn', 'Map']));
  expect(routeNames.filter((name) => !screenNames.includes(name))).toEqual([]);
});

test('captures the owner screens', async ({ app }) => {
  const { owner, recordNames } = await loadDataSet();
  await app.signIn(owner.credentials);
  await app.pressLabels('map.title');
  await app.captureScreens(tables.OWNER_SCREENS, recordNames);
});

test('captures the operator screens', async ({ app }) => {
  const { operator, recordNames } = await loadDataSet();
  test.skip(!operator, 'the data set has no operator');
  await app.signIn(operator.credentials);
  await app.pressLabels('map.title');
  await app.captureScreens(tables.OPERATOR_SCREENS, recordNames);
});

test('captures the signed-out screens', async ({ app }) => {
  await app.getText(app.t('auth.signin.title')).waitFor();
  await app.captureScreens(tables.SIGNED_OUT_SCREENS);
  // The server limits the reset requests per address.
  await app.typeText(app.t('auth.email'), `${test.info().project.name}@example.test`);
  await app.pressLabels('auth.reset.sendCode');
  await app.getText(app.t('auth.reset.codeTitle')).waitFor();
  await app.captureScreens(tables.RESET_CODE_SCREENS);
});

test('captures the group setup screens', async ({ app }) => {
  await app.signIn((await createTestUser()).credentials);
  await app.getText(app.t('auth.group.title')).waitFor();
  await app.captureScreens(tables.NO_GROUP_SCREENS);
});

test('captures a failed first sync', async ({ app, page }) => {
  const { owner } = await createTestGroup();
  await page.route('**/sync', (route) => route.abort());
  await app.signIn(owner.credentials);
  await app.getText(app.t('common.tryAgain')).waitFor();
  await app.captureScreens({ FirstSync: [] });
});

test('captures an ended membership', async ({ app }) => {
  const { owner, addMember } = await createTestGroup();
  const operator = await addMember('operator');
  await app.signIn(operator.credentials);
  await app.pressLabels('map.title');
  await owner.requestBody('DELETE', `${owner.groupPath}/members/${operator.member.id}`);
  await app.getText(app.t('sync.ended.title')).waitFor();
  await app.captureScreens({ MembershipEnded: [] });
});

test('captures the crash screen', async ({ app }) => {
  await app.openApp({ map: 'crashing' });
  await app.signIn((await createTestGroup()).owner.credentials);
  await app.pressLabels('common.more', 'stock.warehouses', 'records.add.warehouses');
  await app.getText(app.t('errors.crash.title')).waitFor();

  await app.captureScreens({ Crash: [] });
});

test('captures a storage failure', async ({ app, page }) => {
  await page.addInitScript(() => {
    Storage.prototype.getItem = () => {
      throw new Error('localStorage is unreadable');
    };
  });
  await app.openApp();
  await app.getText(app.t('auth.storageUnavailable.title')).waitFor();

  await app.captureScreens({ StorageUnavailable: [] });
});

test('captures the Map tab of a build without a map', async ({ app }) => {
  await app.openApp({ map: 'none' });
  await app.signIn((await loadDataSet()).owner.credentials);
  await app.getText(app.t('map.unavailable')).waitFor();

  await app.captureScreens({ 'Map-list': [] });
});

test('captures the offline tile download', async ({ app, page }) => {
  test.skip(getDataSetName() === 'empty', 'needs a parcel');
  let requestCount = 0;
  await page.route('**/tiles/**', async (route) => {
    requestCount += 1;
    // Later requests stay pending, so that the download remains in progress.
    if (requestCount <= SERVED_TILE_COUNT) await route.fulfill({ body: TILE_BODY });
  });
  await app.openApp({ tileUrl: `${new URL(page.url()).origin}/tiles/{z}/{x}/{y}` });
  await app.signIn((await loadDataSet()).owner.credentials);

  await app.pressLabels('map.expandPanel', 'map.offline.title');
  await app.getText(app.t('map.offline.download')).waitFor();
  await app.captureScreens({ 'Map-tiles': [] });
  await app.pressLabels('map.offline.download');
  await app.captureScreens({ 'Map-tilesDownloading': [] });
  await app.pressLabels('map.offline.cancel');
  await app.captureScreens({ 'Map-tilesCancelled': [] });
});

test('captures the sender of an unsent panic', async ({ app, context }) => {
  await app.signIn((await createTestGroup()).owner.credentials);
  await app.getControls(app.t('crew.panic.button')).waitFor();
  await context.setOffline(true);

  await app.getControls(app.t('crew.panic.button')).click({ delay: PANIC_HOLD_MS });
  await app.getText(app.t('crew.panic.notSentHint')).waitFor();

  await app.captureScreens({ 'PanicDetail-sender': [] });
});

test('captures the manager screens', async ({ app }) => {
  const manager = await (await createTestGroup()).addMember('manager');
  await app.signIn(manager.credentials);
  await app.pressLabels('common.more');

  await app.captureScreens(tables.MANAGER_SCREENS);
});

test('captures the alert screens', async ({ app, context }) => {
  test.skip(getDataSetName() !== 'extreme', 'needs an operator and a group that is not shared');
  const { owner, operator } = await loadDataSet();
  const machine = await createMachine(owner);
  await app.signIn(owner.credentials);
  await app.pressLabels('common.more', 'profile.title', 'common.edit');

  // The server rejects an offline reference to a machine that was deleted meanwhile.
  await context.setOffline(true);
  await app.chooseOption(app.t('profile.currentMachine'), machine.name);
  await app.pressLabels('common.save');
  await app.getText(app.t('profile.details')).waitFor();
  await app.closeScreen();
  await owner.submitMutation('deleteMachine', { id: machine.id });
  await submitWithId(operator, 'raisePanic', { lat: 41.01, lng: 29.01 });
  await context.setOffline(false);
  await app.getControls(app.t('crew.panic.bannerHint'), { exact: false }).waitFor();
  await context.setOffline(true);

  await app.pressLabels('map.title');
  await app.getText(app.t('common.saved')).waitFor({ state: 'hidden' });
  await app.captureScreens(tables.ALERT_SCREENS);

  await app.pressLabels('sync.title', 'sync.syncNow');
  await app.closeScreen();
  await app.captureScreens({ 'Map-toast': [] });
});
