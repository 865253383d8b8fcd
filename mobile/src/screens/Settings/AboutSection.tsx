import type { ReactElement } from 'react';

import { useOpenSupportPage, type SupportPage } from '../../components/account/useOpenSupportPage';
import { ListRow, SectionHeader, type IconName } from '../../components/ui';
import { useServices } from '../../context/ServicesContext';
import { translate } from '../../locales';

const PAGE_ROWS: { page: SupportPage; icon: IconName }[] = [
  { page: 'help', icon: 'help-circle-outline' },
  { page: 'privacy', icon: 'lock-closed-outline' },
  { page: 'terms', icon: 'document-text-outline' },
];

export function AboutSection(): ReactElement {
  const { appVersion } = useServices();
  const openSupportPage = useOpenSupportPage();

  return (
    <>
      <SectionHeader title={translate('settings.aboutTitle')} />
      {PAGE_ROWS.map(({ page, icon }) => (
        <ListRow
          key={page}
          title={translate(`settings.pages.${page}`)}
          icon={icon}
          hasChevron
          hasSeparator
          onPress={() => openSupportPage(page)}
        />
      ))}
      <ListRow
        title={translate('settings.version')}
        icon="information-circle-outline"
        value={appVersion}
      />
    </>
  );
}
