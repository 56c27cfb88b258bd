const tests = require('../../playwright.config.js');

module.exports = { ...tests, testDir: '.', testMatch: 'take.ts' };
