import {fileURLToPath} from 'node:url';
import {createServer} from 'vite';

/** Serves the preview on a free loopback port. Returns `{url, close}`. */
export async function startPreview() {
  const server = await createServer({
    configFile: fileURLToPath(
      new URL('../../dev/preview/vite.config.mjs', import.meta.url),
    ),
    logLevel: 'error',
    server: {port: 0, watch: null},
  });
  await server.listen();
  return {url: server.resolvedUrls.local[0], close: () => server.close()};
}
