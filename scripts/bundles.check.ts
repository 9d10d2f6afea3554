// Builds the release bundles as Gradle and Xcode do, into output/bundles.
import assert from 'node:assert/strict';
import { mkdirSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { before, describe, test } from 'node:test';
import { ROOT_DIRECTORY, readText, resolvePath, runCommand, runReactNativeCli } from './project';

const DEVELOPMENT_SOURCE_PATTERN =
  /^(dev|test|e2e|scripts)\/|^src\/.*\.test\.|node_modules\/(react-native-web|react-dom)\//;

const HERMESC_DIRECTORY = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORY}/hermesc`;

for (const platform of ['ios', 'android']) {
  describe(`the ${platform} release bundle`, () => {
    const outputDirectory = resolvePath('output/bundles', platform);
    const bundlePath = path.join(outputDirectory, 'index.bundle');
    const sourceMapPath = `${bundlePath}.map`;

    before(() => {
      rmSync(outputDirectory, { recursive: true, force: true });
      mkdirSync(outputDirectory, { recursive: true });
      runReactNativeCli([
        'bundle',
        `--platform=${platform}`,
        '--entry-file=index.js',
        '--dev=false',
        '--minify=false',
        `--bundle-output=${bundlePath}`,
        `--sourcemap-output=${sourceMapPath}`,
        `--assets-dest=${outputDirectory}`,
      ]);
    });

    test('contains the app and no development code', () => {
      const { sources }: { sources: string[] } = JSON.parse(readText(sourceMapPath));
      const sourcePaths = sources.map((source) => path.relative(ROOT_DIRECTORY, source));
      assert.ok(sourcePaths.includes('src/App.tsx'));
      assert.deepEqual(
        sourcePaths.filter((sourcePath) => DEVELOPMENT_SOURCE_PATTERN.test(sourcePath)),
        [],
      );
    });

    test('compiles to Hermes bytecode', (context) => {
      const bytecodePath = path.join(outputDirectory, 'index.hbc');
      const args = ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath];
      runCommand(resolvePath(HERMESC_PATH), args);
      const { size } = statSync(bytecodePath);
      assert.ok(size > 0);
      context.diagnostic(`${path.relative(ROOT_DIRECTORY, bytecodePath)}: ${size} bytes`);
    });
  });
}
