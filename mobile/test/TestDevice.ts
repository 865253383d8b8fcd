import { AxiosError } from 'axios';
import { TextInput } from 'react-native';

import { openAccount } from '../src/actions/accountLifecycle';
import type { Account } from '../src/api/generated';
import { loadSignedInAccount } from '../src/db/credentials';
import { systemClock } from '../src/services/clock';
import { createObservable } from '../src/services/observable';
import { createReminderService } from '../src/services/reminders';
import type { Services } from '../src/services/types';
import { createAccountFixture } from './factories';
import { createFakeAppleSignIn } from './fakes/appleSignIn';
import { FakeAudio, FakeVideoLoop } from './fakes/FakeAudio';
import { FakeBillingService } from './fakes/FakeBillingService';
import { FakeFileSystem } from './fakes/FakeFileSystem';
import { FakeNotifications } from './fakes/FakeNotifications';
import { FakeServer } from './fakes/FakeServer';
import { FakeSockets } from './fakes/FakeSockets';
import { FakeTimePicker } from './fakes/FakeTimePicker';
import { FakePhotoServices } from './fakes/photos';
import { createMemorySqliteDriver } from './fakes/sqlite';
import { createMemoryStorage } from './fakes/storage';

/** A Wednesday in ISO week 2027-W02, in the local time zone. */
const DEFAULT_TIME = '2027-01-13T10:00';

export interface TestDeviceOptions {
  /** A local time such as `2027-01-04T10:00`. */
  now?: string;
  account?: Partial<Account>;
}

const cleanups: (() => Promise<void>)[] = [];

afterEach(async () => {
  await Promise.all(cleanups.splice(0).map((cleanup) => cleanup()));
});

/** A phone with real SQLite, a clock that stands still, and a fake server. */
export class TestDevice {
  readonly server: FakeServer;
  readonly services;
  readonly isOnline = createObservable(true);
  readonly isForeground = createObservable(true);
  readonly audio = new FakeAudio();
  readonly files = new FakeFileSystem();
  readonly notifications = new FakeNotifications();
  readonly photos = new FakePhotoServices();
  readonly sockets = new FakeSockets();
  /** While `isFull`, database and settings writes fail, and reads work. */
  readonly disk = { isFull: false };
  private nowMs: number;

  constructor({ now = DEFAULT_TIME, account }: TestDeviceOptions = {}) {
    this.nowMs = new Date(now).getTime();
    this.server = new FakeServer(createAccountFixture(account));
    this.services = {
      apiUrl: 'https://api.example.com',
      httpAdapter: (config) =>
        this.isOnline.get()
          ? this.server.adapter(config)
          : Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config)),
      openSocket: this.sockets.openSocket,
      appVersion: '1.2.3',
      appleSignIn: createFakeAppleSignIn(),
      billing: new FakeBillingService(),
      openBrowser: jest.fn(async (_url: string) => {}),
      setNativeColorScheme: jest.fn(),
      audio: this.audio,
      VideoLoop: FakeVideoLoop,
      clock: { ...systemClock, now: () => this.nowMs },
      lifecycle: { isForeground: this.isForeground },
      network: { isOnline: this.isOnline },
      reminders: createReminderService(this.notifications, this),
      sharing: { shareView: jest.fn(async () => {}) },
      systemSettings: { open: jest.fn(async () => {}) },
      timePicker: { Picker: FakeTimePicker, uses24HourClock: jest.fn(() => true) },
      ...this.photos.services,
      getFileDirectory: (kind, accountId) => this.files.getDirectory(kind, accountId),
      secureStorage: createMemoryStorage(),
      settingsStorage: createMemoryStorage(this.disk),
      sqlite: createMemorySqliteDriver(this.disk),
      SheetTextInput: TextInput,
    } satisfies Services;
  }

  /** `time` is a local time such as `2027-01-04T10:00`. */
  setTime(time: string) {
    this.nowMs = new Date(time).getTime();
  }

  advanceTime(durationMs: number) {
    this.nowMs += durationMs;
  }

  /** Stores the server's account as signed in, and opens it without background jobs. */
  async signIn(onAccountDeleted = () => {}) {
    const { account, accessToken, refreshToken } = this.server.createSignInResult();
    await (await loadSignedInAccount(this.services.settingsStorage)).update(() => account);
    const { scope, close } = await openAccount(this.services, account, onAccountDeleted);
    await scope.credentials.update(() => ({ accessToken, refreshToken }));
    cleanups.push(close);
    return scope;
  }
}

/** For tests of actions, repositories and jobs, which need no screen. */
export async function createSignedInDevice(options?: TestDeviceOptions) {
  const device = new TestDevice(options);
  return { device, scope: await device.signIn(), server: device.server };
}
