const { once } = require('node:events');
const http = require('node:http');
const handler = require('serve-handler');

/** Serves a built folder on loopback. Port 0 takes any free port. */
async function serve(folder, port = 0) {
  const server = http.createServer((request, response) =>
    handler(request, response, { public: folder, etag: true }),
  );
  await once(server.listen(port, '127.0.0.1'), 'listening');
  const close = () => server.close().closeAllConnections();
  return { url: `http://localhost:${server.address().port}`, close };
}

module.exports = { serve };

if (require.main === module) {
  // The browser keeps the register per address, so the port is the same on every run.
  serve(process.argv[2] ?? 'dist/web', Number(process.env.PORT ?? 8081)).then(({ url }) =>
    console.log(`Open ${url}`),
  );
}
