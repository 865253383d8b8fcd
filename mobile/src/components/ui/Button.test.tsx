import { screen, userEvent } from '@testing-library/react-native';

import { renderUi } from '../../../test/renderUi';
import { Button } from './Button';

const pressSave = () => userEvent.press(screen.getByRole('button', { name: 'Save' }));

it('ignores a second press while the promise of onPress is pending', async () => {
  const onPress = jest.fn(() => new Promise(() => {}));
  await renderUi(<Button label="Save" onPress={onPress} />);

  await pressSave();
  await pressSave();

  expect(onPress).toHaveBeenCalledTimes(1);
});

it('accepts another press after the promise of onPress settles', async () => {
  const onPress = jest.fn(() => Promise.resolve());
  await renderUi(<Button label="Save" onPress={onPress} />);

  await pressSave();
  await pressSave();

  expect(onPress).toHaveBeenCalledTimes(2);
});

it('is busy and ignores presses while loading', async () => {
  const onPress = jest.fn();
  await renderUi(<Button label="Save" onPress={onPress} isLoading />);

  await pressSave();

  expect(screen.getByRole('button', { name: 'Save' })).toBeBusy();
  expect(onPress).not.toHaveBeenCalled();
});
