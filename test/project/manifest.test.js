import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { phoneStorage } from '../../scripts/node/phoneStorage';

const permissionsIn = (manifest) =>
  [...manifest.matchAll(/<uses-permission\s[^>]*>/g)].map(([tag]) => ({
    tag,
    name: tag.match(/permission\.(\w+)/)[1],
  }));

/** What the Android build merges in from the app's native libraries. */
const libraryPermissions = () =>
  Object.keys(require('../../package.json').dependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(fs.existsSync)
    .flatMap((file) => permissionsIn(fs.readFileSync(file, 'utf8')));

test('the Android project is light, small and versioned, with no cloud backup and only the permissions in use', () => {
  const project = phoneStorage.path('cache');
  for (const name of ['package.json', 'app.config.js', 'assets'])
    fs.cpSync(name, path.join(project, name), { recursive: true });
  fs.symlinkSync(path.resolve('node_modules'), path.join(project, 'node_modules'), 'junction');
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'prebuild', '--no-install', '--platform', 'android'],
    {
      cwd: project,
      stdio: 'pipe',
      env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  const manifest = fs.readFileSync(
    path.join(project, 'android/app/src/main/AndroidManifest.xml'),
    'utf8',
  );

  const declared = permissionsIn(manifest);
  const removed = declared
    .filter(({ tag }) => tag.includes('tools:node="remove"'))
    .map(({ name }) => name);
  const asked = new Set(
    [...declared, ...libraryPermissions()]
      .map(({ name }) => name)
      .filter((name) => !removed.includes(name)),
  );
  expect([...asked].sort()).toEqual([
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    'INTERNET',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
  expect(declared.find(({ name }) => name === 'WRITE_EXTERNAL_STORAGE').tag).toContain(
    'maxSdkVersion="28"',
  );
  expect(manifest).toContain('android:allowBackup="false"');
  expect(manifest).toContain('android:supportsRtl="true"');

  const generated = (file) => fs.readFileSync(path.join(project, 'android', file), 'utf8');
  const [major, minor, patch] = require('../../package.json').version.split('.').map(Number);
  expect(generated('app/build.gradle')).toContain(
    `versionCode ${major * 10_000 + minor * 100 + patch}`,
  );
  expect(generated('gradle.properties')).toMatch(
    /^reactNativeArchitectures=armeabi-v7a,arm64-v8a$/m,
  );
  expect(generated('gradle.properties')).toContain('android.enableMinifyInReleaseBuilds=true');
  expect(generated('app/src/main/res/values/strings.xml')).toMatch(
    /expo_system_ui_user_interface_style.*>light</,
  );
});
