import { useRef } from 'react';
import { useServices } from '../../context/ServicesContext';
import { refreshSightings, type Sightings } from '../../domain/qr/sightings';

type SightingController = {
  handleDetect: (contents: string[]) => void;
  resumeScanning: () => void;
  /** Reports no code until `task`, which must not reject, has resolved. */
  pauseScanningUntil: (task: Promise<void>) => Promise<void>;
};

/**
 * Turns the detections of every frame into one `onScan` call per sighting. After a
 * call, further codes wait for `resumeScanning`.
 */
export function useSightings(
  onScan: (content: string) => void,
): SightingController {
  const { clock } = useServices();
  const sightingsRef = useRef<Sightings>(new Map());
  // A ref, because the next frame can arrive before React renders the result.
  const shownContentRef = useRef<string>(undefined);
  const isPausedRef = useRef(false);

  function handleDetect(contents: string[]): void {
    const nowMs = clock.getMonotonicTimeMs();
    const sightings = refreshSightings(sightingsRef.current, contents, nowMs);
    sightingsRef.current = sightings;
    const newContent = contents.find(content => !sightings.has(content));
    const isScanning =
      shownContentRef.current === undefined && !isPausedRef.current;
    if (newContent !== undefined && isScanning) {
      shownContentRef.current = newContent;
      onScan(newContent);
    }
  }

  // The sighting starts here, so that closing a result never reopens it at once.
  function resumeScanning(): void {
    if (shownContentRef.current !== undefined) {
      sightingsRef.current.set(
        shownContentRef.current,
        clock.getMonotonicTimeMs(),
      );
      shownContentRef.current = undefined;
    }
  }

  async function pauseScanningUntil(task: Promise<void>): Promise<void> {
    isPausedRef.current = true;
    await task;
    isPausedRef.current = false;
  }

  return { handleDetect, resumeScanning, pauseScanningUntil };
}
