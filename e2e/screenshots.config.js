import baseConfig from './playwright.config.js';

export default { ...baseConfig, testDir: './captures', timeout: 300_000 };
