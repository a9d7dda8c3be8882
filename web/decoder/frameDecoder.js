import { listSightings } from '../../src/scanning/aim.js';
import { FALLBACK_PASSES, runQuickPass } from './passes.js';

// A blurred EAN can misread with a valid check digit, the same way on every frame. So each scan
// line is a vote, and no fallback pass has enough votes to confirm a value by itself.
const REQUIRED_VOTE_COUNT = 6;
const MAX_FALLBACK_VOTE_COUNT = 4;
// ZXing throws on a picture of a few pixels, which a viewfinder can be during layout.
const MIN_IMAGE_SIZE = 8;

/** Returns the symbols under the aim, the nearest first. `image` is what the viewfinder shows. */
function listAimedSymbols(symbols, { width, height }) {
  return listSightings({ width, height, symbols }, { width, height })
    .filter(sighting => sighting.isAimed)
    .sort((first, second) => first.distance - second.distance)
    .map(sighting => symbols.find(symbol => symbol.code === sighting.code));
}

/**
 * Decodes a stream of frames. Each gets the quick pass and, if that confirms nothing under the aim,
 * one fallback pass. The fallbacks take turns, and one that succeeds keeps its turn.
 */
export function createFrameDecoder() {
  const latestVotes = new Map();
  let confirmedCode = null;
  let fallbackIndex = 0;

  function countVotes(code) {
    return [...latestVotes.values()]
      .filter(vote => vote?.code === code)
      .reduce((sum, vote) => sum + vote.count, 0);
  }

  async function runPass(pass, image, maxVoteCount) {
    const symbols = await pass(image);
    const aimedSymbols = listAimedSymbols(symbols, image);
    const [nearest] = aimedSymbols;
    const vote = nearest && {
      code: nearest.code,
      count: Math.min(nearest.lineCount, maxVoteCount),
    };
    latestVotes.set(pass, vote);

    if (
      nearest &&
      (nearest.hasErrorCorrection || countVotes(nearest.code) >= REQUIRED_VOTE_COUNT)
    ) {
      confirmedCode = nearest.code;
      latestVotes.clear();
    }
    return nearest?.code === confirmedCode
      ? { isConfirmed: true, symbols }
      : { isConfirmed: false, symbols: symbols.filter(symbol => !aimedSymbols.includes(symbol)) };
  }

  /** Resolves to the symbols in `image` (RGBA), without an unconfirmed one under the aim. */
  async function decodeFrame(image) {
    if (Math.min(image.width, image.height) < MIN_IMAGE_SIZE) {
      return [];
    }
    const quick = await runPass(runQuickPass, image, REQUIRED_VOTE_COUNT);
    if (quick.isConfirmed) {
      return quick.symbols;
    }
    const fallback = await runPass(FALLBACK_PASSES[fallbackIndex], image, MAX_FALLBACK_VOTE_COUNT);
    if (!fallback.isConfirmed) {
      fallbackIndex = (fallbackIndex + 1) % FALLBACK_PASSES.length;
    }
    return [...quick.symbols, ...fallback.symbols];
  }

  return { decodeFrame };
}
