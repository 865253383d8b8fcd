import type { ReactElement } from 'react';

import { ReminderSection } from '../../components/reminders/ReminderSection';
import { Screen, ScreenHeader } from '../../components/ui';
import { translate } from '../../locales';
import { AboutSection } from './AboutSection';
import { AccountSection } from './AccountSection';
import { AiConsentSection } from './AiConsentSection';
import { AppearanceSection } from './AppearanceSection';
import { AudioDefaultSection } from './AudioDefaultSection';
import { BackupSection } from './BackupSection';
import { ProfileSection } from './ProfileSection';
import { SubscriptionSection } from './SubscriptionSection';

export function SettingsScreen(): ReactElement {
  return (
    <Screen hasTabBar header={<ScreenHeader title={translate('settings.title')} />}>
      <ProfileSection />
      <SubscriptionSection />
      <ReminderSection />
      <AudioDefaultSection />
      <AppearanceSection />
      <AiConsentSection />
      <BackupSection />
      <AboutSection />
      <AccountSection />
    </Screen>
  );
}
