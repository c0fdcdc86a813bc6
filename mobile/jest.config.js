// The tests set their offices up with Node's own fetch, which Expo would replace.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const projectFor = (platform) => {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const { watchPlugins: _watchPlugins, snapshotResolver: _snapshotResolver, ...project } = preset;
  return {
    ...project,
    roots: ['<rootDir>/test/app'],
    resolver: 'react-native-worklets/jest/resolver',
    // To the app, pdf.js's worker, decoders and fonts are assets like any image.
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      '^pdfjs-dist/.*(worker\\.min\\.mjs|wasm|pfb)$': '<rootDir>/assets/images/icon.png',
    },
    setupFiles: [...preset.setupFiles, '<rootDir>/test/app/support/native-modules.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/app/support/each-test.ts'],
    // Expo Router's test renderer turns fake timers on, and these tests wait for a real server.
    // `hrtime` stays fake: with nothing left to fake, Jest fakes everything.
    fakeTimers: {
      doNotFake: [
        ...['Date', 'nextTick', 'performance', 'queueMicrotask'],
        ...['Timeout', 'Interval', 'Immediate'].flatMap((timer) => [`set${timer}`, `clear${timer}`]),
        ...['AnimationFrame', 'IdleCallback'].flatMap((timer) => [`request${timer}`, `cancel${timer}`]),
      ],
    },
  };
};

module.exports = {
  projects: ['ios', 'android'].map(projectFor),
  globalSetup: '<rootDir>/test/app/support/start-stand-in.ts',
  maxWorkers: 2,
  testTimeout: 240_000,
};
