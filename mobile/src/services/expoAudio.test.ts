import { createAudioPlayer, setAudioModeAsync, type AudioStatus } from 'expo-audio';

import type { AudioFocus } from '../domain/sound';
import { expoAudio } from './expoAudio';

jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(),
  setAudioModeAsync: jest.fn(async () => {}),
}));

const flushPromises = () => new Promise((resolve) => setImmediate(resolve));

function mockPlayer() {
  const listeners = new Set<(status: Partial<AudioStatus>) => void>();
  const player = {
    loop: false,
    paused: true,
    play: jest.fn(),
    pause: jest.fn(),
    release: jest.fn(),
    setActiveForLockScreen: jest.fn(),
    addListener(_eventName: string, listener: (status: Partial<AudioStatus>) => void) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    emitStatus(status: Partial<AudioStatus>) {
      player.paused = !status.playing;
      listeners.forEach((listener) => listener({ currentTime: 1, duration: 5, ...status }));
    },
  };
  (createAudioPlayer as jest.Mock).mockReturnValueOnce(player);
  return player;
}

async function startPlayer(kind: 'loop' | 'clip', focus: AudioFocus = 'mix') {
  const player = mockPlayer();
  const listener = jest.fn();
  const playback =
    kind === 'loop'
      ? expoAudio.playLoop('rain', focus, listener)
      : expoAudio.playClip('file:///clip.wav', focus, listener);
  await flushPromises();
  return { player, playback, getEvents: () => listener.mock.calls.flat() };
}

it.each([
  ['mix', 'mixWithOthers'],
  ['duck', 'duckOthers'],
  ['exclusive', 'doNotMix'],
] as const)('maps the focus %s to %s', async (focus, interruptionMode) => {
  await startPlayer('loop', focus);

  expect(setAudioModeAsync).toHaveBeenLastCalledWith(expect.objectContaining({ interruptionMode }));
});

it('plays a scene as a loop', async () => {
  const { player } = await startPlayer('loop');

  expect([player.loop, player.play.mock.calls.length]).toEqual([true, 1]);
});

it.each([
  ['loop', 'exclusive', 1],
  ['loop', 'mix', 0],
  ['clip', 'exclusive', 0],
] as const)(
  'for a %s with the focus %s, activates the lock screen %i times',
  async (kind, focus, expectedCount) => {
    const { player } = await startPlayer(kind, focus);

    expect(player.setActiveForLockScreen).toHaveBeenCalledTimes(expectedCount);
  },
);

it('does not start a player that was stopped before the audio mode was set', async () => {
  const player = mockPlayer();

  expoAudio.playLoop('rain', 'mix', jest.fn()).stop();
  await flushPromises();

  expect(player.play).not.toHaveBeenCalled();
});

it('releases a stopped player and ignores its status', async () => {
  const { player, playback, getEvents } = await startPlayer('clip');

  playback.stop();
  player.emitStatus({ didJustFinish: true });

  expect(player.release).toHaveBeenCalled();
  expect(getEvents()).toEqual([]);
});

it.each<[string, Partial<AudioStatus>[], string[]]>([
  ['loading', [{ playing: false }], []],
  ['buffering', [{ playing: true }, { playing: false, isBuffering: true }], []],
  [
    'a pause by the system',
    [{ playing: true }, { playing: false }, { playing: false }],
    ['interrupted'],
  ],
  [
    'a resumption',
    [{ playing: true }, { playing: false }, { playing: true }],
    ['interrupted', 'resumed'],
  ],
  [
    'a pause at the end',
    [{ playing: true }, { currentTime: 5 }, { didJustFinish: true }],
    ['finished'],
  ],
  ['a decoding error', [{ error: 'Source error' }], ['failed']],
])('maps the statuses of %s to events', async (_title, statuses, expectedEvents) => {
  const { player, getEvents } = await startPlayer('clip');

  statuses.forEach(player.emitStatus);

  expect(getEvents()).toEqual(expectedEvents);
});

it('reports a failure to set the audio mode', async () => {
  jest.mocked(setAudioModeAsync).mockRejectedValueOnce(new Error('Session is in use'));

  const { getEvents } = await startPlayer('loop');

  expect(getEvents()).toEqual(['failed']);
});
