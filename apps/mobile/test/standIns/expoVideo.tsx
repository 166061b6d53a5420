import { createElement, useMemo } from 'react';

type FakePlayer = { uri: string; playing: boolean; play: () => void };

function createPlayer(uri: string): FakePlayer {
  const player: FakePlayer = {
    uri,
    playing: false,
    play: () => {
      player.playing = true;
    },
  };
  return player;
}

export function useVideoPlayer(uri: string): FakePlayer {
  return useMemo(() => createPlayer(uri), [uri]);
}

/** A host element whose `player` prop has the file's `uri` and whether it is `playing`. */
export function VideoView(props: { player: FakePlayer }) {
  return createElement('VideoView', props);
}
