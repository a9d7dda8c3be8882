import { getCodeKey, getProductCode } from '@shelfhand/domain/barcodes/codeKeys.js';

const AGREEING_FRAME_COUNT = 2;
/** A code has left the view once frames have lacked it for this long. */
export const ABSENCE_TIMEOUT_MS = 600;
// One frame counts for at most this long, so a stall or a pause never looks like an absence.
const MAX_FRAME_INTERVAL_MS = 100;

/** A pack may show one GTIN twice, as an EAN and inside a QR code. It is still one pack. */
function getIdentity(code) {
  return getCodeKey(getProductCode(code));
}

/** The nearest aimed code wins, even if this frame missed it. Of two as near, the last seen wins. */
function findAimedTrack(tracks) {
  return [...tracks.values()]
    .filter(track => track.isAimed)
    .sort(
      (first, second) => first.distance - second.distance || first.absentMs - second.absentMs,
    )[0];
}

/** Turns a stream of camera frames into scans: each label once, until it has left the view. */
export function createSightingTracker() {
  const tracks = new Map();
  let lastFrameTime = -Infinity;

  function updateTracks(sightings, elapsedMs) {
    tracks.forEach(track => {
      track.absentMs += elapsedMs;
    });
    // Farthest first, so that of two identical labels the nearer one is kept.
    for (const sighting of [...sightings].sort(
      (first, second) => second.distance - first.distance,
    )) {
      const identity = getIdentity(sighting.code);
      const track = tracks.get(identity) ?? { aimedFrameCount: 0, isCounted: false };
      tracks.set(identity, { ...track, ...sighting, absentMs: 0 });
    }
    tracks.forEach((track, identity) => {
      if (track.absentMs >= ABSENCE_TIMEOUT_MS) {
        tracks.delete(identity);
      }
    });
  }

  /** Takes the `sightings` of the frame at `time` (ms); returns the code that now counts, or null. */
  function trackFrame(sightings, time) {
    updateTracks(sightings, Math.max(1, Math.min(time - lastFrameTime, MAX_FRAME_INTERVAL_MS)));
    lastFrameTime = time;

    const aimed = findAimedTrack(tracks);
    tracks.forEach(track => {
      if (track !== aimed) {
        track.aimedFrameCount = 0;
      }
    });
    if (!aimed || aimed.absentMs > 0 || aimed.isCounted) {
      return null;
    }
    aimed.aimedFrameCount += 1;
    aimed.isCounted = aimed.aimedFrameCount >= AGREEING_FRAME_COUNT;
    return aimed.isCounted ? aimed.code : null;
  }

  return { trackFrame };
}
