const sharedConfig = {
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/plugins'],
  testMatch: ['**/*.test.ts', '**/*.test.tsx'],
  resolver: 'react-native-worklets/jest/resolver',
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '\\.css$': '<rootDir>/test/emptyModule.js' },
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
};

module.exports = {
  projects: [
    { ...sharedConfig, preset: 'jest-expo/ios' },
    { ...sharedConfig, preset: 'jest-expo/android' },
  ],
};
