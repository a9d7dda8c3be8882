import { releasePick } from '../../support/scenarios.js';
import { test } from '../operator/fixtures.js';
import { scanCodes } from '../operator/steps.js';
import { expect } from '../support/fixtures.js';

/** Runs in the page: records the duration in ms of each tone and vibration that starts. */
function installFeedbackRecorder() {
  window.decodedToneCount = 0;
  window.feedback = { tones: [], vibrations: [] };
  navigator.vibrate = durationMs => window.feedback.vibrations.push(durationMs);
  AudioBufferSourceNode.prototype.start = function recordTone() {
    window.feedback.tones.push(Math.round(this.buffer.duration * 1000));
  };
  window.AudioContext = class extends AudioContext {
    decodeAudioData(data) {
      return super.decodeAudioData(data).finally(() => (window.decodedToneCount += 1));
    }
  };
}

test('a bad scan gives a long tone and vibration, and a good scan short ones', async ({
  page,
  warehouse,
  openFlow,
  stockedFloor: { mug, shelfA, shelfB },
}) => {
  await page.addInitScript(installFeedbackRecorder);
  await openFlow(await releasePick(warehouse, [[mug, 1]]));
  await expect.poll(() => page.evaluate(() => window.decodedToneCount)).toBe(2);
  await scanCodes(page, [shelfB.code, shelfA.code]);
  await expect
    .poll(() => page.evaluate(() => window.feedback))
    .toEqual({ tones: [500, 110], vibrations: [500, 60] });
});
