import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { createExpoPlayer } from './expoPlayer';

// The native module loads only on a phone. The values below follow its Kotlin and Swift source.
vi.mock('expo-audio', () => ({
  createAudioPlayer: vi.fn(),
  setAudioModeAsync: vi.fn(),
  setIsAudioActiveAsync: async () => {},
}));

afterEach(() => void vi.clearAllMocks());

const track = { uri: 'file:001.mp3', title: 'Al-Fatiha', artist: 'Reciter' };

function createFixture() {
  const listeners = new Set();
  const nativePlayer = {
    paused: true,
    currentStatus: { currentTime: 0, duration: 0, playing: false, isBuffering: false },
    addListener(_, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    pause: vi.fn(),
    replace: vi.fn(),
    seekTo: vi.fn(),
    remove: vi.fn(),
    release: vi.fn(),
    setActiveForLockScreen: vi.fn(),
    updateLockScreenMetadata: vi.fn(),
  };
  createAudioPlayer.mockReturnValue(nativePlayer);
  const player = createExpoPlayer();
  const onStatus = vi.fn();
  player.loadTrack(track, onStatus);
  const emitEvent = (event = {}) => listeners.forEach((listener) => listener(event));
  return { player, nativePlayer, onStatus, emitEvent };
}

describe('status', () => {
  it.each([
    ['Android while it buffers', { paused: true, playing: true, isBuffering: true }, 'buffering'],
    ['iOS while it buffers', { paused: false, playing: false, isBuffering: true }, 'buffering'],
    ['a browser that buffers', { paused: false, playing: false, isBuffering: false }, 'buffering'],
    ['a pause for a call', { paused: true, playing: false, isBuffering: false }, 'paused'],
    ['audible playback', { paused: false, playing: true, isBuffering: false }, 'playing'],
  ])('recognizes %s', (_, { paused, ...status }, expectedState) => {
    const { nativePlayer, onStatus, emitEvent } = createFixture();
    nativePlayer.paused = paused;
    Object.assign(nativePlayer.currentStatus, status);
    emitEvent();
    expect(onStatus.mock.lastCall[0].state).toBe(expectedState);
  });

  it.each([
    [{ error: 'Source error' }, 'failed'],
    [{ didJustFinish: true }, 'ended'],
  ])('takes %j from the event, which alone holds it', (event, expectedState) => {
    const { onStatus, emitEvent } = createFixture();
    emitEvent(event);
    expect(onStatus.mock.lastCall[0].state).toBe(expectedState);
  });

  it('does not report the position or duration of a replaced track', () => {
    const { onStatus, emitEvent } = createFixture();
    emitEvent({ currentTime: 40, duration: 50, playing: true });
    expect(onStatus).toHaveBeenLastCalledWith({ state: 'paused', positionMs: 0, durationMs: 0 });
  });
});

it('plays in silent mode and in the background', async () => {
  await createFixture().player.activateSession();
  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'doNotMix',
  });
});

it('keeps one native player and its lock-screen controls across tracks', () => {
  const { player, nativePlayer } = createFixture();
  player.loadTrack({ ...track, title: 'Al-Baqara' }, () => {});
  expect(createAudioPlayer).toHaveBeenCalledOnce();
  expect(nativePlayer.setActiveForLockScreen).toHaveBeenCalledOnce();
  expect(nativePlayer.updateLockScreenMetadata.mock.lastCall[0].title).toBe('Al-Baqara');
});

it('seeks with no tolerance', async () => {
  const { player, nativePlayer } = createFixture();
  await player.seekTo(1_500);
  expect(nativePlayer.seekTo).toHaveBeenCalledWith(1.5, 0, 0);
});

it('reports nothing after it is released', () => {
  const { player, nativePlayer, onStatus, emitEvent } = createFixture();
  player.release();
  emitEvent();
  expect(nativePlayer.release).toHaveBeenCalledOnce();
  expect(onStatus).not.toHaveBeenCalled();
});
