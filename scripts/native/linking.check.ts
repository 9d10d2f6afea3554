import assert from 'node:assert/strict';
import { existsSync, rmSync } from 'node:fs';
import { before, describe, test } from 'node:test';
import packageJson from '../../package.json';
import { findFiles, readText, resolvePath, runReactNativeCli } from '../project';
import { loadAutolinking } from './autolinking';

const CODEGEN_DIRECTORY = 'output/codegen';

function findMatches(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map((match) => match[1] ?? match[0]);
}

describe('autolinking', () => {
  const { project, dependencies } = loadAutolinking();

  test('finds both native projects', () => {
    assert.equal(project.android.packageName, 'app.fairstar');
    assert.match(project.ios.xcodeProject.name, /^Fairstar\./);
  });

  test('links every native dependency on both platforms', () => {
    const nativePackages = Object.keys(packageJson.dependencies).filter(
      (name) => name !== 'react-native' && existsSync(resolvePath('node_modules', name, 'android')),
    );
    const unlinkedPackages = nativePackages.filter(
      (name) => !dependencies[name]?.platforms.android || !dependencies[name].platforms.ios,
    );
    assert.deepEqual(unlinkedPackages, []);
  });
});

describe('codegen', () => {
  const { name: libraryName, jsSrcsDir, ios } = packageJson.codegenConfig;
  const iosOutput = `${CODEGEN_DIRECTORY}/build/generated/ios/ReactCodegen`;

  before(() => {
    rmSync(resolvePath(CODEGEN_DIRECTORY), { recursive: true, force: true });
    runReactNativeCli(['codegen', '--outputPath', CODEGEN_DIRECTORY]);
  });

  for (const specPath of findFiles(jsSrcsDir, /\.ts$/)) {
    const className = specPath.replace(/.*\/(\w+)\.ts$/, '$1Spec');

    test(`a Kotlin class overrides every method of ${className}`, () => {
      const javaDirectory = `${CODEGEN_DIRECTORY}/android/app/build/generated/source/codegen/java`;
      const [javaPath] = findFiles(javaDirectory, new RegExp(`/${className}\\.java$`));
      assert.ok(javaPath, `Codegen generated no ${className}.java.`);
      const kotlinSource = findFiles('android/app/src', /\.kt$/)
        .map(readText)
        .find((source) => source.includes(`${className}(context)`));
      assert.deepEqual(
        findMatches(kotlinSource ?? '', /override fun (\w+)/g).sort(),
        findMatches(readText(javaPath), /public abstract \S+ (\w+)\(/g).sort(),
      );
    });
  }

  for (const [moduleName, className] of Object.entries(ios.modulesProvider)) {
    test(`${className}.mm is registered and implements every generated method`, () => {
      const providers = readText(`${iosOutput}/RCTModuleProviders.mm`);
      assert.ok(providers.includes(`@"${moduleName}": @"${className}"`));

      const removeWhitespace = (text: string): string => text.replace(/\s+/g, '');
      const header = readText(`${iosOutput}/${libraryName}/${libraryName}.h`);
      const protocolPattern = new RegExp(`@protocol Native${moduleName}Spec[^@]+`);
      const signatures = findMatches(protocolPattern.exec(header)?.[0] ?? '', /^(- [^;]+);/gm);
      const source = removeWhitespace(readText(`ios/Fairstar/${className}.mm`));
      assert.notDeepEqual(signatures, []);
      assert.deepEqual(
        signatures.filter((signature) => !source.includes(removeWhitespace(signature))),
        [],
      );
    });
  }
});
