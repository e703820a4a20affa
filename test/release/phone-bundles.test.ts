import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { runExpoExport } from '../support/expo-export';

const APP_DIRECTORY = join(__dirname, '../../mobile-app');
const EXPORT_TIMEOUT_MS = 20 * 60_000;
// The Hermes compiler has no build for Linux on Arm.
const BYTECODE_ARGS =
  process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
let outputDirectory;

const readJson = (path) => JSON.parse(readFileSync(join(outputDirectory, path), 'utf8'));

beforeAll(() => {
  outputDirectory = mkdtempSync(join(tmpdir(), 'pista-b-export-'));
  const args = ['-p', 'android', '-p', 'ios', '--source-maps', '--output-dir', outputDirectory];
  runExpoExport(APP_DIRECTORY, [...args, ...BYTECODE_ARGS], 'https://api.pistab.test');
}, EXPORT_TIMEOUT_MS);

afterAll(() => rmSync(outputDirectory, { recursive: true }));

test.each(['android', 'ios'])('the %s bundle includes no module from dev/ or test/', (platform) => {
  const bundlePath = readJson('metadata.json').fileMetadata[platform].bundle;
  const { sources } = readJson(`${bundlePath}.map`);
  expect(sources).toContain('/mobile-app/index.ts');
  expect(sources.filter((path) => /^\/(dev|test)\//.test(path))).toEqual([]);
});
