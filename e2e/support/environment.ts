const APP_PORT = 8190;
const API_PORT = 3100;
const INBOX_PORT = 3101;

export const APP_URL = process.env.E2E_APP_URL ?? `http://127.0.0.1:${APP_PORT}`;
export const API_URL = process.env.E2E_API_URL ?? `http://127.0.0.1:${API_PORT}`;
export const INBOX_URL = process.env.E2E_INBOX_URL ?? `http://127.0.0.1:${INBOX_PORT}`;

const previewServer = {
  name: 'preview',
  command: 'node --import tsx dev/preview/serveStatic.ts',
  env: {PREVIEW_PORT: String(APP_PORT)},
  url: APP_URL,
};

const apiServer = {
  name: 'server',
  command: 'npm run --prefix server dev -- --reset',
  env: {
    HOST: '127.0.0.1',
    PORT: String(API_PORT),
    INBOX_PORT: String(INBOX_PORT),
    DEV_DATABASE_NAME: 'pricelark_e2e',
  },
  url: `${API_URL}/health`,
};

/** The servers that Playwright starts. E2E_APP_URL and E2E_API_URL each select a running server instead. */
export const WEB_SERVERS = [
  ...(process.env.E2E_APP_URL ? [] : [previewServer]),
  ...(process.env.E2E_API_URL ? [] : [apiServer]),
].map(server => ({
  ...server,
  // A cold Metro build takes minutes on two cores.
  timeout: 600_000,
  gracefulShutdown: {signal: 'SIGTERM' as const, timeout: 5000},
}));
