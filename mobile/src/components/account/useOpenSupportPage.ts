import { useServices } from '../../context/ServicesContext';
import { useErrorToast } from '../useErrorToast';

export type SupportPage = 'help' | 'privacy' | 'terms';

/** Returns a function that opens one of the server's pages in the in-app browser. */
export function useOpenSupportPage(): (page: SupportPage) => Promise<void> {
  const { apiUrl, openBrowser } = useServices();
  const runWithErrorToast = useErrorToast('auth.pageFailed');

  return (page) => runWithErrorToast(() => openBrowser(`${apiUrl.replace(/\/$/, '')}/${page}`));
}
