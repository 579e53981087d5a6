const { name, slug, version, orientation, userInterfaceStyle } = require('../app.config');

// This root only serves JavaScript. Native projects are generated from the release root.
module.exports = {
  name,
  slug,
  version,
  orientation,
  userInterfaceStyle,
  web: { output: 'single' },
};
