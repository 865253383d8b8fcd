import type { BottomSheetModalProps } from '@gorhom/bottom-sheet';
import { screen, userEvent } from '@testing-library/react-native';
import { useImperativeHandle } from 'react';

import { renderUi } from '../../../test/renderUi';
import { Button } from '.';
import { SheetModal } from './SheetModal';

const modal = { present: jest.fn(), dismiss: jest.fn() };
let onChange: BottomSheetModalProps['onChange'];

/** Stays on the screen after `dismiss`, as the real modal does until its animation ends. */
function MockModal({
  ref,
  children,
  ...props
}: BottomSheetModalProps & { ref: React.Ref<typeof modal> }) {
  useImperativeHandle(ref, () => {
    onChange = props.onChange;
    return modal;
  });
  return children as React.ReactNode;
}

jest.mock('@gorhom/bottom-sheet', () => ({
  ...jest.requireActual('../../../test/bottomSheetMock'),
  BottomSheetModal: (props: Parameters<typeof MockModal>[0]) => MockModal(props),
}));

async function renderClosingSheet(onPress = () => {}) {
  const createSheet = (isOpen: boolean) => (
    <SheetModal title="Step 1" isOpen={isOpen} onClose={() => {}}>
      <Button label="Delete step" onPress={onPress} />
    </SheetModal>
  );
  await renderUi(createSheet(true));
  await screen.rerender(createSheet(false));
}

it('ignores presses while it closes', async () => {
  const onPress = jest.fn();
  await renderClosingSheet(onPress);

  await userEvent.press(screen.getByRole('button', { name: 'Delete step' }));

  expect(onPress).not.toHaveBeenCalled();
});

it('dismisses a modal that finishes opening after it was closed', async () => {
  await renderClosingSheet();
  modal.dismiss.mockClear();

  onChange?.(0, 0, 0);

  expect(modal.dismiss).toHaveBeenCalledTimes(1);
});
