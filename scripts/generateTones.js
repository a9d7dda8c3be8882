/** Writes the scan tones to src/assets/sounds. Run: node scripts/generateTones.js */
import { Buffer } from 'node:buffer';
import { writeFile } from 'node:fs/promises';

const SAMPLE_RATE = 22_050;
const BYTES_PER_SAMPLE = 2;
const PEAK_AMPLITUDE = 28_000;
// Each note fades in and out over this time, or it would click.
const FADE_SECONDS = 0.005;

// Good is one short rising chirp. Bad is two low buzzes, with odd harmonics because a phone's
// loudspeaker barely reproduces the fundamental.
const TONES = {
  scan_good: [
    { hertz: 1760, seconds: 0.04, harmonics: [1] },
    { hertz: 2637, seconds: 0.07, harmonics: [1] },
  ],
  scan_bad: [
    { hertz: 311, seconds: 0.18, harmonics: [1, 3, 5, 7] },
    { hertz: 0, seconds: 0.04, harmonics: [] },
    { hertz: 233, seconds: 0.28, harmonics: [1, 3, 5, 7] },
  ],
};

function renderNote({ hertz, seconds, harmonics }) {
  return Array.from({ length: Math.round(seconds * SAMPLE_RATE) }, (_, index) => {
    const time = index / SAMPLE_RATE;
    const gain = Math.min(1, time / FADE_SECONDS, (seconds - time) / FADE_SECONDS);
    const phase = 2 * Math.PI * hertz * time;
    const level = harmonics.reduce((sum, order) => sum + Math.sin(order * phase) / order, 0);
    return Math.round(PEAK_AMPLITUDE * gain * level);
  });
}

/** Encodes `samples` as a mono 16-bit PCM WAV file. */
function encodeWav(samples) {
  const data = Buffer.from(Int16Array.from(samples).buffer);
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(header.length - 8 + data.length, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // format chunk size
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // channel count
  header.writeUInt32LE(SAMPLE_RATE, 24);
  header.writeUInt32LE(SAMPLE_RATE * BYTES_PER_SAMPLE, 28);
  header.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  header.writeUInt16LE(8 * BYTES_PER_SAMPLE, 34);
  header.write('data', 36);
  header.writeUInt32LE(data.length, 40);
  return Buffer.concat([header, data]);
}

for (const [name, notes] of Object.entries(TONES)) {
  const outputFile = new URL(`../src/assets/sounds/${name}.wav`, import.meta.url);
  await writeFile(outputFile, encodeWav(notes.flatMap(renderNote)));
}
