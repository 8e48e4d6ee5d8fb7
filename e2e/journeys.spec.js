import { acceptanceChecks } from '../test/journeys/acceptance';
import { everydayJourneys } from '../test/journeys/everyday';
import { expect, test } from './fixtures';

for (const [name, journey] of Object.entries({ ...acceptanceChecks, ...everydayJourneys })) {
  test(name, ({ user }) => journey(user, expect));
}
