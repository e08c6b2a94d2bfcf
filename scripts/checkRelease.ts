// Exports the release entry for iOS and Android, and proves from the source maps that only the
// app, core and their packages are in it.
import { execFileSync } from 'node:child_process';
import { globSync, readFileSync } from 'node:fs';
import { resolve } from 'node:path';

import { TEST_KEYS } from '@evenbrief/dev/modelService/testKeys';

const ROOT = resolve(import.meta.dirname, '..');
const PROJECT = resolve(ROOT, 'mobile');
const OUTPUT = resolve(ROOT, '.build/release');
const PLATFORMS = ['ios', 'android'];

const RELEASE_ENTRY = '/mobile/index.ts';
const SHIPPED = /^\/(mobile|core|node_modules)\//;
const NEVER_SHIPPED = /\/@evenbrief\/(dev|server)\/|\/__tests__\/|\.test\.tsx?$/;

interface IndexMap {
  sections: { map: { sources: string[] } }[];
}

function exportBundles(): void {
  const platforms = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  // Bytecode and minifying take most of a build's time, and neither changes which files go in.
  const options = ['--no-bytecode', '--no-minify', '--source-maps', '--output-dir', OUTPUT];
  process.loadEnvFile(resolve(PROJECT, '.env.example'));
  execFileSync('npx', ['expo', 'export', ...platforms, ...options], {
    cwd: PROJECT,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function inspect(platform: string): { files: string[]; faults: string[] } {
  const [bundle] = globSync(`${OUTPUT}/_expo/static/js/${platform}/*.js`);
  if (!bundle) return { files: [], faults: ['no bundle was written'] };

  const code = readFileSync(bundle, 'utf8');
  const { sections }: IndexMap = JSON.parse(readFileSync(`${bundle}.map`, 'utf8'));
  // Paths start at the repository. The bundler's own generated modules have none.
  const files = sections
    .flatMap(({ map }) => map.sources)
    .filter((source) => source.startsWith('/'));
  const strays = files.filter((file) => !SHIPPED.test(file) || NEVER_SHIPPED.test(file));
  const keys = Object.values(TEST_KEYS).filter((key) => code.includes(key));
  const faults = [...strays, ...keys].map((leak) => `holds ${leak}`);
  if (!files.includes(RELEASE_ENTRY)) faults.push(`lacks ${RELEASE_ENTRY}`);
  return { files, faults };
}

exportBundles();
for (const platform of PLATFORMS) {
  const { files, faults } = inspect(platform);
  for (const fault of faults) console.error(`${platform}: ${fault}`);
  if (faults.length > 0) process.exitCode = 1;
  else console.log(`${platform}: ${files.length} files, no dev or server code, no test key`);
}
