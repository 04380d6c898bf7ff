// Packages that are published as ES modules or with Flow types.
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/dev'],
    testMatch: ['**/*.test.{ts,tsx}'],
    modulePathIgnorePatterns: ['<rootDir>/dev/dist'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setup.ts'],
    transform: {
      // The caller makes Babel compile components as Metro does, React Compiler included.
      '\\.[jt]sx?$': [
        'babel-jest',
        {
          // With lazy imports, a test loads only what the screens that it opens use.
          presets: [[require.resolve('expo/internal/babel-preset'), { lazyImports: true }]],
          caller: { name: 'metro', bundler: 'metro', platform, supportsReactCompiler: true },
        },
      ],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@dev/(.*)$': '<rootDir>/dev/$1',
      // The precompiled file lacks the worklets that Babel adds to the source.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // The first test of a file also compiles React Native's lazily loaded modules.
  testTimeout: 180_000,
};
