import { useServices } from '../context/ServicesContext';
import { useObservable } from '../context/useObservable';

export function useIsOnline(): boolean {
  return useObservable(useServices().network.isOnline);
}
