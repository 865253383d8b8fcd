import {
  createAudioPlayer,
  setAudioModeAsync,
  setIsAudioActiveAsync,
  type AudioStatus,
} from 'expo-audio';
import { Platform } from 'react-native';

import type { AudioFocus } from '../domain/sound';
import { expoAudio } from './expoAudio';

jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(),
  setAudioModeAsync: jest.fn(async () => {}),
  setIsAudioActiveAsync: jest.fn(async () => {}),
}));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function mockPlayer() {
  const listeners = new Set<(status: Partial<AudioStatus>) => void>();
  const player = {
    loop: false,
    muted: false,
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
  await jest.runAllTimersAsync();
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

it.each([
  ['mix', 1],
  ['duck', 0],
] as const)(
  'after a mixing loop, a clip with the focus %s starts %i times at once',
  async (focus, expectedCount) => {
    (await startPlayer('loop', 'mix')).playback.stop();
    const player = mockPlayer();

    expoAudio.playClip('file:///clip.wav', focus, jest.fn());
    await jest.advanceTimersByTimeAsync(0);
    const startCount = player.play.mock.calls.length;
    await jest.runAllTimersAsync();

    expect([startCount, player.play.mock.calls.length]).toEqual([expectedCount, 1]);
  },
);

it.each(['loop', 'clip'] as const)('keeps the audio session active for a %s', async (kind) => {
  await startPlayer(kind);

  expect(jest.mocked(createAudioPlayer).mock.lastCall?.[1]).toEqual({
    keepAudioSessionActive: true,
  });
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
  await jest.runAllTimersAsync();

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

it('reports a refused audio session as an interruption', async () => {
  jest.mocked(setAudioModeAsync).mockRejectedValueOnce(new Error('Session is in use'));

  const { getEvents } = await startPlayer('loop');

  expect(getEvents()).toEqual(['interrupted']);
});

it.each([
  ['ios', [false, true]],
  ['android', []],
] as const)(
  'on %s, sets the audio active %j between an interrupted exclusive loop and the next player',
  async (platform, expectedValues) => {
    const replacedPlatform = jest.replaceProperty(Platform, 'OS', platform);
    const { player } = await startPlayer('loop', 'exclusive');
    jest.mocked(setIsAudioActiveAsync).mockClear();

    [{ playing: true }, { playing: false }].forEach(player.emitStatus);
    await startPlayer('clip');
    replacedPlatform.restore();

    expect(jest.mocked(setIsAudioActiveAsync).mock.calls.flat()).toEqual(expectedValues);
  },
);

describe('monitorInterruptions', () => {
  it('reports the pause of a muted player that mixes with other audio', async () => {
    const player = mockPlayer();
    const onInterruption = jest.fn();
    expoAudio.monitorInterruptions(onInterruption);
    await jest.runAllTimersAsync();

    [{ playing: true }, { playing: false }].forEach(player.emitStatus);

    expect(player.muted).toBe(true);
    expect(jest.mocked(setAudioModeAsync).mock.lastCall).toMatchObject([
      { interruptionMode: 'mixWithOthers' },
    ]);
    expect(onInterruption).toHaveBeenCalledTimes(1);
  });

  it('releases its player when stopped', async () => {
    const player = mockPlayer();
    const stopMonitor = expoAudio.monitorInterruptions(jest.fn());
    await jest.runAllTimersAsync();

    stopMonitor();

    expect(player.release).toHaveBeenCalled();
  });

  it('creates no player when stopped at once', async () => {
    jest.mocked(createAudioPlayer).mockClear();

    expoAudio.monitorInterruptions(jest.fn())();
    await jest.runAllTimersAsync();

    expect(createAudioPlayer).not.toHaveBeenCalled();
  });
});
