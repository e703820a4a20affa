import { resolve } from 'node:path';

// src/ and dist/ are equally deep, so this holds for the sources and for the built server.
const ROOT = resolve(__dirname, '../../..');

export const MIGRATIONS_DIR = resolve(ROOT, 'migrations');
export const BUNDLE_FILE = resolve(ROOT, 'content/bundle.json');
