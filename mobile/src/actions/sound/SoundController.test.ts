import { FakeAudio } from '../../../test/fakes/FakeAudio';
import { ApiError } from '../../api/apiError';
import type { PlaybackEvent } from '../../services/audio';
import { SoundController, type SoundState } from './SoundController';

const flushPromises = () => new Promise((resolve) => setImmediate(resolve));

function createTask(
  text: string,
  encouragement: string | null = null,
  prefetchTexts: string[] = [],
) {
  return { taskKey: text, narration: { text, encouragement, prefetchTexts } };
}

/** A clip's URI is its text. Only `cachedTexts` are on the device, and every download succeeds. */
function createFixture(cachedTexts: string[] = []) {
  const audio = new FakeAudio();
  const clips = {
    findUri: async (text: string) => (cachedTexts.includes(text) ? text : null),
    loadUri: jest.fn(async (text: string) => text),
    deleteClip: jest.fn(async () => {}),
  };
  const onVoiceFailure = jest.fn();
  const controller = new SoundController(audio, clips, onVoiceFailure);
  let state: SoundState = {
    mode: 'ambient',
    scene: 'rain',
    shouldPlayWhenLocked: false,
    isActive: true,
    isForeground: true,
    isPro: true,
    ...createTask('Wipe'),
  };
  return {
    audio,
    clips,
    controller,
    onVoiceFailure,
    getLoop: () => audio.findPlayer('loop'),
    getClip: () => audio.findPlayer('clip'),
    async updateState(changes: Partial<SoundState> = {}) {
      state = { ...state, ...changes };
      controller.setState(state);
      await flushPromises();
    },
    async emitEvent(kind: 'loop' | 'clip', event: PlaybackEvent) {
      audio.findPlayer(kind)?.emit(event);
      await flushPromises();
    },
  };
}

describe('ambient', () => {
  it.each([
    [{ mode: 'ambient' }, 'mix'],
    [{ mode: 'voice' }, 'duck'],
    [{ shouldPlayWhenLocked: true }, 'exclusive'],
  ] as const)('plays the scene for %j with the focus %s', async (changes, focus) => {
    const { updateState, getLoop } = createFixture();

    await updateState(changes);

    expect(getLoop()).toMatchObject({ source: 'rain', focus });
  });

  it.each([{ mode: 'off' }, { isActive: false }, { isForeground: false }] as const)(
    'stops the loop and the clip for %j',
    async (changes) => {
      const { audio, updateState } = createFixture();
      await updateState({ mode: 'voice' });

      await updateState(changes);

      expect(audio.players.map(({ isStopped }) => isStopped)).toEqual([true, true]);
    },
  );

  it('keeps one loop playing across steps', async () => {
    const { audio, updateState } = createFixture();
    await updateState();

    await updateState(createTask('Rinse'));

    expect(audio.players).toMatchObject([{ isStopped: false }]);
  });

  it('replaces the loop when the scene changes', async () => {
    const { updateState, getLoop } = createFixture();
    await updateState();

    await updateState({ scene: 'keys' });

    expect(getLoop()?.source).toBe('keys');
  });

  it('never takes over the phone’s audio without a scene', async () => {
    const { audio, updateState } = createFixture();

    await updateState({ mode: 'voice', scene: 'none', shouldPlayWhenLocked: true });

    expect(audio.players).toMatchObject([{ kind: 'clip', focus: 'duck' }]);
  });

  it('restarts on foreground', async () => {
    const { updateState, getLoop } = createFixture();
    await updateState({ isForeground: false });

    await updateState({ isForeground: true });

    expect(getLoop()).toBeDefined();
  });

  it('continues in the background with shouldPlayWhenLocked', async () => {
    const { audio, updateState } = createFixture();
    await updateState({ shouldPlayWhenLocked: true });

    await updateState({ isForeground: false });

    expect(audio.players).toMatchObject([{ isStopped: false }]);
  });
});

describe('interruption', () => {
  it.each(['loop', 'clip'] as const)(
    'of the %s silences later steps and foregrounds',
    async (kind) => {
      const { audio, updateState, emitEvent } = createFixture();
      await updateState({ mode: 'voice' });

      await emitEvent(kind, 'interrupted');
      await updateState({ isForeground: false });
      await updateState({ isForeground: true, ...createTask('Rinse') });

      expect(audio.players.map(({ isStopped }) => isStopped)).toEqual([true, true]);
    },
  );

  it('between two clips without a scene silences the next step', async () => {
    const { audio, updateState, emitEvent, getClip } = createFixture();
    await updateState({ mode: 'voice', scene: 'none' });
    await emitEvent('clip', 'finished');

    audio.monitors.forEach((reportInterruption) => reportInterruption());
    await updateState(createTask('Rinse'));

    expect(getClip()).toBeUndefined();
    expect(audio.monitors.size).toBe(0);
  });

  it.each([
    { mode: 'ambient' },
    { scene: 'rain' },
    { isActive: false },
    { isForeground: false },
    createTask('Rinse'),
  ] as const)('is no longer monitored after %j', async (changes) => {
    const { audio, updateState, emitEvent } = createFixture();
    await updateState({ mode: 'voice', scene: 'none' });
    await emitEvent('clip', 'finished');

    await updateState(changes);

    expect(audio.monitors.size).toBe(0);
  });

  it.each([
    ['ends when the user selects Ambient', true, false],
    ['continues when the end of Pro selects Ambient', false, true],
  ])('%s', async (_title, isPro, expectedIsInterrupted) => {
    const { controller, updateState, emitEvent } = createFixture();
    await updateState({ mode: 'voice' });
    await emitEvent('loop', 'interrupted');

    await updateState({ mode: 'ambient', isPro });

    expect(controller.isInterrupted.get()).toBe(expectedIsInterrupted);
  });

  it('ends when the session is paused and resumed', async () => {
    const { updateState, emitEvent, getLoop } = createFixture();
    await updateState();
    await emitEvent('loop', 'interrupted');

    await updateState({ isActive: false });
    await updateState({ isActive: true });

    expect(getLoop()).toBeDefined();
  });

  it('ends with the lock screen’s Play control', async () => {
    const { controller, updateState, emitEvent } = createFixture();
    await updateState({ shouldPlayWhenLocked: true, isForeground: false });
    await emitEvent('loop', 'interrupted');

    await emitEvent('loop', 'resumed');

    expect(controller.isInterrupted.get()).toBe(false);
  });

  it('replaces a paused exclusive loop on replay', async () => {
    const { audio, controller, updateState, emitEvent } = createFixture();
    await updateState({ shouldPlayWhenLocked: true });
    await emitEvent('loop', 'interrupted');

    controller.replay();

    expect(audio.players.map(({ isStopped }) => isStopped)).toEqual([true, false]);
  });
});

describe('voice', () => {
  it('lowers the loop only while a clip plays', async () => {
    const { updateState, emitEvent, getLoop } = createFixture();

    await updateState({ mode: 'voice' });
    expect(getLoop()?.volume).toBe(0.3);

    await emitEvent('clip', 'finished');
    expect(getLoop()?.volume).toBe(1);
  });

  it('speaks the encouragement and then the step', async () => {
    const { updateState, emitEvent, getClip } = createFixture(['Nice']);

    await updateState({ mode: 'voice', ...createTask('Rinse', 'Nice') });
    expect(getClip()?.source).toBe('Nice');

    await emitEvent('clip', 'finished');
    expect(getClip()?.source).toBe('Rinse');
  });

  it('raises the loop while the step downloads after its encouragement', async () => {
    const { clips, updateState, emitEvent, getLoop } = createFixture(['Nice']);
    clips.loadUri.mockReturnValue(new Promise(() => {}));
    await updateState({ mode: 'voice', ...createTask('Rinse', 'Nice') });

    await emitEvent('clip', 'finished');

    expect(getLoop()?.volume).toBe(1);
  });

  it('deletes an unplayable encouragement and speaks the step', async () => {
    const { clips, updateState, emitEvent, getClip } = createFixture(['Nice']);
    await updateState({ mode: 'voice', ...createTask('Rinse', 'Nice') });

    await emitEvent('clip', 'failed');

    expect(clips.deleteClip).toHaveBeenCalledWith('Nice');
    expect(getClip()?.source).toBe('Rinse');
  });

  it('sends no text to the server outside Voice', async () => {
    const { clips, updateState } = createFixture();

    await updateState({ mode: 'ambient', ...createTask('Wipe', null, ['Rinse']) });

    expect(clips.loadUri).not.toHaveBeenCalled();
  });

  it('omits an encouragement that is not cached', async () => {
    const { updateState, getClip } = createFixture();

    await updateState({ mode: 'voice', ...createTask('Rinse', 'Nice') });

    expect(getClip()?.source).toBe('Rinse');
  });

  it('repeats the step without its encouragement', async () => {
    const { controller, updateState, getClip } = createFixture(['Nice']);
    await updateState({ mode: 'voice', ...createTask('Rinse', 'Nice') });

    controller.replay();
    await flushPromises();

    expect(getClip()?.source).toBe('Rinse');
  });

  it('does not repeat a step when the state is set again', async () => {
    const { updateState, emitEvent, getClip } = createFixture();
    await updateState({ mode: 'voice' });
    await emitEvent('clip', 'finished');

    await updateState();

    expect(getClip()).toBeUndefined();
  });

  it('cuts the current clip at the next step', async () => {
    const { updateState, getClip } = createFixture();
    await updateState({ mode: 'voice' });

    await updateState(createTask('Rinse'));

    expect(getClip()?.source).toBe('Rinse');
  });

  it('does not speak a step whose download ends after the next step began', async () => {
    const { clips, updateState, getClip } = createFixture();
    const download = Promise.withResolvers<string>();
    clips.loadUri.mockImplementation(async (text) => (text === 'Wipe' ? download.promise : text));
    await updateState({ mode: 'voice' });
    await updateState(createTask('Rinse'));

    download.resolve('Wipe');
    await flushPromises();

    expect(getClip()?.source).toBe('Rinse');
  });

  it('downloads the current step before the later ones', async () => {
    const { clips, updateState } = createFixture();

    await updateState({ mode: 'voice', ...createTask('Wipe', null, ['Rinse', 'Dry']) });

    expect([...new Set(clips.loadUri.mock.calls.flat())]).toEqual(['Wipe', 'Rinse', 'Dry']);
  });

  it.each([
    [new ApiError('network_error', 'Network Error'), 'clipUnavailable'],
    [new ApiError('server_error', 'Status 402', 402), 'proRequired'],
  ])('reports "%s" once, as %s', async (error, expectedFailure) => {
    const { clips, onVoiceFailure, updateState } = createFixture();
    clips.loadUri.mockRejectedValue(error);

    await updateState({ mode: 'voice' });

    expect(onVoiceFailure.mock.calls).toEqual([[expectedFailure]]);
  });

  it('keeps speaking when a later step fails to download', async () => {
    const { clips, updateState, getClip } = createFixture();
    clips.loadUri.mockImplementation(async (text) => {
      if (text === 'Rinse') throw new ApiError('network_error', 'Network Error');
      return text;
    });

    await updateState({ mode: 'voice', ...createTask('Wipe', null, ['Rinse']) });

    expect(getClip()?.source).toBe('Wipe');
  });

  it('deletes a clip that the player cannot play', async () => {
    const { clips, updateState, emitEvent } = createFixture();
    await updateState({ mode: 'voice' });

    await emitEvent('clip', 'failed');

    expect(clips.deleteClip).toHaveBeenCalledWith('Wipe');
  });
});
