const { expo } = require('../app.json');

// Native projects are generated from the parent directory, so this root omits their settings.
const { android, icon, plugins, ...sharedConfig } = expo;

module.exports = {
  ...sharedConfig,
  platforms: [...expo.platforms, 'web'],
  android: { package: android.package },
};
