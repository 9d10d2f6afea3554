import assert from 'node:assert/strict';
import { test } from 'node:test';
import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import { findFiles, readText, runCommand } from '../project';

registerDynamicLanguage({ kotlin, swift });

/** The parser represents a missing token as an empty leaf node. */
function findErrorLines(node: SgNode): number[] {
  if (node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '')) {
    return [node.range().start.line + 1];
  }
  return node.children().flatMap(findErrorLines);
}

const sourcePaths = {
  kotlin: findFiles('android', /\.kt$/),
  swift: findFiles('ios', /\.swift$/),
};

for (const [language, filePaths] of Object.entries(sourcePaths)) {
  for (const filePath of filePaths) {
    test(`${filePath} has no syntax error`, () => {
      assert.deepEqual(findErrorLines(parse(language, readText(filePath)).root()), []);
    });
  }
}

test('every XML file is well-formed', () => {
  const pattern = /\.(xml|plist|entitlements|xcprivacy|storyboard|xcscheme)$/;
  const filePaths = [...findFiles('android', pattern), ...findFiles('ios', pattern)];
  assert.equal(runCommand('xmllint', ['--noout', '--nonet', ...filePaths]), '');
});
