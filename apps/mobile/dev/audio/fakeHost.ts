import type { AudioServices } from '@/services/audio';

/** Decides how each stream and download behaves. Its fields may be changed at any time. */
export interface FakeHost {
  behavior: 'resolve' | 'delay' | 'throw';
  delayMs: number;
}

async function waitForHost({ behavior, delayMs }: FakeHost): Promise<void> {
  if (behavior === 'throw') throw new Error("the fake host's behavior is 'throw'");
  if (behavior === 'delay') await new Promise((resolve) => setTimeout(resolve, delayMs));
}

/** Makes the streams and downloads of `services` wait for `host`. Downloaded files do not wait. */
export function applyFakeHost(services: AudioServices, host: FakeHost): AudioServices {
  const { audioSource, audioPlayer, audioFiles } = services;
  let latestLoadId = 0;

  return {
    audioSource,
    audioPlayer: {
      ...audioPlayer,
      loadTrack(track, onStatus) {
        const loadId = ++latestLoadId;
        if (/^(blob|file):/.test(track.uri)) return audioPlayer.loadTrack(track, onStatus);
        waitForHost(host).then(
          () => loadId === latestLoadId && audioPlayer.loadTrack(track, onStatus),
          () => onStatus({ state: 'failed', positionMs: 0, durationMs: 0 }),
        );
      },
      release() {
        latestLoadId += 1;
        audioPlayer.release();
      },
    },
    audioFiles: {
      ...audioFiles,
      createTransfer(request) {
        const transfer = audioFiles.createTransfer(request);
        return {
          ...transfer,
          async run() {
            const [outcome] = await Promise.all([transfer.run(), waitForHost(host)]);
            return outcome;
          },
        };
      },
    },
  };
}
