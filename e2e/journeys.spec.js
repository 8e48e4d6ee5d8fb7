import { acceptanceChecks } from '../test/journeys/acceptance';
import { everydayJourneys } from '../test/journeys/everyday';
import { expect, test } from './fixtures';

for (const [name, journey] of Object.entries({ ...acceptanceChecks, ...everydayJourneys })) {
  test(name, async ({ user }) => {
    await user.page.goto('/');
    await journey(user, expect);
  });
}
