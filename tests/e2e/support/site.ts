import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';

import serve from 'serve-handler';

/** Serves a single-page site on loopback: by default the production build, on a free port. */
export async function serveSite(dir = process.env.E2E_SITE ?? 'dist', port = 0) {
  if (!existsSync(join(dir, 'index.html'))) {
    throw new Error(`There is no site in ${dir}. Run "npm run build:web" first.`);
  }
  const options = { public: dir, rewrites: [{ source: '**', destination: '/index.html' }] };
  const server = createServer((request, response) => serve(request, response, options));
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
