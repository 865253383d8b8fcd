import type { ReactElement } from 'react';

import { MoodFace } from '../../components/companion';
import { ListRow } from '../../components/ui';
import type { CheckIn } from '../../db/checkIns';
import type { RankingInput } from '../../domain/suggestion';
import { useSheetState } from '../../hooks/useSheetState';
import { translate } from '../../locales';
import { sizes } from '../../theme';
import { CheckInSheet } from './CheckInSheet';

type CheckInRowProps = {
  checkIn: CheckIn | null;
  rankingInput: RankingInput;
  hasSeparator: boolean;
};

const DEFAULT_FACE = 4;

export function CheckInRow({ hasSeparator, ...sheetProps }: CheckInRowProps): ReactElement {
  const { checkIn } = sheetProps;
  const sheet = useSheetState();

  return (
    <>
      <ListRow
        leading={<MoodFace mood={checkIn?.mood ?? DEFAULT_FACE} size={sizes.touchTarget} />}
        title={translate(checkIn ? `checkIn.savedTitles.${checkIn.mood}` : 'checkIn.title')}
        subtitle={translate(checkIn ? 'checkIn.savedPrompt' : 'checkIn.prompt')}
        hasChevron
        hasSeparator={hasSeparator}
        onPress={sheet.open}
      />
      <CheckInSheet key={sheet.key} isOpen={sheet.isOpen} onClose={sheet.close} {...sheetProps} />
    </>
  );
}
