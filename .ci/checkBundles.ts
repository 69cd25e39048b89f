// Exports the iOS and Android bundles and checks their content and size.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const MAX_BUNDLE_BYTES = 6_000_000;
// The nine text fonts of constants/fontAssets.ts, and Ionicons.
const EXPECTED_FONT_COUNT = 10;
const TOOLING_SOURCE_PATTERN = /^\/?(dev|tests|benchmarks|api)\//;
// The Hermes compiler has no build for Linux on Arm.
const canCompileBytecode = !(process.platform === 'linux' && process.arch === 'arm64');

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string; assets: { path: string; ext: string }[] }>;
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'hanamaru-export-'));

function readJson<Value>(relativePath: string): Value {
  return JSON.parse(readFileSync(path.join(outputDirectory, relativePath), 'utf8')) as Value;
}

const exportArguments = [
  '--platform',
  'ios',
  '--platform',
  'android',
  '--source-maps',
  '--output-dir',
  outputDirectory,
];
if (!canCompileBytecode) exportArguments.push('--no-bytecode');
execFileSync('npx', ['expo', 'export', ...exportArguments], {
  stdio: ['ignore', 'ignore', 'inherit'],
});

const { fileMetadata } = readJson<ExportMetadata>('metadata.json');
assert.deepEqual(Object.keys(fileMetadata).sort(), ['android', 'ios']);

for (const [platform, { bundle, assets }] of Object.entries(fileMetadata)) {
  const { sources } = readJson<{ sources: string[] }>(`${bundle}.map`);
  const byteCount = statSync(path.join(outputDirectory, bundle)).size;
  const fontPaths = new Set(
    assets.filter((asset) => asset.ext === 'ttf').map((asset) => asset.path),
  );
  console.log(
    `${platform}: ${byteCount} bytes of ${canCompileBytecode ? 'bytecode' : 'JavaScript'}, ${fontPaths.size} fonts`,
  );

  assert(
    sources.some((source) => /^\/?services\/deviceServices\.ts$/.test(source)),
    `${platform} bundle lacks the device services`,
  );
  assert.deepEqual(
    sources.filter((source) => TOOLING_SOURCE_PATTERN.test(source)),
    [],
  );
  assert.equal(fontPaths.size, EXPECTED_FONT_COUNT, `${platform} font count`);
  assert(byteCount <= MAX_BUNDLE_BYTES, `${platform} bundle exceeds ${MAX_BUNDLE_BYTES} bytes`);
}
rmSync(outputDirectory, { recursive: true });
