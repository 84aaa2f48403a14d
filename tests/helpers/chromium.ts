import { execSync } from 'node:child_process';

export const CHROMIUM_OPTIONS = {
  executablePath: process.env.CHROMIUM_PATH ?? execSync('command -v chromium').toString().trim(),
};
