module.exports = (api) => {
  api.cache(true);
  // zustand's middleware uses import.meta, which blanks the page unless it is transformed.
  return { presets: [['babel-preset-expo', { unstable_transformImportMeta: true }]] };
};
