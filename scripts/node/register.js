// Lets a Node script require the app's services, with stand-ins for the phone's own modules.
const Module = require('node:module');
const path = require('node:path');

const STAND_INS = {
  'expo-crypto': require.resolve('./expoCrypto'),
  'expo-file-system': require.resolve('./expoFileSystem'),
  'expo-sqlite': require.resolve('./expoSqlite'),
};

const resolve = Module._resolveFilename;
Module._resolveFilename = (request, ...rest) =>
  STAND_INS[request] ?? resolve.call(Module, request, ...rest);

require('@babel/register')({
  babelrc: false,
  configFile: false,
  only: ['src', 'e2e', 'test'].map((folder) => path.join(__dirname, '../..', folder)),
  plugins: [require.resolve('@babel/plugin-transform-modules-commonjs')],
});
