import {
  createAudioPlayer,
  setAudioModeAsync,
  setIsAudioActiveAsync,
  type AudioStatus,
  type AudioPlayer as ExpoPlayer,
} from 'expo-audio';
import { PLAYER_STATUS_INTERVAL_MS, type AudioPlayer, type PlayerStatus } from '@/services/audio';

const PLAYER_OPTIONS = {
  updateInterval: PLAYER_STATUS_INTERVAL_MS,
  // By default iOS deactivates the session at a track's end, and then suspends a locked app.
  keepAudioSessionActive: true,
};

/**
 * A queued `event` may describe a replaced track or a position before a seek, so only its one-time
 * fields are used. The rest is read from `player`.
 */
function readPlayerStatus(player: ExpoPlayer, event: AudioStatus): PlayerStatus {
  const { currentTime, duration, isBuffering, playing } = player.currentStatus;

  function getState(): PlayerStatus['state'] {
    if (event.error) return 'failed';
    if (event.didJustFinish) return 'ended';
    // Android sets `paused` while it buffers, and browsers never set `isBuffering`.
    if (isBuffering) return 'buffering';
    if (player.paused) return 'paused';
    return playing ? 'playing' : 'buffering';
  }

  return { state: getState(), positionMs: currentTime * 1000, durationMs: duration * 1000 };
}

interface ExpoPlayerOptions {
  /** Also reports the status on a timer, for a platform whose events are too far apart. */
  pollIntervalMs?: number;
}

/**
 * One native player serves consecutive tracks. Releasing it stops Android's foreground service,
 * which cannot be started again while the screen is locked.
 */
export function createExpoPlayer({ pollIntervalMs }: ExpoPlayerOptions = {}): AudioPlayer {
  let player: ExpoPlayer | null = null;
  let unsubscribe: (() => void) | null = null;

  function subscribe(target: ExpoPlayer, onStatus: (status: PlayerStatus) => void): () => void {
    const reportStatus = (event: AudioStatus): void => onStatus(readPlayerStatus(target, event));
    const subscription = target.addListener('playbackStatusUpdate', reportStatus);
    const timer = pollIntervalMs
      ? setInterval(() => reportStatus(target.currentStatus), pollIntervalMs)
      : undefined;
    return () => {
      subscription.remove();
      clearInterval(timer);
    };
  }

  return {
    async activateSession() {
      await Promise.all([
        setAudioModeAsync({
          playsInSilentMode: true,
          shouldPlayInBackground: true,
          interruptionMode: 'doNotMix',
        }),
        setIsAudioActiveAsync(true),
      ]);
    },
    loadTrack({ uri, title, artist }, onStatus) {
      unsubscribe?.();
      if (player) {
        player.pause();
        player.updateLockScreenMetadata({ title, artist });
      } else {
        player = createAudioPlayer(null, PLAYER_OPTIONS);
        player.setActiveForLockScreen(true, { title, artist });
      }
      unsubscribe = subscribe(player, onStatus);
      player.replace({ uri });
    },
    play() {
      if (player?.paused) player.play();
    },
    pause: () => player?.pause(),
    // Without zero tolerances, iOS may seek into another verse.
    seekTo: async (positionMs) => player?.seekTo(positionMs / 1000, 0, 0),
    // Browsers preserve the pitch only at 'high'.
    setSpeed: (speed) => player?.setPlaybackRate(speed, 'high'),
    release() {
      unsubscribe?.();
      unsubscribe = null;
      player?.pause();
      player?.remove();
      player?.release();
      player = null;
      // iOS rejects while its audio output is still draining, and deactivates the session anyway.
      setIsAudioActiveAsync(false).catch(() => undefined);
    },
  };
}
