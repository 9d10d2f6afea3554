import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { PBXFileReference, PBXNativeTarget, XcodeProject } from '@bacons/xcode';
import { parse as parseProject } from '@bacons/xcode/json';
import { parse as parsePlist, type PlistObject } from 'plist';
import packageJson from '../../package.json';
import { fonts } from '../../src/theme/tokens';
import { findFiles, readText, resolvePath } from '../project';

const PROJECT_PATH = 'ios/Fairstar.xcodeproj/project.pbxproj';

const project = XcodeProject.open(resolvePath(PROJECT_PATH));
const [app, extension] = ['Fairstar', 'FairstarShare'].map(findTarget) as [
  PBXNativeTarget,
  PBXNativeTarget,
];

function findTarget(name: string): PBXNativeTarget {
  const target = project.rootObject.props.targets.find(({ props }) => props.name === name);
  assert.ok(PBXNativeTarget.is(target), `The project has no target named ${name}.`);
  return target;
}

/** Returns the absolute paths of the files in the build phases of `target`. */
function listBuildFiles(target: PBXNativeTarget): string[] {
  return target.props.buildPhases
    .flatMap((phase) => phase.props.files)
    .map((buildFile) => buildFile.props.fileRef)
    .filter(PBXFileReference.is)
    .map((reference) => reference.getRealPath());
}

/** Parses the property list that the build setting `key` of `target` names. */
function readPlist(
  target: PBXNativeTarget,
  key: 'INFOPLIST_FILE' | 'CODE_SIGN_ENTITLEMENTS',
): PlistObject {
  return parsePlist(readText(`ios/${target.getDefaultBuildSetting(key)}`)) as PlistObject;
}

test('every object ID in the project file is defined', () => {
  const source = readText(PROJECT_PATH);
  const { objects = {} } = parseProject(source);
  assert.deepEqual(
    source.match(/\b[0-9A-F]{24}\b/g)?.filter((id) => !(id in objects)),
    [],
  );
});

test('every referenced file exists', () => {
  const missingPaths = [...project.values()]
    .filter(PBXFileReference.is)
    .filter((reference) => reference.props.sourceTree === '<group>')
    .map((reference) => reference.getRealPath())
    .filter((filePath) => !filePath.startsWith(resolvePath('ios/Pods')) && !existsSync(filePath));
  assert.deepEqual(missingPaths, []);
});

for (const target of [app, extension]) {
  const { name } = target.props;

  test(`${name} builds every source and resource in its directory`, () => {
    const buildFiles = listBuildFiles(target);
    const filePaths = findFiles(`ios/${name}`, /\.(swift|mm|storyboard|xcassets|xcprivacy)$/);
    assert.deepEqual(
      filePaths.filter((filePath) => !buildFiles.includes(resolvePath(filePath))),
      [],
    );
  });

  test(`${name} is entitled to the app group that it uses`, () => {
    const entitlements = readPlist(target, 'CODE_SIGN_ENTITLEMENTS');
    const appGroup = '$(APP_GROUP_IDENTIFIER)';
    assert.deepEqual(entitlements['com.apple.security.application-groups'], [appGroup]);
    assert.equal(readPlist(target, 'INFOPLIST_FILE').AppGroupIdentifier, appGroup);
  });

  test(`${name} inherits its version from the project`, () => {
    for (const { props } of target.props.buildConfigurationList.props.buildConfigurations) {
      assert.equal(props.buildSettings.MARKETING_VERSION, undefined);
      assert.equal(props.buildSettings.CURRENT_PROJECT_VERSION, undefined);
    }
  });
}

test("the project has package.json's version", () => {
  const { buildConfigurations } = project.rootObject.props.buildConfigurationList.props;
  for (const { props } of buildConfigurations) {
    assert.equal(props.buildSettings.MARKETING_VERSION, packageJson.version);
  }
});

test('the app builds and embeds the share extension', () => {
  assert.ok(app.getDependencyForTarget(extension));
  assert.ok(listBuildFiles(app).some((filePath) => filePath.endsWith('FairstarShare.appex')));
});

test('the share extension accepts text and one web URL', () => {
  const { NSExtensionAttributes } = readPlist(extension, 'INFOPLIST_FILE')
    .NSExtension as PlistObject;
  assert.deepEqual((NSExtensionAttributes as PlistObject).NSExtensionActivationRule, {
    NSExtensionActivationDictionaryVersion: 2,
    NSExtensionActivationSupportsText: true,
    NSExtensionActivationSupportsWebURLWithMaxCount: 1,
  });
});

test("the theme's fonts and the icon font are bundled and registered", () => {
  const themeFonts = Object.values(fonts).map((font) => `${font}.ttf`);
  const bundledFonts = listBuildFiles(app)
    .map((filePath) => path.basename(filePath))
    .filter((fileName) => fileName.endsWith('.ttf'));
  const registeredFonts = readPlist(app, 'INFOPLIST_FILE').UIAppFonts as string[];
  assert.deepEqual(new Set(bundledFonts), new Set(themeFonts));
  // The icon package's pod bundles its font.
  assert.deepEqual(new Set(registeredFonts), new Set([...themeFonts, 'MaterialDesignIcons.ttf']));
});
