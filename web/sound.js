import badToneUrl from '../src/assets/sounds/scan_bad.wav?no-inline';
import goodToneUrl from '../src/assets/sounds/scan_good.wav?no-inline';

const TONE_URLS = { good: goodToneUrl, bad: badToneUrl };

// Web Audio starts a tone within milliseconds; an <audio> element can take hundreds on a phone.
let context;
const buffers = new Map();

async function loadTone(tone) {
  buffers.set(tone, null);
  try {
    const response = await fetch(TONE_URLS[tone]);
    buffers.set(tone, await context.decodeAudioData(await response.arrayBuffer()));
  } catch {
    // The download failed; the next gesture retries it.
    buffers.delete(tone);
  }
}

/** Browsers allow audio to start, or to resume after an interruption, only during a gesture. */
function unlockAudio() {
  context ??= new AudioContext();
  if (context.state !== 'running') {
    context.resume();
  }
  Object.keys(TONE_URLS)
    .filter(tone => !buffers.has(tone))
    .forEach(loadTone);
}

for (const type of ['pointerup', 'keydown']) {
  window.addEventListener(type, unlockAudio, { capture: true });
}

export const sound = {
  play(tone) {
    const buffer = buffers.get(tone);
    if (buffer && context.state === 'running') {
      const source = new AudioBufferSourceNode(context, { buffer });
      source.connect(context.destination);
      source.start();
    }
  },
};
