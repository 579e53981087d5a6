/** Checks the release bundles in `dist/` for development code, styles, size and unused fonts. */
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const MAX_BYTECODE_SIZE = 5_000_000;
/** Three weights of Sora, and Ionicons. */
const EXPECTED_FONT_COUNT = 4;
/** Only the compiled style sheet spells this variable out. */
const COMPILED_STYLE_MARKER = '--color-accent';
const DEVELOPMENT_SOURCE = /^\/?(dev|test|e2e|bench)\//;

interface PlatformMetadata {
  bundle: string;
  assets: { ext: string }[];
}

function readJson<Value>(fileName: string): Value {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, fileName), 'utf8'));
}

function listFaults(platform: string, { bundle, assets }: PlatformMetadata): string[] {
  const { size } = statSync(path.join(OUTPUT_DIRECTORY, bundle));
  const { sources, sourcesContent } = readJson<{ sources: string[]; sourcesContent: string[] }>(
    `${bundle}.map`,
  );
  const fontCount = assets.filter(({ ext }) => ext === 'ttf').length;
  console.log(
    `${platform}: ${(size / 1e6).toFixed(2)} MB, ${sources.length} modules, ${fontCount} fonts`,
  );

  const faults = sources
    .filter((source) => DEVELOPMENT_SOURCE.test(source))
    .map((source) => `holds ${source}`);
  if (!sources.includes('/src/App.tsx')) faults.push('has a source map without /src/App.tsx');
  if (!sourcesContent.some((content) => content.includes(COMPILED_STYLE_MARKER)))
    faults.push('has no compiled NativeWind styles');
  if (size >= MAX_BYTECODE_SIZE) faults.push(`is ${size} bytes, limit ${MAX_BYTECODE_SIZE}`);
  if (fontCount !== EXPECTED_FONT_COUNT)
    faults.push(`has ${fontCount} fonts, expected ${EXPECTED_FONT_COUNT}`);
  return faults.map((fault) => `The ${platform} bundle ${fault}.`);
}

const { fileMetadata } = readJson<{ fileMetadata: Record<string, PlatformMetadata> }>(
  'metadata.json',
);
const faults = Object.entries(fileMetadata).flatMap(([platform, metadata]) =>
  listFaults(platform, metadata),
);
faults.forEach((fault) => console.error(fault));
process.exitCode = faults.length > 0 ? 1 : 0;
