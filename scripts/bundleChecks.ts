import path from 'node:path';

const BYTECODE_LIMIT_BYTES = 4_500_000;
const DEVELOPMENT_MODULE_PATTERN = /^(dev|tests)\/|(^|\/)node_modules\/react-native-web\//;

export interface BundleSummary {
  bytecodeBytes: number;
  /** The source map's `sources`: the absolute path of each bundled module. */
  sourcePaths: readonly string[];
}

/** Returns one message for each reason that the bundle cannot be released. */
export function findBundleErrors(summary: BundleSummary, projectDirectory: string): string[] {
  const modulePaths = summary.sourcePaths.map(source => path.relative(projectDirectory, source));
  const errors = modulePaths
    .filter(modulePath => DEVELOPMENT_MODULE_PATTERN.test(modulePath))
    .map(modulePath => `bundle contains the development module ${modulePath}`);

  // If the format of `sources` changed, the pattern would match nothing and every bundle would pass.
  if (!modulePaths.includes('index.js')) {
    errors.push(`source map does not list index.js under ${projectDirectory}`);
  }
  if (summary.bytecodeBytes >= BYTECODE_LIMIT_BYTES) {
    errors.push(
      `bytecode is ${summary.bytecodeBytes} bytes; it must be under ${BYTECODE_LIMIT_BYTES}`,
    );
  }
  return errors;
}
