import { once } from 'node:events';
import { createServer } from 'node:http';
import sirv from 'sirv';
import which from 'which';

function findChromium() {
  const names = ['chromium', 'chromium-browser', 'google-chrome'];
  const path =
    process.env.CHROMIUM_PATH ??
    names.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!path) throw new Error('Chromium was not found. Put it on PATH, or set CHROMIUM_PATH.');
  return path;
}

export const launchOptions = {
  executablePath: findChromium(),
  args: ['--disable-quic', '--disable-gpu'],
};

/** Serves a folder on a free loopback port, under `path`. */
export async function serve(folder, path = '/') {
  const files = sirv(folder, { dev: true });
  const server = createServer((request, response) => {
    if (!request.url.startsWith(path)) return response.writeHead(404).end();
    request.url = request.url.slice(path.length - 1);
    files(request, response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}${path}`,
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
