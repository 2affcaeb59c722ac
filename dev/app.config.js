const {
  name,
  slug,
  platforms,
  orientation,
  userInterfaceStyle,
  experiments,
} = require('../app.config');

module.exports = {
  name: `${name} samples`,
  slug,
  platforms,
  orientation,
  userInterfaceStyle,
  experiments,
};
