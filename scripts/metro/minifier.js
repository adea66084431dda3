// Metro's own minifier, Terser, takes a quarter of the browser build.
const { Buffer } = require('node:buffer');
const { transform } = require('esbuild');

module.exports = async ({ code, map }) => {
  const earlierMap = Buffer.from(JSON.stringify(map)).toString('base64');
  const minified = await transform(`${code}\n//# sourceMappingURL=data:application/json;base64,${earlierMap}`, {
    minify: true,
    sourcemap: 'external',
  });
  return { code: minified.code, map: JSON.parse(minified.map) };
};
