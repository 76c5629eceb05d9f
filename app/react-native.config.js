const path = require('node:path');

module.exports = {
  // Autolinking adds our own module to both phone projects, as it does the libraries.
  dependencies: {'store-billing': {root: path.join(__dirname, 'modules/store-billing')}},
};
