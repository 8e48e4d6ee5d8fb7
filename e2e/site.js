// Builds the web app for the browser tests, with a Contact us address, and serves both.
const fs = require('node:fs');
const http = require('node:http');
const serveFiles = require('serve-handler');
const { exportWeb } = require('../scripts/export');
const { answerSupport } = require('../support-server/server');

const PORT = 8391;
const BUILD = 'dist/tested';
const INBOX = 'test-results/inbox';

function listen() {
  http
    .createServer((request, response) => {
      if (request.url !== '/support')
        return serveFiles(request, response, { public: BUILD, etag: true });
      fs.mkdirSync(INBOX, { recursive: true });
      return answerSupport(INBOX)(request, response);
    })
    .listen(PORT, '127.0.0.1');
}

module.exports = { BUILD, INBOX, PORT };

if (require.main === module) {
  const env = { EXPO_PUBLIC_SUPPORT_URL: `http://localhost:${PORT}/support` };
  if (process.argv[2] === 'build') exportWeb({ out: BUILD, env });
  else listen();
}
