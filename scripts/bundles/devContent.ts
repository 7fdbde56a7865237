import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

export const APP_DIRECTORY = path.resolve(__dirname, '../../apps/mobile');

/** For each stand-in in dev/, bytes that survive minification and compilation to Hermes bytecode. */
export const DEV_MARKERS: Record<string, string | Buffer> = {
  'standInSource.ts': 'Stand-in audio',
  'standInAudioServices.ts': 'fakeAudioHost',
  'fakeHost.ts': "the fake host's behavior",
  // The longer clips start with the shortest one.
  clips: readFileSync(path.join(APP_DIRECTORY, 'dev/audio/clips/ticks-18s.mp3')),
};

/** Returns the keys of `DEV_MARKERS` that occur in any file under `exportDirectory`. */
export function findDevContent(exportDirectory: string): string[] {
  const contents = readdirSync(exportDirectory, { recursive: true, encoding: 'utf8' })
    .map((name) => path.join(exportDirectory, name))
    .filter((filePath) => statSync(filePath).isFile())
    .map((filePath) => readFileSync(filePath));
  return Object.entries(DEV_MARKERS)
    .filter(([, marker]) => contents.some((content) => content.includes(marker)))
    .map(([name]) => name);
}
