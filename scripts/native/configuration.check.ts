import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { parseEnv } from 'node:util';
import { readText, resolvePath } from '../project';

/** Runs the Xcode build phase on `values` in the format that react-native-config generates. */
function passesIosBuildPhase(configuration: string, values: object): boolean {
  const buildDirectory = mkdtempSync(path.join(tmpdir(), 'fairstar-'));
  const lines = Object.entries(values).map(([key, value]) => `#define ${key}  ${value}`);
  writeFileSync(path.join(buildDirectory, 'GeneratedInfoPlistDotEnv.h'), `${lines.join('\n')}\n`);
  const { status } = spawnSync(resolvePath('ios/check-configuration.sh'), {
    env: { ...process.env, BUILD_DIR: buildDirectory, CONFIGURATION: configuration },
  });
  rmSync(buildDirectory, { recursive: true });
  return status === 0;
}

// On iOS, react-native-config falls back to the server's .env if a file is missing.
for (const name of ['debug.android', 'debug.ios', 'release']) {
  test(`config/${name}.env exists and defines no key except API_URL`, () => {
    const keys = Object.keys(parseEnv(readText(`config/${name}.env`)));
    assert.deepEqual(
      keys.filter((key) => key !== 'API_URL'),
      [],
    );
  });
}

test('an iOS debug build accepts HTTP', () => {
  assert.ok(passesIosBuildPhase('Debug', parseEnv(readText('config/debug.ios.env'))));
});

test('an iOS release build accepts HTTPS', () => {
  assert.ok(passesIosBuildPhase('Release', { API_URL: 'https://api.example.com' }));
});

test('an iOS release build rejects HTTP', () => {
  assert.ok(!passesIosBuildPhase('Release', { API_URL: 'http://api.example.com' }));
});

test('an iOS build rejects a missing API_URL', () => {
  assert.ok(!passesIosBuildPhase('Release', {}));
});

test("an iOS build rejects the server's variables", () => {
  const values = { API_URL: 'https://api.example.com', DATABASE_URL: 'postgres://localhost' };
  assert.ok(!passesIosBuildPhase('Debug', values));
});
