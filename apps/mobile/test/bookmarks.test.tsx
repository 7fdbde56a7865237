import { fireEvent, screen } from 'expo-router/testing-library';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { advanceTimers, pressControl, renderApp } from './renderApp';
import sampleFile from './savedData/bookmarks-v1.json';
import { buildBookmark } from './savedData/loadStores';

const STORAGE_KEY = 'mathani/v1/bookmarks/112';

const renderList = () =>
  renderApp('/bookmarks', {
    storageEntries: { [STORAGE_KEY]: JSON.stringify(buildBookmark('112:1', 'First note')) },
  });

const readStoredNote = ({ storage }) => JSON.parse(storage.entries.get(STORAGE_KEY)).note;

async function typeNote(text) {
  await pressControl('Edit the note on Al-Ikhlas 112:1');
  fireEvent.changeText(screen.getByLabelText('Note'), text);
}

async function swipeRow(translationX) {
  fireGestureHandler(getByGestureTestId('bookmark-swipe'), [
    { state: State.ACTIVE, translationX },
    { state: State.END, translationX },
  ]);
  await advanceTimers();
}

it('opens the note sheet after the verse picker has closed', async () => {
  await renderApp('/bookmarks');
  await pressControl('Add a bookmark');
  fireEvent.changeText(screen.getByLabelText('Verse number'), '5');
  await pressControl('Add');
  expect(screen.getByRole('heading', { name: 'Al-Fatiha 1:5' })).toBeTruthy();
});

it('saves a note without its surrounding whitespace', async () => {
  const services = await renderList();
  await typeNote(' Second note\n');
  await pressControl('Done');
  expect(readStoredNote(services)).toBe('Second note');
});

it('restores a note whose deletion was already saved', async () => {
  const services = await renderList();
  await typeNote('');
  await advanceTimers();
  expect(readStoredNote(services)).toBe('');
  await pressControl('Undo changes');
  expect(readStoredNote(services)).toBe('First note');
});

it('deletes from the note sheet after a confirmation', async () => {
  await renderList();
  await pressControl('Edit the note on Al-Ikhlas 112:1');
  await pressControl('Delete');
  expect(screen.getByText(/and its note will be deleted/)).toBeTruthy();
  await pressControl('Delete');
  expect(screen.getByText('No bookmarks yet')).toBeTruthy();
});

it('asks for a confirmation after a long swipe', async () => {
  await renderList();
  await swipeRow(-120);
  expect(screen.getByText('Delete this bookmark?')).toBeTruthy();
});

it.each([-40, 120])('ignores a swipe of %d px', async (translationX) => {
  await renderList();
  await swipeRow(translationX);
  expect(screen.queryByText('Delete this bookmark?')).toBeNull();
});

it('merges an imported file into the list', async () => {
  const { fileTransfer } = await renderList();
  fileTransfer.bytesToPick = Uint8Array.from(Buffer.from(JSON.stringify(sampleFile)));
  await pressControl('Import');
  expect(screen.getByText('4 bookmarks')).toBeTruthy();
});

it('reports a failed export', async () => {
  const { fileTransfer } = await renderList();
  fileTransfer.exportJsonFile = () => Promise.reject(new Error('no space left on device'));
  await pressControl('Export');
  expect(screen.getByText('Could not export the bookmarks')).toBeTruthy();
});
