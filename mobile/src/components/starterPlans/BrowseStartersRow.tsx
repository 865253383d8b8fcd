import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { translate } from '../../locales';
import { ListRow } from '../ui';

type BrowseStartersRowProps = { roomId: string; hasSeparator?: boolean };

export function BrowseStartersRow({ roomId, hasSeparator }: BrowseStartersRowProps): ReactElement {
  const navigation = useNavigation();

  return (
    <ListRow
      tone="accent"
      title={translate('starterPlans.browse')}
      hasChevron
      hasSeparator={hasSeparator}
      onPress={() => navigation.navigate('StarterPlans', { roomId })}
    />
  );
}
