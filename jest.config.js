const moduleNameMapper = { '^~/(.*)$': '<rootDir>/src/$1' };
const roots = ['<rootDir>/src', '<rootDir>/test'];

/** Runs the app's own screens and device adapters under one platform. */
const phone = (os, folders) => ({
  displayName: os,
  preset: `jest-expo/${os}`,
  roots,
  testMatch: folders.map(folder => `<rootDir>/test/${folder}/**/*.test.ts?(x)`),
  moduleNameMapper: {
    ...moduleNameMapper,
    '\\.css$': '<rootDir>/test/support/noStyles.js'
  },
  setupFilesAfterEnv: ['<rootDir>/test/support/nativeSetup.ts'],
  transformIgnorePatterns: [
    '/node_modules/(?!(@?react-native|@?expo|@react-navigation|@shopify|nativewind|standard-navigation|nanoid/|mime/|unzipit/))'
  ]
});

module.exports = {
  // With a cold cache, a test also waits for Babel to compile React Native.
  testTimeout: 300_000,
  projects: [
    {
      displayName: 'logic',
      roots,
      testMatch: ['<rootDir>/test/logic/**/*.test.ts'],
      testEnvironment: '<rootDir>/test/support/zonedEnvironment.js',
      moduleNameMapper,
      transform: {
        '\\.[jt]s$': [
          'babel-jest',
          {
            configFile: false,
            presets: [
              ['@babel/preset-env', { targets: { node: 'current' } }],
              '@babel/preset-typescript'
            ]
          }
        ]
      },
      transformIgnorePatterns: ['/node_modules/(?!mime/|unzipit/)']
    },
    phone('ios', ['device', 'screens']),
    phone('android', ['device', 'android'])
  ]
};
