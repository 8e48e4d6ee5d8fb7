const fs = require('node:fs');
const { createSupportServer } = require('./server');

const host = process.env.SUPPORT_HOST ?? '127.0.0.1';
const port = Number(process.env.SUPPORT_PORT ?? 8787);
const folder = process.env.SUPPORT_FOLDER ?? 'support-inbox';

fs.mkdirSync(folder, { recursive: true });
const server = createSupportServer(folder).listen(port, host, () => {
  console.log(`Listening on http://${host}:${server.address().port}, storing in ${folder}`);
});
