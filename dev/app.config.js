const { expo } = require('../app.json');

// Icons and plugins belong to the native build, which is made from the repository root.
const { name, slug, version, orientation, scheme, userInterfaceStyle, experiments } = expo;

module.exports = { name, slug, version, orientation, scheme, userInterfaceStyle, experiments };
