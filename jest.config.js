process.env.TZ = 'Asia/Karachi';

const standIns = {
  '^expo-crypto$': '<rootDir>/scripts/node/expoCrypto',
  '^expo-file-system$': '<rootDir>/scripts/node/expoFileSystem',
  '^expo-sqlite$': '<rootDir>/scripts/node/expoSqlite',
};

const shared = {
  moduleNameMapper: standIns,
  setupFilesAfterEnv: ['<rootDir>/test/support/setUp.js'],
};

const phone = (platform, tests) => ({
  ...shared,
  // Under Jest nothing stands behind XMLHttpRequest, so axios posts through Node.
  moduleNameMapper: { ...standIns, '^axios$': require.resolve('axios') },
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: [`<rootDir>/test/phone/${tests}.test.js`],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/phone/modules.js'],
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@?expo|@react-navigation|@shopify|standard-navigation))',
  ],
});

module.exports = {
  testTimeout: 120_000,
  maxWorkers: '100%',
  projects: [
    {
      ...shared,
      displayName: 'node',
      testMatch: ['<rootDir>/test/{rules,services,project}/*.test.js'],
      transform: {
        '\\.js$': [
          'babel-jest',
          { configFile: false, plugins: ['@babel/plugin-transform-modules-commonjs'] },
        ],
      },
    },
    phone('android', '*'),
    phone('ios', 'platforms'),
  ],
};
