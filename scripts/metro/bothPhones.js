// Metro's transformer for exporting iOS and Android together. A file that never asks for the platform is compiled once.
const { createHash } = require('node:crypto');
const { unstable_transformerPath } = require('expo/metro-config');

const expo = require(unstable_transformerPath);

/** What Babel replaces with a value of the platform's own. */
const ASKS_FOR_PLATFORM = /Platform|EXPO_OS|use dom/;

const compiled = new Map();

async function transform(config, root, file, source, options) {
  const compile = () => expo.transform(config, root, file, source, options);
  if (options.type !== 'module' || !/\.([cm]?js|tsx?)$/.test(file) || ASKS_FOR_PLATFORM.test(source)) return compile();

  const key = createHash('sha1')
    .update(JSON.stringify([file, { ...options, platform: null }]))
    .update(source)
    .digest('hex');
  if (!compiled.has(key)) compiled.set(key, compile());
  return structuredClone(await compiled.get(key));
}

module.exports = { ...expo, transform };
