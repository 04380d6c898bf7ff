module.exports = () => ({
  presets: [
    [
      require('expo/internal/babel-preset'),
      {
        // A test file compiles and loads only the modules that its screens use.
        lazyImports: () => true,
        // Reanimated is mocked, so nothing needs to be a worklet.
        reanimated: false,
      },
    ],
  ],
});
