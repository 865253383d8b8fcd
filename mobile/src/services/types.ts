import type { AxiosAdapter } from 'axios';
import type { ComponentType } from 'react';

import type { SheetTextInputComponent } from '../components/ui';
import type { Appearance } from '../theme';
import type { AppleSignInService } from './appleSignIn';
import type { AudioService } from './audio';
import type { BillingService } from './billing';
import type { Clock } from './clock';
import type { FileDirectory, FileKind } from './fileDirectory';
import type { AppLifecycle } from './lifecycle';
import type { NetworkMonitor } from './network';
import type { PhotoPicker } from './photoPicker';
import type { ReminderService } from './reminders';
import type { SharingService } from './sharing';
import type { OpenSocket } from './socket';
import type { SqliteDriver } from './sqlite';
import type { KeyValueStorage } from './storage';
import type { SystemSettings } from './systemSettings';
import type { TimePickerService } from './timePicker';
import type { VideoLoopProps } from './videoLoop';

/** Everything that the app takes from its device. An entry point builds it. */
export interface Services {
  apiUrl: string;
  httpAdapter: AxiosAdapter;
  openSocket: OpenSocket;
  appVersion: string;
  /** Null on Android. */
  appleSignIn: AppleSignInService | null;
  /** Null in a build without a store adapter. */
  billing: BillingService | null;
  openBrowser: (url: string) => Promise<unknown>;
  setNativeColorScheme: (appearance: Appearance) => void;
  audio: AudioService;
  VideoLoop: ComponentType<VideoLoopProps>;
  clock: Clock;
  lifecycle: AppLifecycle;
  network: NetworkMonitor;
  photoPicker: PhotoPicker;
  resizeImage: (uri: string, maxEdgePixels: number) => Promise<string>;
  deleteTemporaryFile: (uri: string) => Promise<void>;
  getFileDirectory: (kind: FileKind, accountId: string) => FileDirectory;
  reminders: ReminderService;
  sharing: SharingService;
  systemSettings: SystemSettings;
  timePicker: TimePickerService;
  secureStorage: KeyValueStorage;
  settingsStorage: KeyValueStorage;
  sqlite: SqliteDriver;
  SheetTextInput: SheetTextInputComponent;
}
