// Makes the release JavaScript bundles with Metro and compiles them to Hermes bytecode, as the
// native builds do. It needs neither SDK. Usage: npm run bundle:phone [-- android|ios]
import { execFileSync } from 'node:child_process';
import { mkdirSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const require = createRequire(import.meta.url);

function getPackageDirectory(packageName) {
  return path.dirname(require.resolve(`${packageName}/package.json`));
}

function createBundle(platform, bundlePath) {
  const cliPath = path.join(getPackageDirectory('react-native'), 'cli.js');
  const options = [
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // Native builds leave minification to Hermes too.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--assets-dest=${path.dirname(bundlePath)}`,
  ];
  execFileSync(process.execPath, [cliPath, 'bundle', ...options], { stdio: 'inherit' });
}

function compileBundle(bundlePath, bytecodePath) {
  const compilerPath = path.join(
    getPackageDirectory('hermes-compiler'),
    'hermesc',
    HERMESC_PATHS[process.platform],
  );
  execFileSync(compilerPath, ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath], {
    stdio: 'inherit',
  });
}

const requestedPlatforms = process.argv.slice(2);
for (const platform of requestedPlatforms.length > 0 ? requestedPlatforms : ['android', 'ios']) {
  const outputDirectory = path.join('dist', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  mkdirSync(outputDirectory, { recursive: true });
  createBundle(platform, bundlePath);
  compileBundle(bundlePath, bytecodePath);
  console.log(`${bytecodePath}: ${Math.round(statSync(bytecodePath).size / 1000)} kB`);
}
