// Expo's preset, with every import deferred to its first use. A test file then compiles and loads
// only the modules that its screens need.
module.exports = () => ({
  presets: [[require('expo/internal/babel-preset'), { lazyImports: () => true }]],
});
