import { getVisibleSize } from '../../src/scanning/aim.js';

// One worker serves the whole page, so the WebAssembly module is compiled once.
let worker = null;
// The worker answers in order of request.
const pendingRequests = [];

function stopWorker(message) {
  worker?.terminate();
  worker = null;
  const error = new Error(`The barcode decoder failed: ${message}`);
  pendingRequests.splice(0).forEach(request => request.reject(error));
}

function startWorker() {
  const started = new Worker(new URL('./worker.js', import.meta.url), { type: 'module' });
  started.onerror = event => stopWorker(event.message);
  started.onmessage = ({ data }) => {
    if (data.symbols) {
      pendingRequests.shift().resolve(data.symbols);
    } else {
      stopWorker(data.errorMessage);
    }
  };
  return started;
}

/**
 * Decodes the visible part of the current frame of `video` off the main thread. Returns
 * `{width, height, symbols}`, or null while the element has no size.
 */
export async function decodeVideoFrame(video) {
  const { videoWidth, videoHeight, clientWidth, clientHeight } = video;
  const { width, height } = getVisibleSize(
    { width: videoWidth, height: videoHeight },
    { width: clientWidth, height: clientHeight },
  );
  if (!width || !height) {
    return null;
  }
  const [left, top] = [(videoWidth - width) / 2, (videoHeight - height) / 2];
  const bitmap = await createImageBitmap(video, left, top, width, height);
  const symbols = await new Promise((resolve, reject) => {
    pendingRequests.push({ resolve, reject });
    worker ??= startWorker();
    worker.postMessage(bitmap, [bitmap]);
  });
  return { width, height, symbols };
}
