const path = require('node:path');
const config = require('../metro.config');

// Expo watches only the workspaces, and the app's own folders are at the root.
config.watchFolders.push(...['assets', 'constants', 'core', 'src'].map((folder) => path.resolve('..', folder)));

module.exports = config;
