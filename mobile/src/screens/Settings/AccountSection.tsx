import type { ReactElement } from 'react';

import { SectionHeader } from '../../components/ui';
import { translate } from '../../locales';
import { DeleteAccountRow } from './DeleteAccountRow';
import { SignOutRow } from './SignOutRow';

export function AccountSection(): ReactElement {
  return (
    <>
      <SectionHeader title={translate('settings.accountTitle')} />
      <SignOutRow />
      <DeleteAccountRow />
    </>
  );
}
