import { getSurah } from '@mathani/content';
import { getRemoteKey, type AudioServices, type PlayerStatus } from '@/services/audio';

export interface TrackListener {
  onResolve: (isLocal: boolean) => void;
  onLoad: (durationMs: number) => void;
  /** Called only after `onLoad`, and never during a seek. */
  onStatus: (status: PlayerStatus) => void;
  onSeekEnd: () => void;
  onError: () => void;
}

export interface TrackSession {
  /** Does nothing until the track has loaded. */
  seekTo: (positionMs: number) => void;
  /** Does nothing until the track has loaded, or during a seek. */
  play: () => void;
  close: () => void;
}

/**
 * Loads `surah` into the player, from its downloaded file if there is one. `listener` receives
 * nothing from a superseded seek, and nothing at all after `close`.
 */
export function openTrackSession(
  { audioSource, audioPlayer, audioFiles }: AudioServices,
  surah: number,
  listener: TrackListener,
): TrackSession {
  let phase: 'loading' | 'seeking' | 'ready' | 'closed' = 'loading';
  let latestSeekId = 0;

  function reportError(): void {
    if (phase !== 'closed') listener.onError();
  }

  function handleStatus(status: PlayerStatus): void {
    if (status.state === 'failed') {
      reportError();
    } else if (phase === 'ready') {
      listener.onStatus(status);
    } else if (phase === 'loading' && status.durationMs > 0) {
      phase = 'ready';
      listener.onLoad(status.durationMs);
    }
  }

  async function loadTrack(): Promise<void> {
    const [localUri] = await Promise.all([
      // Unreadable storage must not prevent streaming.
      audioFiles.getLocalUri(getRemoteKey(surah)).catch(() => null),
      audioPlayer.activateSession(),
    ]);
    if (phase === 'closed') return;
    listener.onResolve(localUri !== null);
    const { nameEn, nameAr } = getSurah(surah);
    const { reciterName } = audioSource;
    const track = {
      uri: localUri ?? audioSource.getAudioUrl(surah),
      title: `${nameEn} · ${nameAr}`,
      artist: `${reciterName.en} · ${reciterName.ar}`,
    };
    audioPlayer.loadTrack(track, handleStatus);
  }

  async function seekPlayer(positionMs: number): Promise<void> {
    phase = 'seeking';
    const seekId = ++latestSeekId;
    await audioPlayer.seekTo(positionMs);
    if (phase !== 'seeking' || seekId !== latestSeekId) return;
    phase = 'ready';
    listener.onSeekEnd();
  }

  loadTrack().catch(reportError);

  return {
    seekTo(positionMs) {
      if (phase === 'ready' || phase === 'seeking') seekPlayer(positionMs).catch(reportError);
    },
    play() {
      try {
        if (phase === 'ready') audioPlayer.play();
      } catch {
        // iOS throws when it cannot activate the audio session, as during a call.
        reportError();
      }
    },
    close() {
      phase = 'closed';
      audioPlayer.pause();
    },
  };
}
