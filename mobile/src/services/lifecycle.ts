import { AppState } from 'react-native';

import { createObservable, type Observable, type WritableObservable } from './observable';

export interface AppLifecycle {
  isForeground: Observable<boolean>;
}

export function createAppLifecycle(): { isForeground: WritableObservable<boolean> } {
  const isForeground = createObservable(AppState.currentState !== 'background');
  // iOS reports 'inactive' under a system dialog, while the app is still visible.
  AppState.addEventListener('change', (state) => isForeground.set(state !== 'background'));
  return { isForeground };
}
