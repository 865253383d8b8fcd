import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useLetters } from '../../hooks/letters';
import { translate } from '../../locales';
import { Icon, ListRow } from '../ui';

type NewLetterRowProps = { sessionId: string };

/** Links to the letter that a session earned, if it has been delivered. */
export function NewLetterRow({ sessionId }: NewLetterRowProps): ReactElement | null {
  const navigation = useNavigation();
  const letter = useLetters().data?.find((candidate) => candidate.sessionId === sessionId);

  if (letter === undefined) return null;
  return (
    <ListRow
      leading={<Icon name={letter.isRead ? 'mail-open-outline' : 'mail'} tone="accent" />}
      title={translate('letters.arrived')}
      subtitle={letter.title}
      onPress={() => navigation.navigate('Letter', { letterId: letter.id })}
      isStrong
      hasChevron
    />
  );
}
