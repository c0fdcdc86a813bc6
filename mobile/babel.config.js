// With Metro's inline requires, these keep what the Inbox does not need out of a browser's start.
const deferrals = [
  {
    // Expo Router requires this list of every component, whose default exports Metro cannot defer.
    test: (file = '') => /react-native-web[\\/]dist[\\/]index\.js$/.test(file),
    plugins: [['@babel/plugin-transform-modules-commonjs', { lazy: () => true }]],
  },
  {
    // The app uses few of the domain's schemas, and none until a form is shown.
    test: (file = '') => /[\\/]domain[\\/]src[\\/].*\.ts$/.test(file),
    plugins: ['./plugins/lazy-constants'],
  },
];

module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  overrides: api.caller((caller) => caller?.platform === 'web') ? deferrals : [],
});
