import { fileURLToPath } from 'node:url';
import { createServer } from 'vite';

// Vite takes the next free port when this one is in use.
const FIRST_PORT = 5300;

/** Serves the preview without file watching, so that an edit cannot reload a page under test. */
export async function startPreviewServer() {
  const server = await createServer({
    configFile: fileURLToPath(new URL('../preview/vite.config.mjs', import.meta.url)),
    logLevel: 'error',
    server: { port: FIRST_PORT, strictPort: false, watch: null, forwardConsole: false },
  });
  await server.listen();
  return { url: server.resolvedUrls.local[0], close: () => server.close() };
}
