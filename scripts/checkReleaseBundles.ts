// Exports the production iOS and Android bundles and fails if they include development modules.
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

type ExportMetadata = { fileMetadata: Record<string, { bundle: string }> };
type SourceMap = { sources: string[] };

const MOBILE_DIRECTORY = path.resolve(import.meta.dirname, '../mobile');
const OUTPUT_DIRECTORY = path.join(MOBILE_DIRECTORY, 'dist');
const ENTRY_MODULE_PATTERN = /(^|\/)mobile\/index\.ts$/;
const DEVELOPMENT_MODULE_PATTERN = /(^|\/)(mobile\/(dev|test)|backend\/(dev|tests))\//;
// The Hermes compiler has no Linux arm64 binary.
const CAN_COMPILE_BYTECODE = !(process.platform === 'linux' && process.arch === 'arm64');

function exportBundles(): void {
  const bytecodeArguments = CAN_COMPILE_BYTECODE ? [] : ['--no-bytecode'];
  execFileSync('npx', ['expo', 'export', '--source-maps', ...bytecodeArguments], {
    cwd: MOBILE_DIRECTORY,
    env: { EXPO_PUBLIC_API_URL: 'https://api.tidytuft.example', ...process.env },
    stdio: 'inherit',
  });
}

function readJson(filePath: string): unknown {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function checkBundle(platform: string, bundlePath: string): void {
  const { sources } = readJson(`${bundlePath}.map`) as SourceMap;
  // Without this check, a change in the path format would let every module pass.
  if (!sources.some((source) => ENTRY_MODULE_PATTERN.test(source))) {
    throw new Error(`The ${platform} source map does not list mobile/index.ts.`);
  }

  const developmentModules = sources.filter((source) => DEVELOPMENT_MODULE_PATTERN.test(source));
  if (developmentModules.length > 0) {
    throw new Error(
      `The ${platform} bundle includes development modules: ${developmentModules.join(', ')}`,
    );
  }

  const sizeMegabytes = (statSync(bundlePath).size / 1_000_000).toFixed(2);
  const format = CAN_COMPILE_BYTECODE ? 'Hermes bytecode' : 'JavaScript';
  console.log(`${platform}: ${sizeMegabytes} MB of ${format}, ${sources.length} modules`);
}

exportBundles();
const { fileMetadata } = readJson(path.join(OUTPUT_DIRECTORY, 'metadata.json')) as ExportMetadata;
for (const [platform, { bundle }] of Object.entries(fileMetadata)) {
  checkBundle(platform, path.join(OUTPUT_DIRECTORY, bundle));
}
