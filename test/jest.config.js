import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);

// Several of these are published only as ES modules, which Jest loads only once transformed.
const appLibraries = Object.keys(require('@league/app/package.json').dependencies).join('/|');

// These are large, and already in the form that Jest loads.
const READY_BUILT = '/node_modules/(react|react-hook-form|yup|.*/Renderer/implementations)/';

function projectFor(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset.js`);
  const [notTransformed, ...others] = preset.transformIgnorePatterns;
  return {
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/native/**/*.test.tsx'],
    setupFiles: ['<rootDir>/native/mockNativeCode.ts'],
    transformIgnorePatterns: [
      notTransformed.replace('(?!(', `(?!(${appLibraries}/|`),
      ...others,
      READY_BUILT,
    ],
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    clearMocks: true,
  };
}

export default {
  projects: ['ios', 'android'].map(projectFor),
  maxWorkers: 2,
  // This only ends a hung run. No test depends on how long it takes.
  testTimeout: 240_000,
};
