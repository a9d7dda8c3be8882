import { readdirSync, readFileSync } from 'node:fs';

const getProjectUrl = path => new URL(`../../${path}`, import.meta.url);
const readBytes = path => readFileSync(getProjectUrl(path));
const readText = path => readBytes(path).toString();
const listAssets = (directory, extension) =>
  readdirSync(getProjectUrl(`src/assets/${directory}`)).filter(name => name.endsWith(extension));

const xcodeProject = readText('ios/Shelfhand.xcodeproj/project.pbxproj');
const fontNames = listAssets('fonts', '.ttf');
const assets = [
  ...fontNames.map(name => ({ name, directory: 'fonts', resourceType: 'font' })),
  ...listAssets('sounds', '.wav').map(name => ({ name, directory: 'sounds', resourceType: 'raw' })),
];

test.each(assets)('the Android copy of $name is current', ({ name, directory, resourceType }) => {
  const androidCopy = readBytes(`android/app/src/main/res/${resourceType}/${name}`);
  expect(androidCopy.equals(readBytes(`src/assets/${directory}/${name}`))).toBe(true);
});

test.each(assets)('the iOS project bundles $name', ({ name, directory }) => {
  expect(xcodeProject).toContain(`path = ../src/assets/${directory}/${name};`);
  expect(xcodeProject).toContain(`/* ${name} in Resources */,`);
});

test.each(fontNames)('Info.plist registers %s', name => {
  expect(readText('ios/Shelfhand/Info.plist')).toContain(`<string>${name}</string>`);
});

test('both projects have the version in package.json', () => {
  const { version } = JSON.parse(readText('package.json'));
  expect(readText('android/app/build.gradle')).toContain(`versionName "${version}"`);
  expect(xcodeProject).toContain(`MARKETING_VERSION = ${version};`);
});
