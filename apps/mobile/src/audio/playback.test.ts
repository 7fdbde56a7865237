import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { flushPromises } from '../../test/audio/fakeAudioPlayer';
import { createPlaybackFixture } from '../../test/audio/playbackFixture';
import { LOADING_TIMEOUT_MS } from './playback';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

describe('following the verse', () => {
  it('starts verse 1 with the opening', async () => {
    const { playFrom, player } = createPlaybackFixture();
    await playFrom(2, 1);
    expect(player).toMatchObject({ positionMs: 0, isPlaying: true });
  });

  it('starts any other verse at its own start', async () => {
    const { playFrom, player } = createPlaybackFixture();
    await playFrom(2, 3);
    expect(player).toMatchObject({ positionMs: 10_000, isPlaying: true });
  });

  it('reports the verse and the fraction of it that has been recited', async () => {
    const { playFrom, player, getState } = createPlaybackFixture();
    await playFrom(1, 1);
    await player.advanceTime(7_000);
    expect(getState()).toMatchObject({ status: 'playing', verse: 2, verseProgress: 0.25 });
  });

  it('seeks within the loaded surah without loading it again', async () => {
    const { playFrom, player } = createPlaybackFixture();
    await playFrom(1, 1);
    await playFrom(1, 5);
    expect(player.positionMs).toBe(18_000);
    expect(player.listeners).toHaveLength(1);
  });

  it('stays on the verse when a seek ends just before its start', async () => {
    const { playFrom, player, getState } = createPlaybackFixture();
    await playFrom(1, 3);
    player.positionMs -= 26;
    player.emitStatus('playing');
    expect(getState().verse).toBe(3);
  });

  it('stays paused when the verse changes during a pause', async () => {
    const { playFrom, player, getState } = createPlaybackFixture();
    await playFrom(1, 1);
    getState().pause();
    getState().seekToVerse(2);
    await flushPromises();
    expect(getState()).toMatchObject({ status: 'paused', verse: 2 });
    expect(player).toMatchObject({ positionMs: 6_000, isPlaying: false });
  });

  it('shows a pause and a resume from outside the app', async () => {
    const { playFrom, player, getState } = createPlaybackFixture();
    await playFrom(1, 1);
    player.emitStatus('paused');
    expect(getState().status).toBe('paused');
    player.play();
    await player.advanceTime(100);
    expect(getState().status).toBe('playing');
  });
});

describe('without usable timings', () => {
  it('plays from the start when the surah has none', async () => {
    const { playFrom, player, getState, services } = createPlaybackFixture();
    services.audioSource.getTimings = () => null;
    await playFrom(1, 5);
    await player.advanceTime(7_000);
    expect(player.positionMs).toBe(7_000);
    expect(getState()).toMatchObject({ status: 'playing', hasTimings: false, verse: 1 });
  });

  it.each([-2_001, 10_001])(
    'plays from the start when the duration is off by %i ms',
    async (offsetMs) => {
      const { playFrom, player, getState } = createPlaybackFixture();
      player.durationOffsetMs = offsetMs;
      await playFrom(1, 5);
      expect(player).toMatchObject({ positionMs: 0, isPlaying: true });
      expect(getState().hasTimings).toBe(false);
    },
  );
});

describe('at the end of a surah', () => {
  it('stops and releases the player when the switch is off', async () => {
    const { playFrom, player, getState } = createPlaybackFixture();
    await playFrom(1, 7);
    await player.advanceTime(5_000);
    expect(getState().status).toBe('idle');
    expect(player.track).toBeNull();
  });

  it('continues into the next surah at the same speed when the switch is on', async () => {
    const { playFrom, player, getState } = createPlaybackFixture({ continueNextSurah: true });
    await playFrom(1, 7);
    getState().setSpeed(1.25);
    await player.advanceTime(5_000);
    expect(getState()).toMatchObject({ status: 'playing', surah: 2, verse: 1 });
    expect(player.speed).toBe(1.25);
  });

  it('skips no surah when the end is reported twice', async () => {
    const { playFrom, player, getState } = createPlaybackFixture({ continueNextSurah: true });
    await playFrom(1, 7);
    await player.advanceTime(4_000);
    player.listeners[0]({ state: 'ended', positionMs: 30_000, durationMs: 30_000 });
    await player.advanceTime(100);
    expect(getState()).toMatchObject({ status: 'playing', surah: 2 });
  });

  it('stops after surah 114', async () => {
    const { playFrom, player, getState } = createPlaybackFixture({ continueNextSurah: true });
    await playFrom(114, 6);
    await player.advanceTime(5_000);
    expect(getState()).toMatchObject({ status: 'idle', surah: 114 });
  });
});

describe('choosing the file', () => {
  it('prefers a downloaded file to the stream', async () => {
    const { playFrom, player, services } = createPlaybackFixture();
    services.audioFiles.sizes.set('001.mp3', 1);
    await playFrom(1, 1);
    expect(player.track.uri).toBe('file:001.mp3');
  });

  it('moves from the stream to a file that has just been downloaded', async () => {
    const { playFrom, player, downloadSurah } = createPlaybackFixture();
    await playFrom(1, 1);
    await player.advanceTime(7_000);
    await downloadSurah(1);
    expect(player).toMatchObject({
      track: { uri: 'file:001.mp3' },
      positionMs: 7_000,
      isPlaying: true,
    });
  });

  it.each(['paused', 'failed'])(
    'resumes a %s stream from a file downloaded since',
    async (state) => {
      const { playFrom, player, downloadSurah, getState } = createPlaybackFixture();
      await playFrom(1, 3);
      player.emitStatus(state);
      await downloadSurah(1);
      expect(getState().status).toBe('paused');
      getState().resume();
      await flushPromises();
      expect(player).toMatchObject({
        track: { uri: 'file:001.mp3' },
        positionMs: 10_000,
        isPlaying: true,
      });
    },
  );

  it('is not interrupted by the download of another surah', async () => {
    const { playFrom, player, downloadSurah } = createPlaybackFixture();
    await playFrom(1, 1);
    await downloadSurah(2);
    expect(player.listeners).toHaveLength(1);
  });

  it('streams when the storage cannot be read', async () => {
    const { playFrom, player, services } = createPlaybackFixture();
    services.audioFiles.getLocalUri = () => Promise.reject(new Error('storage is unavailable'));
    await playFrom(1, 1);
    expect(player.track.uri).toBe('stream:001.mp3');
  });
});

describe('a slow or unreachable host', () => {
  it('ends in an error when the stream is refused', async () => {
    const { playFrom, player, getState } = createPlaybackFixture();
    player.streamBehavior = 'throw';
    await playFrom(1, 1);
    expect(getState()).toMatchObject({ status: 'error', isLocal: false });
  });

  it('stays loading until the timeout when the host does not answer', async () => {
    const { playFrom, player, getState } = createPlaybackFixture();
    player.streamBehavior = 'delay';
    await playFrom(1, 1);
    vi.advanceTimersByTime(LOADING_TIMEOUT_MS - 1);
    expect(getState().status).toBe('loading');
    vi.advanceTimersByTime(1);
    expect(getState().status).toBe('error');
  });

  it('does not play a track that loads after a pause', async () => {
    const { playFrom, player, getState } = createPlaybackFixture();
    player.streamBehavior = 'delay';
    await playFrom(1, 1);
    getState().pause();
    player.finishLoading();
    await vi.advanceTimersByTimeAsync(2 * LOADING_TIMEOUT_MS);
    expect(getState().status).toBe('paused');
    expect(player.isPlaying).toBe(false);
  });

  it('shows loading, then an error, when a stream stalls without an event', async () => {
    const { playFrom, player, getState } = createPlaybackFixture();
    await playFrom(1, 1);
    await player.advanceTime(1_000);
    vi.advanceTimersByTime(1_000);
    expect(getState().status).toBe('loading');
    vi.advanceTimersByTime(LOADING_TIMEOUT_MS);
    expect(getState().status).toBe('error');
  });

  it.each(['failed', 'ended'])(
    'resumes at the same verse when the stream has %s midway',
    async (state) => {
      const { playFrom, player, getState } = createPlaybackFixture({ continueNextSurah: true });
      await playFrom(1, 1);
      await player.advanceTime(11_000);
      player.emitStatus(state);
      expect(getState()).toMatchObject({ status: 'error', surah: 1, verse: 3 });
      getState().resume();
      await flushPromises();
      expect(player).toMatchObject({ positionMs: 10_000, isPlaying: true });
    },
  );
});
