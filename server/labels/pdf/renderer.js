import { Piscina } from 'piscina';

// Drawing is synchronous and can take seconds, so it runs outside the thread that answers scans.
// With two threads, a packer's label does not wait for a whole rack's.
const pool = new Piscina({
  filename: new URL('./worker.js', import.meta.url).href,
  minThreads: 0,
  maxThreads: 2,
  idleTimeout: 60_000,
});

/** Runs the export `name` of worker.js on `input`, and resolves to the PDF's bytes. */
export async function renderPdf(name, input) {
  const bytes = await pool.run(input, { name });
  return Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}
