import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler, Platform } from 'react-native';

import { pressButton } from '../../../test/interactions';
import { renderUi } from '../../../test/renderUi';
import { Button, Sheet, TextField } from '.';

function RenameSheet() {
  const [isOpen, setIsOpen] = useState(false);
  const [name, setName] = useState('');
  return (
    <>
      <Button label="Open" onPress={() => setIsOpen(true)} />
      <Sheet
        title="Rename"
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        hasUnsavedChanges={name !== ''}
        footer={<Button label="Save" onPress={() => setIsOpen(false)} />}
      >
        <TextField label="Name" value={name} onChangeText={setName} />
      </Sheet>
    </>
  );
}

async function openSheet() {
  await renderUi(<RenameSheet />);
  await pressButton('Open');
  return screen.findByLabelText('Name');
}

async function pressHardwareBack() {
  const handler = jest.mocked(BackHandler.addEventListener).mock.lastCall?.[1] as () => boolean;
  await act(() => handler());
}

const waitForClose = () =>
  waitFor(() => expect(screen.queryByText('Rename', { includeHiddenElements: true })).toBeNull());

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(BackHandler, 'addEventListener');
});

it('opens again after closing', async () => {
  await openSheet();
  await pressButton('Save');
  await waitForClose();

  await pressButton('Open');

  expect(await screen.findByRole('heading', { name: 'Rename' })).toBeOnTheScreen();
});

it('closes on the hardware back button', async () => {
  await openSheet();

  await pressHardwareBack();

  await waitForClose();
});

it('keeps unsaved text when discarding is declined', async () => {
  await userEvent.type(await openSheet(), 'Attic');

  await pressHardwareBack();
  await pressButton('Keep editing');

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Attic');
});

it('closes with unsaved text once discarding is confirmed', async () => {
  await userEvent.type(await openSheet(), 'Attic');

  await pressHardwareBack();
  await pressButton('Discard');

  await waitForClose();
});
