import type { ReactElement } from 'react';

import { DiscardGuard } from '../../components/DiscardGuard';
import { getTextLength } from '../../domain/text';
import { translate } from '../../locales';

type ChoreDiscardGuardProps = { text: string; isGenerating: boolean };

export function ChoreDiscardGuard({ text, isGenerating }: ChoreDiscardGuardProps): ReactElement {
  const sheetProps = isGenerating
    ? {
        title: translate('generation.leaveTitle'),
        message: translate('generation.leaveMessage'),
        confirmLabel: translate('generation.leave'),
        cancelLabel: translate('generation.stay'),
        isDestructive: false,
      }
    : { title: translate('generation.discardTitle') };

  return <DiscardGuard hasUnsavedChanges={getTextLength(text) > 0} {...sheetProps} />;
}
