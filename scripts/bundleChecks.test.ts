import { findBundleErrors } from './bundleChecks';

function checkBundle({ bytecodeBytes = 1000, modulePaths = ['index.js'] }) {
  const sourcePaths = modulePaths.map(modulePath => `/dev/checkleaf/${modulePath}`);
  return findBundleErrors({ bytecodeBytes, sourcePaths }, '/dev/checkleaf');
}

test('accepts bytecode one byte under the limit', () => {
  expect(checkBundle({ bytecodeBytes: 4_499_999 })).toEqual([]);
});

test('rejects bytecode at the limit', () => {
  expect(checkBundle({ bytecodeBytes: 4_500_000 })).toEqual([
    expect.stringContaining('4500000 bytes'),
  ]);
});

test.each([
  'dev/phone.tsx',
  'tests/helpers/builders.ts',
  'node_modules/react-native-web/dist/index.js',
])('rejects the module %s', modulePath => {
  expect(checkBundle({ modulePaths: ['index.js', modulePath] })).toEqual([
    expect.stringContaining(modulePath),
  ]);
});

test.each(['node_modules/library/dev/index.js', 'node_modules/react-native-webview/index.js'])(
  'accepts the module %s',
  modulePath => {
    expect(checkBundle({ modulePaths: ['index.js', modulePath] })).toEqual([]);
  },
);

test('rejects a source map that lacks the entry point', () => {
  expect(checkBundle({ modulePaths: [] })).toEqual([expect.stringContaining('index.js')]);
});
