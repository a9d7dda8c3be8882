import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { findDevelopmentMarkers } from '../support/developmentMarkers.js';
import { expect, test } from './support/fixtures.js';

test('the built app holds no demo login or stand-in', async () => {
  const webRoot = process.env.E2E_WEB_ROOT;
  const fileNames = await readdir(webRoot, { recursive: true });
  const textFileNames = fileNames.filter(name => /\.(js|html|css|json|webmanifest)$/.test(name));
  expect(textFileNames).toContain('index.html');

  for (const name of textFileNames) {
    const text = await readFile(path.join(webRoot, name), 'utf8');
    expect(findDevelopmentMarkers(text), name).toEqual([]);
  }
});

test('the Content Security Policy allows only same-origin scripts and connections', async ({
  request,
}) => {
  const response = await request.get('/app/');

  const directives = response.headers()['content-security-policy'].split(';');

  expect(directives.join()).not.toContain('unsafe-inline');
  expect(directives).toEqual(
    expect.arrayContaining([
      "default-src 'none'",
      "script-src 'self' 'wasm-unsafe-eval'",
      "connect-src 'self'",
      "base-uri 'none'",
    ]),
  );
});

test('hashed assets are immutable, and the page is revalidated', async ({ request }) => {
  const indexPage = await request.get('/');
  const [scriptPath] = (await indexPage.text()).match(/\/app\/assets\/[\w-]+\.js/);

  const script = await request.get(scriptPath);

  expect(indexPage.url()).toMatch(/\/app\/$/);
  expect(indexPage.headers()['cache-control']).toBe('public, max-age=0');
  expect(script.headers()['cache-control']).toContain('immutable');
});

test('a missing asset is a 404 and not the index page', async ({ request }) => {
  expect((await request.get('/app/assets/missing.js')).status()).toBe(404);
});
