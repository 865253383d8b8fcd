import { AxiosError } from 'axios';

import { createObservable } from '../src/services/observable';
import type { Services } from '../src/services/types';
import type { DevSettings } from './devSettings';

export function createSwitchableNetwork(
  { network, httpAdapter }: Services,
  settings: DevSettings,
): Pick<Services, 'network' | 'httpAdapter'> {
  const getIsOnline = (): boolean => network.isOnline.get() && !settings.get().isNetworkCut;
  const isOnline = createObservable(getIsOnline());
  network.isOnline.subscribe(() => isOnline.set(getIsOnline()));
  settings.subscribe(() => isOnline.set(getIsOnline()));

  return {
    network: { isOnline },
    httpAdapter: (config) =>
      settings.get().isNetworkCut
        ? Promise.reject(new AxiosError('isNetworkCut is set', AxiosError.ERR_NETWORK, config))
        : httpAdapter(config),
  };
}
