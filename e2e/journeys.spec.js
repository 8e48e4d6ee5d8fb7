import { acceptanceChecks } from '../test/journeys/acceptance';
import { counterJourneys } from '../test/journeys/counter';
import { everydayJourneys } from '../test/journeys/everyday';
import { measuringJourneys } from '../test/journeys/measuring';
import { moneyJourneys } from '../test/journeys/money';
import { expect, test } from './fixtures';

for (const [name, journey] of Object.entries({
  ...acceptanceChecks,
  ...everydayJourneys,
  ...moneyJourneys,
  ...measuringJourneys,
  ...counterJourneys,
})) {
  test(name, ({ user }) => journey(user, expect));
}
