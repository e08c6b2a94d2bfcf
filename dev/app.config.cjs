const { expo } = require('../mobile/app.json');

// The release app's configuration, with its asset paths as seen from this folder.
const release = JSON.parse(JSON.stringify(expo).replaceAll('"./assets/', '"../mobile/assets/'));

module.exports = {
  ...release,
  platforms: [...release.platforms, 'web'],
  web: { output: 'single', favicon: '../mobile/assets/images/favicon.png' },
};
