import type { ReactElement } from 'react';

import { Button, ErrorText, ListRow, Notice, Sheet, Text, useToast } from '../../components/ui';
import { getErrorMessage } from '../../errorMessage';
import { useDeleteAccount } from '../../hooks/account';
import { useSheetState } from '../../hooks/useSheetState';
import { useSubmission } from '../../hooks/useSubmission';
import { translate } from '../../locales';

export function DeleteAccountRow(): ReactElement {
  const deleteAccount = useDeleteAccount();
  const showToast = useToast();
  const sheet = useSheetState();
  const { submit, isPending, errorMessage, setErrorMessage } = useSubmission((error) =>
    translate('settings.deleteFailed', { reason: getErrorMessage(error) }),
  );

  function openSheet(): void {
    setErrorMessage(null);
    sheet.open();
  }

  async function confirmDeletion(): Promise<void> {
    await deleteAccount();
    showToast(translate('settings.deleted'));
  }

  return (
    <>
      <ListRow
        title={translate('settings.deleteAccount')}
        icon="trash-outline"
        tone="error"
        onPress={openSheet}
      />
      <Sheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={translate('settings.deleteTitle')}
        footer={
          <>
            {errorMessage !== null && <ErrorText message={errorMessage} />}
            <Button
              label={translate('settings.deleteConfirm')}
              variant="destructive"
              isLoading={isPending}
              onPress={() => submit(confirmDeletion)}
            />
            <Button
              label={translate('settings.deleteCancel')}
              variant="secondary"
              isDisabled={isPending}
              onPress={sheet.close}
            />
          </>
        }
      >
        <Text tone="secondary">{translate('settings.deleteMessage')}</Text>
        <Notice icon="card-outline" message={translate('settings.deleteSubscription')} />
      </Sheet>
    </>
  );
}
