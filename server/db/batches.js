const DEFAULT_BATCH_SIZE = 1000;

export function* splitIntoBatches(values, batchSize = DEFAULT_BATCH_SIZE) {
  for (let index = 0; index < values.length; index += batchSize) {
    yield values.slice(index, index + batchSize);
  }
}
