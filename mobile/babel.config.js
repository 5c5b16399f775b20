module.exports = (api) => {
  api.cache(true);
  // A library's index re-exports all of its parts. Lazily, only the parts that a screen uses are run.
  // React Native's own index already works so.
  return { presets: [["babel-preset-expo", { web: { lazyImports: () => true } }]] };
};
