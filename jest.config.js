// No result depends on the machine's time zone. Jest's workers inherit this.
process.env.TZ = 'UTC';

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

// The suites whose subject differs by platform. The rest would only repeat their iOS run.
const ANDROID_TESTS = [
  '<rootDir>/src/app.test.tsx',
  '<rootDir>/src/{components/ui,navigation,services}/**/*.test.{ts,tsx}',
  '<rootDir>/src/screens/{sign-in,setup,admins}/**/*.test.tsx',
];

/** The caller makes Babel compile as Metro does: for Hermes, and the app with React Compiler. */
function createTransformer(caller) {
  return [
    'babel-jest',
    {
      presets: [require.resolve('./dev/testing/babel-preset')],
      caller: { name: 'metro', bundler: 'metro', engine: 'hermes', ...caller },
    },
  ];
}

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/dev'],
    testMatch,
    modulePathIgnorePatterns: ['<rootDir>/dev/dist'],
    clearMocks: true,
    resolver: 'react-native-worklets/jest/resolver.js',
    // TZDate extends Date, which works only if it loads before the fake timers replace Date.
    setupFiles: [require.resolve('@date-fns/tz')],
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setup.ts'],
    // Time passes only while a test waits, so no result depends on the date or the machine's load.
    fakeTimers: {
      enableGlobally: true,
      now: Date.parse('2027-01-12T20:00:00Z'),
      doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'clearImmediate'],
    },
    transform: {
      '/node_modules/.+\\.[jt]sx?$': createTransformer({ platform, isNodeModule: true }),
      '\\.[jt]sx?$': createTransformer({ platform, supportsReactCompiler: true }),
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@dev/(.*)$': '<rootDir>/dev/$1',
    },
  };
}

module.exports = {
  projects: [
    createProject('ios', ['**/*.test.{ts,tsx}', '!**/*.android.test.tsx']),
    createProject('android', ANDROID_TESTS),
  ],
  // The default leaves a core idle, which is half of a 2-core machine.
  maxWorkers: '100%',
  // With an empty cache, the first test also compiles much of React Native.
  testTimeout: 180_000,
};
