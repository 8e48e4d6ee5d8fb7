// Gives the app's services stand-ins for the phone's own modules.
const Module = require('node:module');

const STAND_INS = {
  'expo-crypto': require.resolve('./expoCrypto'),
  'expo-file-system': require.resolve('./expoFileSystem'),
  'expo-sqlite': require.resolve('./expoSqlite'),
};

const resolve = Module._resolveFilename;
Module._resolveFilename = (request, ...rest) =>
  STAND_INS[request] ?? resolve.call(Module, request, ...rest);
