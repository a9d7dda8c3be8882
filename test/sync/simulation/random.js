import { hash } from 'node:crypto';

/** A repeatable source of random choices. `seed` is any string or number. */
export function createRandom(seed) {
  let drawCount = 0;
  function getFraction() {
    drawCount += 1;
    return hash('sha1', `${seed}/${drawCount}`, 'buffer').readUInt32BE() / 2 ** 32;
  }
  const getInteger = (min, max) => min + Math.floor(getFraction() * (max - min + 1));
  return {
    getInteger,
    hasChance: probability => getFraction() < probability,
    pickOne: values => values[getInteger(0, values.length - 1)],
  };
}
