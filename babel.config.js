module.exports = {
  presets: ['babel-preset-expo'],
  // Paper's plugin imports only the components in use.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
