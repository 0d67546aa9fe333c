module.exports = {
  presets: ['babel-preset-expo'],
  // Jest can't run `import()`, by which PostHog is loaded.
  overrides: [
    {
      test: (file) => /platform[\\/]analytics/.test(file),
      env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
    },
  ],
};
