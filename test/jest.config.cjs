const { join } = require('node:path');

/** The app's screens under a phone's preset, talking to a real server. */
function project(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const caller = { name: 'metro', bundler: 'jest', platform };
  const plugins = ['@babel/plugin-transform-dynamic-import'];
  return {
    ...preset,
    rootDir: join(__dirname, '..'),
    roots: ['<rootDir>/test/app'],
    testMatch: ['**/*.test.tsx'],
    testEnvironment: '<rootDir>/test/app/environment.cjs',
    globalSetup: '<rootDir>/test/app/start-server.cjs',
    setupFilesAfterEnv: ['<rootDir>/test/app/setup.ts'],
    moduleFileExtensions: [...preset.moduleFileExtensions, 'mjs', 'cjs'],
    transform: {
      '\\.m?[jt]sx?$': ['babel-jest', { presets: ['babel-preset-expo'], plugins, caller }],
      ...preset.transform,
    },
    transformIgnorePatterns: [
      '/node_modules/(?!.*(react-native|expo|navigation|@orpc|@standard-|@openapi-spec|@shopify|@10play|uuid|hpke|marked|github-slugger))',
      ...preset.transformIgnorePatterns.slice(1),
    ],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(project),
  testTimeout: 120_000,
  maxWorkers: 2,
  forceExit: true,
};
