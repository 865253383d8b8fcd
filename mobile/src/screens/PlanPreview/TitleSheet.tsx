import { useState, type ReactElement } from 'react';

import { TextField } from '../../components/ui';
import { LIMITS } from '../../domain/limits';
import { translate } from '../../locales';
import { getTextErrorMessage } from '../../locales/format';
import { FormSheet } from './FormSheet';

type TitleSheetProps = {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  onSave: (title: string) => Promise<void>;
};

export function TitleSheet({ title, onSave, ...sheetProps }: TitleSheetProps): ReactElement {
  const [text, setText] = useState(title);
  const error = getTextErrorMessage(text, LIMITS.planTitle, translate('planPreview.titleRequired'));

  return (
    <FormSheet
      {...sheetProps}
      title={translate('planPreview.renameTitle')}
      submitLabel={translate('common.save')}
      hasUnsavedChanges={text !== title}
      onSubmit={error ? null : () => onSave(text)}
    >
      {(shouldShowErrors) => (
        <TextField
          label={translate('planPreview.titleLabel')}
          value={text}
          onChangeText={setText}
          error={shouldShowErrors ? error : null}
          autoFocus
          selectTextOnFocus
        />
      )}
    </FormSheet>
  );
}
