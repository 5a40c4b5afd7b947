/** Longer than the gaps that blur or a shaking hand cause between detections. */
const SIGHTING_TIMEOUT_MS = 2000;

/** The monotonic time at which each code that has been reported was last in view. */
export type Sightings = Map<string, number>;

/** Drops the sightings that have timed out, and extends the others that are in `contents`. */
export function refreshSightings(
  sightings: Sightings,
  contents: readonly string[],
  nowMs: number,
): Sightings {
  return new Map(
    [...sightings]
      .filter(([, lastSeenMs]) => nowMs - lastSeenMs < SIGHTING_TIMEOUT_MS)
      .map(([content, lastSeenMs]) => [
        content,
        contents.includes(content) ? nowMs : lastSeenMs,
      ]),
  );
}
