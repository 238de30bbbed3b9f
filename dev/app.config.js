// Config plugins and image assets shape native builds, which are made from the repository root.
const { name, slug, scheme, version, userInterfaceStyle } = require('../app.json').expo;

module.exports = { expo: { name, slug, scheme, version, userInterfaceStyle, platforms: ['ios', 'android', 'web'] } };
