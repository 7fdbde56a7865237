import { beforeEach, expect, it, vi } from 'vitest';
import { createFollowController, IDLE_TIMEOUT_MS } from './followController';

let state;
let animateToVerse;
let controller;

function updatePlayback(patch) {
  const previousState = state;
  state = { ...state, ...patch };
  controller.handlePlaybackChange(state, previousState);
}

beforeEach(() => {
  vi.useFakeTimers();
  state = { status: 'playing', surah: 2, verse: 1, hasTimings: true, verseProgress: 0 };
  animateToVerse = vi.fn();
  controller = createFollowController({
    surah: 2,
    isInitiallySuspended: false,
    getPlaybackState: () => state,
    animateToVerse,
    onSuspensionChange: () => {},
  });
});

it('follows the recited verse', () => {
  updatePlayback({ verse: 2 });
  expect(animateToVerse).toHaveBeenCalledWith(2, 0);
});

it.each([{ surah: 3 }, { hasTimings: false }, { status: 'error' }])(
  'does not follow after %j',
  (patch) => {
    updatePlayback(patch);
    expect(animateToVerse).not.toHaveBeenCalled();
  },
);

it('stops following when the user scrolls', () => {
  controller.handleUserScroll();
  updatePlayback({ verse: 2 });
  expect(animateToVerse).not.toHaveBeenCalled();
});

it('resumes after the idle timeout', () => {
  controller.handleUserScroll();
  vi.advanceTimersByTime(IDLE_TIMEOUT_MS);
  expect(animateToVerse).toHaveBeenCalledWith(1, 0);
});

it('restarts the idle timeout while the list is still moving', () => {
  controller.handleUserScroll();
  vi.advanceTimersByTime(IDLE_TIMEOUT_MS - 1);
  controller.handleScroll();
  vi.advanceTimersByTime(IDLE_TIMEOUT_MS - 1);
  expect(animateToVerse).not.toHaveBeenCalled();
});

it('does not move the list under a resting finger', () => {
  controller.setContact('drag', true);
  controller.handleUserScroll();
  vi.advanceTimersByTime(3 * IDLE_TIMEOUT_MS);
  updatePlayback({ verse: 2 });
  expect(animateToVerse).not.toHaveBeenCalled();
});

it.each(['paused', 'loading'])('leaves the user reading while the status is %s', (status) => {
  state = { ...state, status };
  controller.handleUserScroll();
  vi.advanceTimersByTime(3 * IDLE_TIMEOUT_MS);
  expect(animateToVerse).not.toHaveBeenCalled();
});

it('resumes when playback starts again', () => {
  state = { ...state, status: 'paused' };
  controller.handleUserScroll();
  updatePlayback({ status: 'playing' });
  expect(animateToVerse).toHaveBeenCalledWith(1, 0);
});
