const BATCH_SIZE = 1000;

export function* splitIntoBatches(values) {
  for (let index = 0; index < values.length; index += BATCH_SIZE) {
    yield values.slice(index, index + BATCH_SIZE);
  }
}
