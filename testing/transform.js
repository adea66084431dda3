// Jest's transform for tests that need no React Native: esbuild is many times quicker than Babel.
const { createTransformer } = require('babel-jest');
const { transformSync } = require('esbuild');

const mockHoister = createTransformer({ babelrc: false, configFile: false });

exports.process = (source, file, options) => {
  const { code } = transformSync(source, {
    loader: 'ts',
    format: 'cjs',
    target: 'node20',
    supported: { 'dynamic-import': false },
    sourcefile: file,
    sourcemap: 'inline',
  });
  return source.includes('jest.mock(') ? mockHoister.process(code, file, options) : { code };
};
