import { act, render, renderHook, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { useExpiringContainer } from './useExpiringContainer';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function renderOpenSheet() {
  const owner = await renderHook(useExpiringContainer, { initialProps: true });
  const Container = owner.result.current;
  await render(
    <Container>
      <Text>Sheet content</Text>
    </Container>,
  );
  return owner;
}

it('keeps an open sheet', async () => {
  await renderOpenSheet();

  await act(() => jest.advanceTimersByTime(5_000));

  expect(screen.getByText('Sheet content')).toBeOnTheScreen();
});

it('removes a closed sheet that the library has left mounted', async () => {
  const owner = await renderOpenSheet();

  await owner.rerender(false);
  await act(() => jest.advanceTimersByTime(1_000));

  expect(screen.queryByText('Sheet content')).toBeNull();
});

it('removes a sheet whose owner has unmounted', async () => {
  const owner = await renderOpenSheet();

  await owner.unmount();
  await act(() => jest.advanceTimersByTime(1_000));

  expect(screen.queryByText('Sheet content')).toBeNull();
});
