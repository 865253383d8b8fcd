import { act, screen } from '@testing-library/react-native';
import { makeMutable } from 'react-native-reanimated';

import { renderUi } from '../../../test/renderUi';
import { motion } from '../../theme';
import { SheetBackdrop } from './SheetBackdrop';

afterEach(() => jest.useRealTimers());

it('takes presses only after the double-tap interval', async () => {
  jest.useFakeTimers();
  const position = makeMutable(0);
  await renderUi(
    <SheetBackdrop animatedIndex={position} animatedPosition={position} onPress={() => {}} />,
  );
  expect(screen.getByRole('button', { name: 'Dismiss' })).toBeDisabled();

  await act(() => jest.advanceTimersByTimeAsync(motion.doubleTapIntervalMs));

  expect(screen.getByRole('button', { name: 'Dismiss' })).toBeEnabled();
});
