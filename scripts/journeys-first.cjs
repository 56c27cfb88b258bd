// Jest takes a small file to be quick, but the one that runs the journeys is the longest by far.
const { default: Sequencer } = require('@jest/test-sequencer');

const isJourneys = ({ path }) => Number(path.endsWith('journeys.test.ts'));
const isNode = ({ context }) => Number(context.config.displayName.name === 'node');

module.exports = class JourneysFirst extends Sequencer {
  // The phones' other files come last, when the journeys have compiled the app for them.
  sort = (tests) =>
    super.sort(tests).sort((a, b) => isJourneys(b) - isJourneys(a) || isNode(b) - isNode(a));
};
