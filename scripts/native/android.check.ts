import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';
import { findFiles, readText, runCommand } from '../project';
import { loadAutolinking } from './autolinking';

const MAIN_DIRECTORY = 'android/app/src/main';
const MANIFEST_PATH = `${MAIN_DIRECTORY}/AndroidManifest.xml`;

function countNodes(filePath: string, xpath: string): number {
  return Number(runCommand('xmllint', ['--xpath', `count(${xpath})`, filePath]));
}

function readPermissions(manifestPath: string): string[] {
  return readText(manifestPath).match(/(?<=<uses-permission\s[^>]*android:name=")[^"]+/g) ?? [];
}

test('the activity accepts shared text', () => {
  const filterXpath = `//activity/intent-filter[action/@*="android.intent.action.SEND"]
    [category/@*="android.intent.category.DEFAULT"][data/@*="text/plain"]`;
  assert.equal(countNodes(MANIFEST_PATH, filterXpath), 1);
});

test('the manifest declares or removes every permission that a library adds', () => {
  const reviewedPermissions = readPermissions(MANIFEST_PATH);
  const libraryPermissions = Object.values(loadAutolinking().dependencies)
    .flatMap(({ platforms }) => platforms.android?.sourceDir ?? [])
    .flatMap((directory) => findFiles(directory, /^src\/main\/AndroidManifest\w*\.xml$/))
    .flatMap(readPermissions);
  assert.notDeepEqual(libraryPermissions, []);
  assert.deepEqual(
    libraryPermissions.filter((permission) => !reviewedPermissions.includes(permission)),
    [],
  );
});

test('the database with the device ID is excluded from backups and device transfer', () => {
  const applicationXpath = `//application[@*[local-name()="allowBackup"]="false"]
    [@*[local-name()="dataExtractionRules"]="@xml/data_extraction_rules"]`;
  assert.equal(countNodes(MANIFEST_PATH, applicationXpath), 1);
  const rulesPath = `${MAIN_DIRECTORY}/res/xml/data_extraction_rules.xml`;
  for (const section of ['cloud-backup', 'device-transfer']) {
    assert.equal(countNodes(rulesPath, `//${section}/exclude[@domain="database"]`), 1, section);
  }
});

test('every referenced resource exists', () => {
  const xmlSources = findFiles(MAIN_DIRECTORY, /\.xml$/).map(readText);
  const fileResources = findFiles(`${MAIN_DIRECTORY}/res`, /\.(png|xml)$/).map((filePath) => {
    const { dir, name } = path.parse(filePath);
    return `@${path.basename(dir).split('-')[0]}/${name}`;
  });
  const valueResources = xmlSources
    .flatMap((source) => [...source.matchAll(/<(color|string|style) name="(\w+)"/g)])
    .map(([, type, name]) => `@${type}/${name}`);
  const resources = [...fileResources, ...valueResources];

  // Names that start with abc_ belong to AppCompat.
  const references = xmlSources.flatMap((source) => source.match(/@\w+\/(?!abc_)\w+/g) ?? []);
  const payloadSource = readText('src/platform/native/notificationPayload.ts');
  references.push(`@drawable/${/smallIcon: '(\w+)'/.exec(payloadSource)?.[1]}`);
  assert.deepEqual(
    references.filter((reference) => !resources.includes(reference)),
    [],
  );
});
