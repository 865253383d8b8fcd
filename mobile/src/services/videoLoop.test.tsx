import { render } from '@testing-library/react-native';

import { ExpoVideoLoop } from './videoLoop';

const mockPlayer = { play: jest.fn() };

jest.mock('expo-video', () => ({
  useVideoPlayer: (_source: number, setUp: (player: object) => void) => setUp(mockPlayer),
  VideoView: () => null,
}));

it('plays a muted loop that mixes with other audio', async () => {
  await render(<ExpoVideoLoop source={1} />);

  expect(mockPlayer).toMatchObject({ muted: true, loop: true, audioMixingMode: 'mixWithOthers' });
  expect(mockPlayer.play).toHaveBeenCalled();
});
