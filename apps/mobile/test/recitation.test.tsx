import { act, fireEvent, screen } from 'expo-router/testing-library';
import { getFakeVerseStart, VERSE_MS } from './audio/fakeAudioSource';
import { advanceTimers, pressControl, renderApp } from './renderApp';

const CONNECTION_MESSAGE = 'Recitation needs a connection or a download';

const advanceAudio = (audioPlayer, ms) => act(() => audioPlayer.advanceTime(ms));

describe('the play bar', () => {
  it("starts at the Reader's verse and follows the recitation", async () => {
    const { audioPlayer } = await renderApp('/surah/1?verse=3');
    await pressControl('Play');
    expect(audioPlayer.positionMs).toBe(getFakeVerseStart(3));
    await advanceAudio(audioPlayer, VERSE_MS);
    expect(screen.getByText('Verse 4 of 7')).toBeOnTheScreen();
  });

  it('seeks to the next verse', async () => {
    const { audioPlayer } = await renderApp('/surah/1');
    await pressControl('Play');
    await pressControl('Next verse');
    expect(audioPlayer.positionMs).toBe(getFakeVerseStart(2));
  });

  it('shows a spinner, then the connection message, when the host hangs', async () => {
    const { audioPlayer } = await renderApp('/surah/1');
    audioPlayer.streamBehavior = 'delay';
    await pressControl('Play');
    expect(screen.getByRole('button', { name: 'Pause' })).toBeBusy();
    await advanceTimers(20_000);
    expect(screen.getByText(CONNECTION_MESSAGE)).toBeOnTheScreen();
  });

  it('does not blame the connection when a downloaded file fails', async () => {
    const { audioPlayer, audioFiles } = await renderApp('/surah/1');
    audioFiles.sizes.set('001.mp3', 1);
    await pressControl('Play');
    act(() => audioPlayer.emitStatus('failed'));
    expect(screen.getByText(/The download could not be played/)).toBeOnTheScreen();
  });

  it('disables the controls that need timings when the file does not match them', async () => {
    const { audioPlayer } = await renderApp('/surah/1?verse=3');
    audioPlayer.durationOffsetMs = 60_000;
    await pressControl('Play');
    expect(screen.getByText(/without following/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Next verse' })).toBeDisabled();
    await pressControl(/^Repeat and speed/);
    expect(screen.getByText(/Repeating needs verse timings/)).toBeOnTheScreen();
  });

  it('takes the Reader into the next surah when the switch is on', async () => {
    const { audioPlayer } = await renderApp('/surah/1?verse=7');
    await pressControl('Continue into next surah', 'switch');
    await pressControl('Play');
    await advanceAudio(audioPlayer, VERSE_MS);
    await advanceTimers();
    expect(screen).toHavePathname('/surah/2');
  });

  it('repeats a range that is typed in Arabic digits', async () => {
    const { audioPlayer } = await renderApp('/surah/1?verse=2', { settings: { uiLanguage: 'ar' } });
    await pressControl(/^التكرار والسرعة/);
    fireEvent.changeText(screen.getByLabelText('إلى الآية'), '٣');
    await pressControl('عدد المرات: زيادة');
    await pressControl('بدء التكرار');
    await advanceAudio(audioPlayer, 2 * VERSE_MS);
    expect(screen.getByText('التكرار ٢ من ٤')).toBeOnTheScreen();
  });
});

describe('the slim bar', () => {
  async function playInAnotherTab() {
    const services = await renderApp('/surah/18?verse=10');
    await pressControl('Play');
    await pressControl('Topics', 'tab');
    return services;
  }

  it('leads back to the recited verse', async () => {
    await playInAnotherTab();
    await pressControl('Go to the recitation, Al-Kahf 18:10');
    expect(screen).toHavePathnameWithParams('/surah/18?verse=10');
  });

  it('stops the recitation and disappears', async () => {
    const { audioPlayer } = await playInAnotherTab();
    await pressControl('Stop the recitation');
    expect(audioPlayer.track).toBeNull();
    expect(screen.queryByTestId('now-playing-bar')).toBeNull();
  });
});

describe('the download manager', () => {
  it('shows progress, then the size and the space used', async () => {
    const { audioFiles } = await renderApp('/downloads');
    audioFiles.defaultBehavior = 'delay';
    await pressControl('Download Al-Fatiha');
    expect(screen.getByText('Downloading · 50% · 1 MB')).toBeOnTheScreen();
    audioFiles.finishTransfer();
    await advanceTimers();
    expect(screen.getByText('Downloaded · 2 MB')).toBeOnTheScreen();
    expect(screen.getByText('Fake reciter · 2 MB used')).toBeOnTheScreen();
  });

  it('offers Retry after a failure', async () => {
    const { audioFiles } = await renderApp('/downloads');
    audioFiles.defaultBehavior = 'throw';
    await pressControl('Download Al-Fatiha');
    audioFiles.defaultBehavior = 'resolve';
    await pressControl('Retry Al-Fatiha');
    expect(audioFiles.listNames()).toEqual(['001.mp3']);
  });

  it('downloads everything only after the warning is accepted', async () => {
    const { audioFiles } = await renderApp('/downloads');
    await pressControl('Download all');
    expect(screen.getByText(/about 29 hours of audio/)).toBeOnTheScreen();
    expect(audioFiles.requests).toEqual([]);
    await pressControl('Download');
    expect(screen.getByText('114 of 114 surahs')).toBeOnTheScreen();
  });
});
