import { useServices } from '../../context/ServicesContext';
import { translate } from '../../locales';
import { useToast } from '../ui';

export type SupportPage = 'help' | 'privacy' | 'terms';

/** Returns a function that opens one of the server's pages in the in-app browser. */
export function useOpenSupportPage(): (page: SupportPage) => Promise<void> {
  const { apiUrl, openBrowser } = useServices();
  const showToast = useToast();

  return async (page) => {
    try {
      await openBrowser(`${apiUrl.replace(/\/$/, '')}/${page}`);
    } catch {
      showToast(translate('auth.pageFailed'));
    }
  };
}
