const { xoroshiro128plus, unsafeUniformIntDistribution } = require('pure-rand');

/** The same seed gives the same choices on every machine. */
function seededRandom(seed) {
  const generator = xoroshiro128plus(seed);
  const between = (low, high) => unsafeUniformIntDistribution(low, high, generator);
  const hex = (length) =>
    between(0, 16 ** length - 1)
      .toString(16)
      .padStart(length, '0');
  return {
    between,
    pick: (choices) => choices[between(0, choices.length - 1)],
    chance: (percent) => between(1, 100) <= percent,
    uuid: () => [8, 4, 4, 4, 12].map(hex).join('-'),
  };
}

module.exports = { seededRandom };
