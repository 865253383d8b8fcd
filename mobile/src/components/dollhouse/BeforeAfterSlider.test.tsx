import { fireEvent, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { BeforeAfterSlider } from './BeforeAfterSlider';

async function renderSlider() {
  await render(<BeforeAfterSlider before={{ uri: 'before.jpg' }} after={{ uri: 'after.jpg' }} />, {
    wrapper: GestureHandlerRootView,
  });
  return screen.getByRole('slider', { name: 'Before and after' });
}

it('moves the divider right on the increment action', async () => {
  const slider = await renderSlider();

  await fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

  expect(slider).toHaveAccessibilityValue({ now: 75, text: '75% before' });
});

it('stops the divider at the left edge', async () => {
  const slider = await renderSlider();

  for (let actionIndex = 0; actionIndex < 3; actionIndex += 1) {
    await fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });
  }

  expect(slider).toHaveAccessibilityValue({ now: 0 });
});
