export const API_PORT = 8100;
export const APP_PORT = 8181;

const E2E_API_URL = process.env.E2E_API_URL;
const E2E_APP_URL = process.env.E2E_APP_URL;

// The app's API address is fixed in its bundle, so the two servers are only valid as a pair.
if (Boolean(E2E_API_URL) !== Boolean(E2E_APP_URL)) {
  throw new Error('E2E_API_URL and E2E_APP_URL must be set together.');
}

export const USES_RUNNING_SERVERS = Boolean(E2E_APP_URL);
export const API_URL = E2E_API_URL || `http://localhost:${API_PORT}`;
export const APP_URL = E2E_APP_URL || `http://localhost:${APP_PORT}`;
