// Chromium's fake camera plays a one-frame Y4M file, which it reads again for every frame. So
// overwriting the frame in place changes the picture while the page's camera stays open.
import { Buffer } from 'node:buffer';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import { test as base } from '../operator/fixtures.js';
import { getLaunchOptions } from '../support/chromium.js';

const [WIDTH, HEIGHT] = [1280, 720];
const BLANK_LUMA = Buffer.alloc(WIDTH * HEIGHT, 200);
const NEUTRAL_CHROMA = Buffer.alloc((WIDTH * HEIGHT) / 2, 128);

function encodeVideo(luma) {
  const header = `YUV4MPEG2 W${WIDTH} H${HEIGHT} F15:1 Ip A1:1 C420jpeg\nFRAME\n`;
  return Buffer.concat([Buffer.from(header), luma, NEUTRAL_CHROMA]);
}

/** Runs in the page: counts the frames that the decoder's worker has answered. */
function installFrameCounter() {
  window.decodedFrameCount = 0;
  window.Worker = class extends Worker {
    constructor(...args) {
      super(...args);
      this.addEventListener('message', () => (window.decodedFrameCount += 1));
    }
  };
}

export const test = base.extend({
  videoFile: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
    async ({}, provide) => {
      const directory = await mkdtemp(path.join(tmpdir(), 'shelfhand-camera-'));
      const videoFile = path.join(directory, 'camera.y4m');
      await writeFile(videoFile, encodeVideo(BLANK_LUMA));
      await provide(videoFile);
      await rm(directory, { recursive: true });
    },
    { scope: 'worker' },
  ],

  launchOptions: ({ videoFile }, provide) =>
    provide(
      getLaunchOptions([
        '--use-fake-device-for-media-stream',
        `--use-file-for-fake-video-capture=${videoFile}`,
        '--deny-permission-prompts',
      ]),
    ),

  camera: async ({ page, context, videoFile }, provide) => {
    const showLuma = luma => writeFile(videoFile, encodeVideo(luma), { flag: 'r+' });
    await showLuma(BLANK_LUMA);
    await context.grantPermissions(['camera']);
    await page.addInitScript(installFrameCounter);
    await provide({
      showPicture: async picture => showLuma(await sharp(picture).greyscale().raw().toBuffer()),
      showBlank: () => showLuma(BLANK_LUMA),
      async waitForFrames(frameCount) {
        const target = frameCount + (await page.evaluate(() => window.decodedFrameCount));
        await page.waitForFunction(count => window.decodedFrameCount >= count, target, {
          timeout: 60_000,
        });
      },
    });
  },
});
