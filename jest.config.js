const alias = { '^@/(.*)$': '<rootDir>/src/$1', '^expo-localization$': '<rootDir>/testing/localization.ts' };

const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src', '<rootDir>/testing'],
  testMatch: ['**/*.phone.test.ts?(x)'],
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
    phone('ios'),
    phone('android'),
  ],
};
