import { join } from 'node:path';
import { runExpoExport } from './expo-export';

const DEV_DIRECTORY = join(__dirname, '../../dev');

export const WEB_BUILD = join(DEV_DIRECTORY, 'dist');

/** Builds the dev entry in production mode, to call the API at its own origin. */
export default function exportWeb() {
  runExpoExport(DEV_DIRECTORY, ['-p', 'web'], '/api');
}
