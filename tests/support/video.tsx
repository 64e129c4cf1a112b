import { useEffect, useMemo } from 'react';

/** The players that are mounted now. */
export const videoPlayers = new Set();

function useVideoPlayer(source, setup) {
  const sourceKey = JSON.stringify(source);
  const player = useMemo(() => {
    const createdPlayer = {
      source,
      playing: false,
      play: () => Object.assign(createdPlayer, { playing: true }),
      pause: () => Object.assign(createdPlayer, { playing: false }),
      addListener: () => ({ remove() {} }),
    };
    setup?.(createdPlayer);
    return createdPlayer;
    // eslint-disable-next-line react-hooks/exhaustive-deps -- expo-video also keys on the source.
  }, [sourceKey]);
  useEffect(() => {
    videoPlayers.add(player);
    return () => videoPlayers.delete(player);
  }, [player]);
  return player;
}

export const videoModule = { useVideoPlayer, VideoView: () => null };
