import { prepareZXingModule } from 'zxing-wasm/reader';
import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm?url';
import { createFrameDecoder } from './frameDecoder.js';

// By default the library downloads its WebAssembly module from a CDN.
prepareZXingModule({ overrides: { locateFile: () => wasmUrl } });

const decoder = createFrameDecoder();
const canvas = new OffscreenCanvas(1, 1);
const context = canvas.getContext('2d', { willReadFrequently: true });
let lastRequest = Promise.resolve();

function readPixels(bitmap) {
  canvas.width = bitmap.width;
  canvas.height = bitmap.height;
  context.drawImage(bitmap, 0, 0);
  bitmap.close();
  return context.getImageData(0, 0, canvas.width, canvas.height);
}

async function answerRequest(bitmap) {
  try {
    self.postMessage({ symbols: await decoder.decodeFrame(readPixels(bitmap)) });
  } catch (error) {
    self.postMessage({ errorMessage: String(error) });
  }
}

self.onmessage = ({ data: bitmap }) => {
  lastRequest = lastRequest.then(() => answerRequest(bitmap));
};
