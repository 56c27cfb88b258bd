const tests = require('../../playwright.config.js');

module.exports = { ...tests, projects: [{ testDir: '.', testMatch: 'take.ts' }] };
