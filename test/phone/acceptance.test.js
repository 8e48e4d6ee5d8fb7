import { acceptanceChecks } from '../journeys/acceptance';
import { launch, user } from './user';

test.each(Object.entries(acceptanceChecks))('%s', async (name, journey) => {
  launch();
  await journey(user, expect);
});
