import { execFileSync } from 'node:child_process';
import type { LaunchOptions } from '@playwright/test';

function findChromiumExecutable(): string {
  const command = 'command -v chromium || command -v chromium-browser';
  try {
    return execFileSync('sh', ['-c', command], { encoding: 'utf8' }).trim();
  } catch (cause) {
    throw new Error('chromium is not on PATH. Install it or set CHROMIUM_PATH.', { cause });
  }
}

export function getChromiumLaunchOptions(): LaunchOptions {
  return {
    executablePath: process.env.CHROMIUM_PATH || findChromiumExecutable(),
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-quic',
      '--disable-sync',
      '--no-first-run',
    ],
  };
}
