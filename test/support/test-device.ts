import type { TokenPair } from '@windrow/domain';
import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { AppServices } from '@/services/app-services';

import { FakeFileService } from '../fakes/fake-file-service';
import { FakeLocalNotifier } from '../fakes/fake-local-notifier';
import { FakeLocationProvider } from '../fakes/fake-location-provider';
import { registerCleanup } from './cleanup';
import { createNodeSqlite } from './node-sqlite';
import { TestNetwork } from './test-network';

/** The hardware of one phone. Its files, tokens and settings survive an app restart. */
export class TestDevice {
  readonly directory = mkdtempSync(join(tmpdir(), 'windrow-device-'));
  readonly network: TestNetwork;
  readonly services: AppServices;
  readonly files = new FakeFileService();
  readonly location = new FakeLocationProvider(() => this.services.clock.getCurrentTime());
  readonly notifier = new FakeLocalNotifier();
  readonly storedItems = new Map<string, string>();
  readonly sharedTexts: string[] = [];
  readonly openedUrls: string[] = [];
  settingsOpenCount = 0;
  isPeriodicTaskEnabled = false;
  tokens: TokenPair | null = null;
  clockOffsetMs = 0;

  constructor(apiUrl?: string) {
    registerCleanup(() => rmSync(this.directory, { recursive: true }));
    this.network = new TestNetwork(apiUrl);
    this.services = {
      httpClient: this.network.httpClient,
      createSocket: this.network.createSocket,
      networkMonitor: this.network,
      sqlite: createNodeSqlite(this.directory),
      tokenStorage: {
        loadTokens: async () => this.tokens,
        saveTokens: async (tokens) => void (this.tokens = tokens),
        clearTokens: async () => void (this.tokens = null),
      },
      deviceStorage: {
        getItem: async (key) => this.storedItems.get(key) ?? null,
        setItem: async (key, value) => void this.storedItems.set(key, value),
        removeItem: async (key) => void this.storedItems.delete(key),
      },
      deviceLocale: { languageCode: 'en', currencyCode: 'TRY', timeZone: 'Europe/Istanbul' },
      MapComponent: null,
      files: this.files,
      location: this.location,
      notifier: this.notifier,
      clock: { getCurrentTime: () => new Date(Date.now() + this.clockOffsetMs) },
      crashReporter: { setMemberId: () => undefined, recordError: () => undefined },
      generateId: randomUUID,
      triggerHaptic: () => undefined,
      shareText: async (text) => void this.sharedTexts.push(text),
      openUrl: async (url) => void this.openedUrls.push(url),
      openSettings: async () => void (this.settingsOpenCount += 1),
      setPeriodicTaskEnabled: async (isEnabled) => void (this.isPeriodicTaskEnabled = isEnabled),
    };
  }
}
