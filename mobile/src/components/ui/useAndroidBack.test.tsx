import { renderHook } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { useAndroidBack } from '.';

it('calls the latest callback through its first subscription', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const latestCallback = jest.fn();
  const { rerender } = await renderHook((onBack: () => void) => useAndroidBack(onBack), {
    initialProps: () => {},
  });

  await rerender(latestCallback);
  addEventListener.mock.calls[0]?.[1]({ type: 'hardwareBackPress', timeStamp: 0 });

  expect(addEventListener).toHaveBeenCalledTimes(1);
  expect(latestCallback).toHaveBeenCalledTimes(1);
});
