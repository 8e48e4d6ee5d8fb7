// Lets a Node script require the app's services, which are ES modules written for a phone.
require('./standIns');
const path = require('node:path');

require('@babel/register')({
  babelrc: false,
  configFile: false,
  only: ['src', 'scripts/drive'].map((folder) => path.join(__dirname, '../..', folder)),
  plugins: [require.resolve('@babel/plugin-transform-modules-commonjs')],
});
