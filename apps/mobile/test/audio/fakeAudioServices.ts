import { FakeAudioFiles } from './fakeAudioFiles';
import { FakeAudioPlayer } from './fakeAudioPlayer';
import { createFakeAudioSource } from './fakeAudioSource';

export function createFakeAudioServices() {
  return {
    audioSource: createFakeAudioSource(),
    audioPlayer: new FakeAudioPlayer(),
    audioFiles: new FakeAudioFiles(),
  };
}
