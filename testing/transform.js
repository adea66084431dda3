// Jest's transform. esbuild is many times quicker than Babel, which is left only Flow and the hoisting of mocks.
const { createHash } = require('node:crypto');
const { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const { transformSync, version } = require('esbuild');

const TOOLS = [readFileSync(__filename, 'utf8'), version, require('babel-preset-expo/package.json').version];
const FLOW = /node_modules[\\/]@?react-native[\\/].*\.js$/;

const hashOf = (...parts) =>
  createHash('sha1')
    .update([...TOOLS, ...parts].join('\0'))
    .digest('hex');

function withBabel(source, file, options, presets) {
  const caller = { name: 'metro', bundler: 'metro' };
  const babel = require('babel-jest').createTransformer({ babelrc: false, configFile: false, presets, caller });
  return babel.process(source, file, options);
}

/** Jest keeps a cache for each project, but React Native compiles alike for both platforms. */
function fromFlow(source, file, options) {
  const saved = path.join(options.config.cacheDirectory, 'flow', hashOf(source));
  if (!existsSync(saved)) {
    const { code } = withBabel(source, file, options, [['babel-preset-expo', { worklets: false, reanimated: false }]]);
    mkdirSync(path.dirname(saved), { recursive: true });
    writeFileSync(`${saved}.${process.pid}`, code.replace(/\/\/# sourceMappingURL=.*/, ''));
    renameSync(`${saved}.${process.pid}`, saved);
  }
  return { code: readFileSync(saved, 'utf8') };
}

exports.getCacheKey = (source, file) => hashOf(source, file);

exports.process = (source, file, options) => {
  if (FLOW.test(file) || (file.endsWith('.js') && source.includes('@flow'))) return fromFlow(source, file, options);
  const { platform } = options.transformerConfig;
  const { code, map } = transformSync(source, {
    loader: { '.ts': 'ts', '.tsx': 'tsx' }[path.extname(file)] ?? 'jsx',
    format: 'cjs',
    target: 'node20',
    jsx: 'automatic',
    supported: { 'dynamic-import': false },
    define: platform && { 'process.env.EXPO_OS': JSON.stringify(platform) },
    // As in Metro, a field that only declares its type leaves the inherited value alone.
    tsconfigRaw: { compilerOptions: { useDefineForClassFields: !platform } },
    sourcefile: file,
    sourcemap: !file.includes('node_modules') && 'both',
  });
  return source.includes('jest.mock(') ? withBabel(code, file, options, []) : { code, map: map || undefined };
};
