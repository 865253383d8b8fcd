import { screen } from '@testing-library/react-native';

import { pressButton } from '../../../test/interactions';
import { renderUi } from '../../../test/renderUi';
import { Button, useToast } from '.';

function ToastButtons({ onUndo = () => {} }) {
  const showToast = useToast();
  const action = { label: 'Undo', onPress: onUndo };
  return (
    <>
      <Button label="Save" onPress={() => showToast('Saved')} />
      <Button label="Delete" onPress={() => showToast('Deleted', { action })} />
    </>
  );
}

it('replaces the previous toast', async () => {
  await renderUi(<ToastButtons />);

  await pressButton('Save');
  await pressButton('Delete');

  expect(screen.getByRole('alert')).toHaveTextContent('Deleted');
});

it('runs its action and closes', async () => {
  const onUndo = jest.fn();
  await renderUi(<ToastButtons onUndo={onUndo} />);

  await pressButton('Delete');
  await pressButton('Undo');

  expect(onUndo).toHaveBeenCalledTimes(1);
  expect(screen.queryByRole('alert')).toBeNull();
});
