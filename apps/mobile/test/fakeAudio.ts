import type { Audio, AudioListener } from '../src/services/types';

/** A player's position changes only by a seek. Tests report progress through `listener`. */
export type FakeAudioPlayer = {
  uri: string;
  listener: AudioListener;
  isPlaying: boolean;
  positionSec: number;
  volume: number;
};

/** Keeps the players that have not been released in `players`. */
export function createFakeAudio(players: Set<FakeAudioPlayer>): Audio {
  return {
    createPlayer(uri, listener) {
      const player = { uri, listener, isPlaying: false, positionSec: 0, volume: 1 };
      players.add(player);
      return {
        playFrom: (positionSec) => Object.assign(player, { isPlaying: true, positionSec }),
        pause: () => Object.assign(player, { isPlaying: false }),
        setVolume: (volume) => Object.assign(player, { volume }),
        release: () => players.delete(player),
      };
    },
  };
}
