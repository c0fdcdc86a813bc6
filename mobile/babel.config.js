module.exports = (api) => {
  api.cache(true);
  return {
    presets: ['babel-preset-expo'],
    overrides: [
      {
        // Expo Router requires this list of every component, whose default exports Metro cannot defer.
        test: (file = '') => /react-native-web[\\/]dist[\\/]index\.js$/.test(file),
        plugins: [['@babel/plugin-transform-modules-commonjs', { lazy: () => true }]],
      },
    ],
  };
};
