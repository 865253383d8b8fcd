import { render } from '@testing-library/react-native';
import { setAudioModeAsync } from 'expo-audio';

import { prepareAudioSession } from './audioSession';
import { ExpoVideoLoop } from './videoLoop';

const mockListeners = new Map<string, (payload: object) => void>();
const mockPlayer = { play: jest.fn(), addListener: mockListeners.set.bind(mockListeners) };

jest.mock('expo-video', () => ({
  useVideoPlayer: (_source: number, setUp: (player: object) => void) => setUp(mockPlayer),
  VideoView: () => null,
}));
jest.mock('expo-audio', () => ({ setAudioModeAsync: jest.fn(async () => {}) }));

afterEach(() => jest.useRealTimers());

it('plays a muted loop that mixes with other audio', async () => {
  await render(<ExpoVideoLoop source={1} />);

  mockListeners.get('statusChange')?.({ status: 'readyToPlay' });

  expect(mockPlayer).toMatchObject({ muted: true, loop: true, audioMixingMode: 'mixWithOthers' });
  expect(mockPlayer.play).toHaveBeenCalled();
});

it('ducks other audio again after the video starts', async () => {
  await prepareAudioSession('duck');
  await render(<ExpoVideoLoop source={1} />);
  jest.mocked(setAudioModeAsync).mockClear();
  jest.useFakeTimers();

  mockListeners.get('playingChange')?.({ isPlaying: true });
  jest.runOnlyPendingTimers();

  expect(jest.mocked(setAudioModeAsync).mock.calls).toMatchObject([
    [{ interruptionMode: 'duckOthers' }],
  ]);
});
