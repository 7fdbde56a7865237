import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { createAudioStores } from '@/stores/audioStores';
import { createFakeAudioServices } from '../../test/audio/fakeAudioServices';
import { STALL_TIMEOUT_MS } from './downloadJob';
import { countDownloadedFiles, sumUsedBytes } from './downloadState';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const settleTransfers = () => vi.advanceTimersByTimeAsync(0);

function createFixture(defaultBehavior = 'resolve') {
  const services = createFakeAudioServices();
  services.audioFiles.defaultBehavior = defaultBehavior;
  const { getState } = createAudioStores(services, {
    shouldContinueNextSurah: () => false,
  }).downloads;
  return { files: services.audioFiles, getState, getFile: (surah) => getState().files[surah - 1] };
}

describe('one download', () => {
  it('reports progress, then the stored file', async () => {
    const { files, getState, getFile } = createFixture('delay');
    await getState().downloadSurah(1);
    expect(getFile(1)).toMatchObject({ state: 'downloading', progress: 0.5, localPath: null });
    files.finishTransfer();
    await settleTransfers();
    expect(getFile(1)).toMatchObject({
      state: 'downloaded',
      bytes: 2_000_000,
      localPath: '001.mp3',
    });
  });

  it('starts one transfer for two presses', async () => {
    const { files, getState } = createFixture();
    await Promise.all([getState().downloadSurah(1), getState().downloadSurah(1)]);
    await settleTransfers();
    expect(files.requests).toHaveLength(1);
  });

  it.each([
    ['throw', 'network'],
    ['delay', 'network'],
    ['html', 'notAudio'],
    ['storageFull', 'storageFull'],
  ])(
    "fails and leaves no partial file when the transfer's behavior is %s",
    async (behavior, failure) => {
      const { files, getState, getFile } = createFixture(behavior);
      await getState().downloadSurah(1);
      await vi.advanceTimersByTimeAsync(STALL_TIMEOUT_MS);
      expect(getFile(1)).toMatchObject({ state: 'failed', failure, bytes: 0 });
      expect(files.listNames()).toEqual([]);
    },
  );

  it('does not time out while bytes keep arriving', async () => {
    const { files, getState, getFile } = createFixture('delay');
    await getState().downloadSurah(1);
    vi.advanceTimersByTime(STALL_TIMEOUT_MS - 1_000);
    files.requests[0].onProgress({ receivedBytes: 1_500_000, totalBytes: null });
    vi.advanceTimersByTime(STALL_TIMEOUT_MS - 1_000);
    expect(getFile(1)).toMatchObject({ state: 'downloading', bytes: 1_500_000 });
  });

  it('succeeds on a retry', async () => {
    const { files, getState, getFile } = createFixture('throw');
    await getState().downloadSurah(1);
    await settleTransfers();
    files.defaultBehavior = 'resolve';
    await getState().downloadSurah(1);
    await settleTransfers();
    expect(getFile(1)).toMatchObject({ state: 'downloaded', failure: null });
  });

  it('ignores progress that arrives after a cancel', async () => {
    const { files, getState, getFile } = createFixture('delay');
    await getState().downloadSurah(1);
    getState().cancelDownload(1);
    files.requests[0].onProgress({ receivedBytes: 1, totalBytes: 2 });
    expect(getFile(1)).toMatchObject({ state: 'notDownloaded', bytes: 0 });
  });
});

describe('the queue', () => {
  it('downloads every surah that is missing', async () => {
    const { files, getState } = createFixture();
    files.sizes.set('002.mp3', 5);
    await getState().downloadAll();
    await settleTransfers();
    expect(files.requests).toHaveLength(113);
    expect(sumUsedBytes(getState())).toBe(226_000_005);
  });

  it('goes on after a failure', async () => {
    const { files, getState, getFile } = createFixture();
    files.behaviorByRemoteKey['002.mp3'] = 'throw';
    await getState().downloadAll();
    await settleTransfers();
    expect(getFile(2).state).toBe('failed');
    expect(countDownloadedFiles(getState())).toBe(113);
  });

  it('goes on after a cancelled transfer that never settles', async () => {
    const { files, getState } = createFixture('delay');
    await getState().downloadAll();
    getState().cancelDownload(1);
    expect(files.listNames()).toEqual(['002.mp3.part']);
  });

  it('keeps the partial file through a long pause', async () => {
    const { files, getState, getFile } = createFixture('delay');
    await getState().downloadAll();
    getState().pauseQueue();
    await vi.advanceTimersByTimeAsync(10 * STALL_TIMEOUT_MS);
    expect(getFile(1)).toMatchObject({ state: 'downloading', progress: 0.5 });
    expect(files.listNames()).toEqual(['001.mp3.part']);
  });

  it.each([
    ['after', settleTransfers],
    ['before', () => {}],
  ])('resumes the same transfer %s the pause has settled', async (_, waitForPause) => {
    const { files, getState, getFile } = createFixture('delay');
    await getState().downloadSurah(1);
    getState().pauseQueue();
    await waitForPause();
    getState().resumeQueue();
    await settleTransfers();
    files.finishTransfer();
    await settleTransfers();
    expect(getFile(1).state).toBe('downloaded');
    expect(files.requests).toHaveLength(1);
  });

  it('keeps only complete files when it is cancelled', async () => {
    const { files, getState } = createFixture();
    files.behaviorByRemoteKey['002.mp3'] = 'delay';
    await getState().downloadAll();
    await settleTransfers();
    getState().pauseQueue();
    getState().cancelQueue();
    await settleTransfers();
    expect(files.listNames()).toEqual(['001.mp3']);
    expect(getState()).toMatchObject({ queue: [], isPaused: false });
  });
});

describe('the list', () => {
  it('matches the storage after a kill in mid-download', async () => {
    const { files, getState, getFile } = createFixture();
    files.sizes.set('001.mp3', 700).set('002.mp3.part', 300);
    await getState().loadFiles();
    expect([getFile(1).state, getFile(2).state]).toEqual(['downloaded', 'notDownloaded']);
    expect(sumUsedBytes(getState())).toBe(700);
  });

  it('frees the space of a deleted file', async () => {
    const { files, getState } = createFixture();
    files.sizes.set('001.mp3', 700);
    await getState().loadFiles();
    await getState().deleteDownload(1);
    expect(files.listNames()).toEqual([]);
    expect(sumUsedBytes(getState())).toBe(0);
  });

  it('keeps the entry of a file that could not be deleted', async () => {
    const { files, getState, getFile } = createFixture();
    files.sizes.set('001.mp3', 700);
    files.deleteFile = () => Promise.reject(new Error('file is locked'));
    await getState().loadFiles();
    await expect(getState().deleteDownload(1)).rejects.toThrow('file is locked');
    expect(getFile(1).state).toBe('downloaded');
  });
});
