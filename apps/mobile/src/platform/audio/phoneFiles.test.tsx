import { Directory, File, Paths } from 'expo-file-system';
import path from 'node:path';
import { createAudioStores } from '@/stores/audioStores';
import { createFakeAudioServices } from '../../../test/audio/fakeAudioServices';
import { createPhoneFiles } from './phoneFiles';

// expo-file-system's JavaScript runs here on its own in-memory mock, whose download writes nothing.
// Each test therefore supplies the result of the native task.
const mockPath = path.join(require.resolve('expo-file-system/package.json'), '../mocks/FileSystem');
const nativeTask = jest.requireActual(mockPath).FileSystemDownloadTask.prototype;
const DIRECTORY_PATH = 'recitation/test';
const directory = new Directory(Paths.document, DIRECTORY_PATH);

const listNames = () => directory.list().map(({ name }) => name);
const settleTransfers = () => jest.advanceTimersByTimeAsync(0);

function writeFile(file, content) {
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  return file.uri;
}

/** The next native download writes `content`, then ends with the result of `finish`. */
function mockNativeDownload(content, finish = (uri) => uri) {
  return jest.spyOn(nativeTask, 'start').mockImplementationOnce(async function (_, file) {
    return finish(writeFile(file, content), this);
  });
}

async function downloadFirstSurah() {
  const services = { ...createFakeAudioServices(), audioFiles: createPhoneFiles(DIRECTORY_PATH) };
  const { downloads } = createAudioStores(services, { shouldContinueNextSurah: () => false });
  await downloads.getState().downloadSurah(1);
  await settleTransfers();
  return downloads.getState;
}

async function downloadAndPause(resumeData) {
  let resolveDownload;
  mockNativeDownload('ID3', () => new Promise((resolve) => (resolveDownload = resolve)));
  jest.spyOn(nativeTask, 'pause').mockImplementation(() => {
    resolveDownload(null);
    return { resumeData };
  });
  const getState = await downloadFirstSurah();
  getState().pauseQueue();
  await settleTransfers();
  return getState;
}

beforeEach(() => void jest.useFakeTimers());
afterEach(() => {
  jest.restoreAllMocks();
  if (directory.exists) directory.delete();
});

it('renames a complete download, and records a relative path', async () => {
  mockNativeDownload('ID3 audio');
  const getState = await downloadFirstSurah();
  expect(getState().files[0]).toMatchObject({ bytes: 9, localPath: 'recitation/test/001.mp3' });
  expect(listNames()).toEqual(['001.mp3']);
});

it.each([
  ['an HTML page', '<html>', undefined],
  ['a cut connection', 'ID3', () => Promise.reject(new Error('unexpected end of stream'))],
  ['a task that never settles', 'ID3', () => new Promise(() => {})],
])('fails and deletes the partial file after %s', async (_, content, finish) => {
  mockNativeDownload(content, finish);
  const getState = await downloadFirstSurah();
  await jest.advanceTimersByTimeAsync(30_000);
  expect(getState().files[0].state).toBe('failed');
  expect(listNames()).toEqual([]);
});

it('names a full disk when the failed file is larger than the free space', async () => {
  mockNativeDownload('ID3', (_, task) => {
    task.emit('progress', { bytesWritten: 3, totalBytes: Paths.availableDiskSpace + 1 });
    throw new Error('write failed');
  });
  const getState = await downloadFirstSurah();
  expect(getState().files[0].failure).toBe('storageFull');
});

it('resumes a paused task with its resume data', async () => {
  const getState = await downloadAndPause('3');
  const resume = jest.spyOn(nativeTask, 'resume').mockImplementation(async (_, file) => file.uri);
  getState().resumeQueue();
  await settleTransfers();
  expect(resume.mock.lastCall[2]).toBe('3');
  expect(listNames()).toEqual(['001.mp3']);
});

it('starts again when a paused task has no resume data', async () => {
  const getState = await downloadAndPause(null);
  mockNativeDownload('ID3 audio');
  getState().resumeQueue();
  await settleTransfers();
  expect(listNames()).toEqual(['001.mp3']);
});

it('deletes the partial file that a kill left behind', async () => {
  writeFile(new File(directory, '001.mp3'), 'ID3');
  writeFile(new File(directory, '002.mp3.part'), 'ID3');
  expect(await createPhoneFiles(DIRECTORY_PATH).scanFiles()).toHaveLength(1);
  expect(listNames()).toEqual(['001.mp3']);
});

it('finds a file only for the recording that downloaded it', async () => {
  const uri = writeFile(new File(directory, '001.mp3'), 'ID3');
  expect(await createPhoneFiles(DIRECTORY_PATH).getLocalUri('001.mp3')).toBe(uri);
  expect(await createPhoneFiles('recitation/other').getLocalUri('001.mp3')).toBeNull();
});
