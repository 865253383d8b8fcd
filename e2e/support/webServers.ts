import path from 'node:path';
import type { PlaywrightTestConfig } from '@playwright/test';
import { API_PORT, API_URL, APP_PORT, APP_URL } from './settings.ts';

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
const DATABASE_NAME = 'tidytuft_e2e';

function getDatabaseUrl(databaseName: string): string {
  const databaseUrl = new URL(process.env.DATABASE_URL || 'postgres:///');
  databaseUrl.pathname = `/${databaseName}`;
  return databaseUrl.href;
}

export const WEB_SERVERS: PlaywrightTestConfig['webServer'] = [
  {
    name: 'API',
    cwd: ROOT_DIRECTORY,
    // The dev entry point creates, migrates and seeds a missing database.
    command: [
      `dropdb --if-exists --force --maintenance-db "$MAINTENANCE_DATABASE_URL" ${DATABASE_NAME}`,
      `npm run dev:api -- --port ${API_PORT}`,
    ].join(' && '),
    env: {
      DATABASE_URL: getDatabaseUrl(DATABASE_NAME),
      MAINTENANCE_DATABASE_URL: getDatabaseUrl('postgres'),
    },
    url: `${API_URL}/health`,
    timeout: 120_000,
  },
  {
    name: 'App',
    cwd: path.join(ROOT_DIRECTORY, 'mobile/dev'),
    command: `npx expo export --platform web && npx expo serve --port ${APP_PORT}`,
    env: { EXPO_PUBLIC_API_URL: API_URL },
    url: APP_URL,
    timeout: 900_000,
  },
];
