const JEST_OPTIONS = {
  // Jest loads every module again for each test file, so a relative import loads on first use.
  lazyImports: (specifier) => specifier.startsWith('.'),
  // The mock of Reanimated runs no worklets.
  worklets: false,
};

module.exports = {
  presets: ['babel-preset-expo'],
  env: { test: { presets: [['babel-preset-expo', JEST_OPTIONS]] } },
};
