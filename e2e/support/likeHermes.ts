/** Removes what Node has and the Hermes of React Native 0.88 lacks, so that no journey can use it. */

const iteratorHelpers = Object.getPrototypeOf(Object.getPrototypeOf([].values()));
for (const name of Object.getOwnPropertyNames(iteratorHelpers)) delete iteratorHelpers[name];
for (const name of [
  'PluralRules',
  'RelativeTimeFormat',
  'ListFormat',
  'DisplayNames',
  'Locale',
  'Segmenter',
])
  delete Intl[name];
delete Array.prototype.toSorted;
delete Array.fromAsync;
