const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

const alias = { '^@/(.*)$': '<rootDir>/src/$1', '^expo-localization$': '<rootDir>/testing/localization.ts' };

const PHONE_ROOTS = ['src', 'testing'].map((folder) => path.join(__dirname, folder));
const phoneTests = PHONE_ROOTS.flatMap((root) =>
  readdirSync(root, { recursive: true })
    .filter((file) => /\.phone\.test\.tsx?$/.test(file))
    .map((file) => path.join(root, file)),
);

/** A test that asks which phone it is on, or uses a part that is not the same on both. */
const differsByPlatform = (file) => /\b(Platform|pressBack|pickDate)\b/.test(readFileSync(file, 'utf8'));

/** These draw every screen, which the other tests do on iOS. */
const laysOut = (file) => file.includes(path.join('testing', 'layout'));

const phone = (platform, files) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: PHONE_ROOTS,
  testMatch: files,
  transform: { '\\.[jt]sx?$': ['<rootDir>/testing/transform.js', { platform }] },
  moduleNameMapper: alias,
  globalSetup: '<rootDir>/testing/globalSetup.ts',
  setupFilesAfterEnv: ['<rootDir>/testing/phone/setup.ts'],
});

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'node',
      testMatch: ['<rootDir>/{src,server,scripts,testing}/**/*.test.ts'],
      testPathIgnorePatterns: ['\\.phone\\.test\\.'],
      modulePathIgnorePatterns: ['<rootDir>/dist/'],
      transform: { '\\.ts$': '<rootDir>/testing/transform.js' },
      globalSetup: '<rootDir>/testing/globalSetup.ts',
      moduleNameMapper: alias,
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
