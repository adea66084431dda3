const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

const PHONE_ROOTS = ['src', 'testing'].map((folder) => path.join(__dirname, folder));
const phoneTests = PHONE_ROOTS.flatMap((root) =>
  readdirSync(root, { recursive: true })
    .filter((file) => /\.phone\.test\.tsx?$/.test(file))
    .map((file) => path.join(root, file)),
);

const differsByPlatform = (file) => readFileSync(file, 'utf8').includes('testOnBothPhones');

/** These draw every screen, which the other tests do on iOS. */
const laysOut = (file) => file.includes(path.join('testing', 'layout'));

const phone = (platform, files) => ({
  displayName: platform,
  globalSetup: '<rootDir>/testing/globalSetup.ts',
  preset: `jest-expo/${platform}`,
  roots: PHONE_ROOTS,
  testMatch: files,
  transform: { '\\.[jt]sx?$': ['<rootDir>/testing/transform.js', { platform }] },
  resolver: '<rootDir>/testing/phone/resolver.js',
  runtime: '<rootDir>/testing/phone/runtime.js',
  setupFilesAfterEnv: ['<rootDir>/testing/phone/setup.ts'],
});

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'node',
      globalSetup: '<rootDir>/testing/globalSetup.ts',
      testMatch: ['<rootDir>/{src,server,scripts,testing}/**/*.test.ts'],
      testPathIgnorePatterns: ['\\.phone\\.test\\.'],
      modulePathIgnorePatterns: ['<rootDir>/dist/'],
      transform: { '\\.ts$': '<rootDir>/testing/transform.js' },
      moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^expo-localization$': '<rootDir>/testing/localization.ts' },
    },
    phone(
      'ios',
      phoneTests.filter((file) => !laysOut(file)),
    ),
    phone(
      'android',
      phoneTests.filter((file) => laysOut(file) || differsByPlatform(file)),
    ),
  ],
};
