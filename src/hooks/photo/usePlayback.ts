import { useCallback, useEffect, useState } from 'react';
import { SECOND_MS } from '../../constants/time';
import type { SlidePositions } from '../../domain/photo/slides';
import { useIsScreenVisible } from '../useIsScreenVisible';
import { useKeepAwake } from '../useKeepAwake';
import { useSetting } from '../useSetting';

const AUTOMATIC_FADE_MS = 900;
const MANUAL_FADE_MS = 250;

export type Playback = {
  positions: SlidePositions;
  fadeMs: number;
  isPlaying: boolean;
  togglePlaying: () => void;
  /** `offset` is -1 for the previous photo and 1 for the next. It restarts the interval. */
  stepSlide: (offset: number) => void;
  finishFade: () => void;
};

/** Advances at the slide interval, and keeps the screen awake, while playing and visible. */
export function usePlayback(photoCount: number): Playback {
  const intervalMs = useSetting('slideInterval') * SECOND_MS;
  const [positions, setPositions] = useState({ shown: 0, target: 0 });
  const [fadeMs, setFadeMs] = useState(AUTOMATIC_FADE_MS);
  const [isPlaying, setIsPlaying] = useState(true);
  const isAdvancing = useIsScreenVisible() && isPlaying && photoCount > 1;
  useKeepAwake(isPlaying);

  const startFade = useCallback((offset: number, durationMs: number) => {
    setFadeMs(durationMs);
    setPositions(({ target }) => ({ shown: target, target: target + offset }));
  }, []);

  const finishFade = useCallback(
    () => setPositions(({ target }) => ({ shown: target, target })),
    [],
  );

  useEffect(() => {
    if (!isAdvancing) {
      return undefined;
    }
    const timeout = setTimeout(
      () => startFade(1, AUTOMATIC_FADE_MS),
      intervalMs,
    );
    return () => clearTimeout(timeout);
  }, [intervalMs, isAdvancing, positions.target, startFade]);

  return {
    positions,
    fadeMs,
    isPlaying,
    finishFade,
    togglePlaying: () => setIsPlaying(wasPlaying => !wasPlaying),
    stepSlide: offset => startFade(offset, MANUAL_FADE_MS),
  };
}
