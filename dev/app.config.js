// Icons and config plugins apply to native builds only, and their paths are relative to the root.
const { name, slug, version, scheme, userInterfaceStyle, experiments } =
  require('../app.json').expo;

module.exports = {
  name,
  slug,
  version,
  scheme,
  userInterfaceStyle,
  experiments,
  web: { bundler: 'metro', output: 'single' },
};
