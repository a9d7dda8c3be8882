import { readBarcodes } from 'zxing-wasm/reader';

export function createFrameDecoder() {
  return {
    async decodeFrame(image) {
      const results = await readBarcodes(image, { textMode: 'Plain' });
      return results.map(({ text, position }) => ({
        code: text,
        left: position.topLeft.x,
        top: position.topLeft.y,
        right: position.bottomRight.x,
        bottom: position.bottomRight.y,
      }));
    },
  };
}
