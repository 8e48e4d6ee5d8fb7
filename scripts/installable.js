// Makes a web build installable, and able to start with no network.
const fs = require('node:fs');
const path = require('node:path');
const { name, icon, android, web } = require('../app.config');

const MANIFEST = {
  name,
  short_name: 'Tailor Register',
  start_url: '/',
  display: 'standalone',
  orientation: 'portrait',
  theme_color: web.themeColor,
  background_color: android.adaptiveIcon.backgroundColor,
  icons: [{ src: '/icon.png', sizes: '1024x1024', type: 'image/png' }],
};

/** Lists the build's files in a service worker. Run it again after any change to them. */
async function writeServiceWorker(build) {
  const { warnings } = await require('workbox-build').generateSW({
    globDirectory: build,
    globPatterns: ['**/*'],
    // Expo keeps the fonts and SQLite under assets/node_modules, which Workbox would skip.
    globIgnores: ['sw.js'],
    maximumFileSizeToCacheInBytes: 5 * 2 ** 20,
    swDest: path.join(build, 'sw.js'),
    inlineWorkboxRuntime: true,
    sourcemap: false,
    clientsClaim: true,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}

async function makeInstallable(build) {
  const page = path.join(build, 'index.html');
  const link = '<link rel="manifest" href="/manifest.json" />';
  fs.writeFileSync(page, fs.readFileSync(page, 'utf8').replace('</head>', `${link}</head>`));
  fs.writeFileSync(path.join(build, 'manifest.json'), JSON.stringify(MANIFEST));
  fs.copyFileSync(path.join(__dirname, '..', icon), path.join(build, 'icon.png'));
  await writeServiceWorker(build);
}

module.exports = { makeInstallable, writeServiceWorker };
