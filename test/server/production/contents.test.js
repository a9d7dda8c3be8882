import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { findDevelopmentMarkers } from '../../support/developmentMarkers.js';

const ROOT = fileURLToPath(new URL('../../..', import.meta.url));
const SHIPPED_DIRECTORIES = ['domain', 'native', 'server', 'src', 'web'];
const IMPORT_SPECIFIER = /(?:\bfrom |\bimport |\bimport\(|\brequire\()'([^']+)'/g;

const readText = file => readFileSync(path.join(ROOT, file), 'utf8');

function listSourceFiles(directory) {
  return readdirSync(path.join(ROOT, directory), { recursive: true })
    .filter(name => /\.(jsx?|sql|html)$/.test(name) && !name.includes('node_modules'))
    .map(name => path.join(directory, name));
}

const shippedFiles = ['index.js', ...SHIPPED_DIRECTORIES.flatMap(listSourceFiles)];
const imports = shippedFiles.flatMap(file =>
  Array.from(readText(file).matchAll(IMPORT_SPECIFIER), ([, specifier]) => ({ file, specifier })),
);

test('the markers detect a test login', () => {
  expect(findDevelopmentMarkers('signIn("omar@shelfhand.test")')).toEqual(['omar@shelfhand.test']);
});

test('no shipped file holds a demo login or a stand-in', () => {
  const findings = shippedFiles.flatMap(file =>
    findDevelopmentMarkers(readText(file)).map(marker => `${file}: ${marker}`),
  );

  expect(findings).toEqual([]);
});

test('no shipped file imports from dev/, test/ or bench/', () => {
  const forbiddenImports = imports.filter(({ file, specifier }) =>
    /^(dev|test|bench)\b/.test(path.join(path.dirname(file), specifier)),
  );

  expect(imports.length).toBeGreaterThan(shippedFiles.length);
  expect(forbiddenImports).toEqual([]);
});

test('the server imports only its production dependencies', () => {
  const packageNames = Object.keys(JSON.parse(readText('server/package.json')).dependencies);
  const isDeclared = specifier => packageNames.some(name => `${specifier}/`.startsWith(`${name}/`));

  const undeclaredImports = imports
    .filter(({ file }) => file.startsWith('server') && !file.endsWith('drizzle.config.js'))
    .filter(({ specifier }) => !/^(\.|node:)/.test(specifier) && !isDeclared(specifier));

  expect(undeclaredImports).toEqual([]);
});
