// Writes a backup of a made-up shop, which Restore opens.
require('./node/loadApp');
const { parseArgs } = require('node:util');
const { writeSampleBackup } = require('./sampleShop');

const text = (fallback) => ({ type: 'string', ...(fallback && { default: fallback }) });

function wholeNumber(name, typed, most) {
  if (!/^\d+$/.test(typed) || Number(typed) > most)
    throw new Error(`--${name} takes a whole number from 0 to ${most}.`);
  return Number(typed);
}

async function main() {
  const { values } = parseArgs({
    options: {
      customers: text('50'),
      orders: text('200'),
      pending: text(),
      seed: text('1'),
      language: text('en'),
      out: text(),
    },
  });
  const customers = wholeNumber('customers', values.customers, 1_000_000);
  const orders = wholeNumber('orders', values.orders, 1_000_000);
  const pending = values.pending && wholeNumber('pending', values.pending, orders);
  const seed = wholeNumber('seed', values.seed, 2 ** 32 - 1);
  if (orders > 0 && customers === 0) throw new Error('Orders need at least one customer.');
  if (!['en', 'ur'].includes(values.language)) throw new Error('--language takes en or ur.');
  if (!values.out) throw new Error('--out names the file to write.');
  await writeSampleBackup({ ...values, customers, orders, pending, seed });
  console.log(`Wrote ${customers} made-up customers and ${orders} orders to ${values.out}`);
}

main().catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
