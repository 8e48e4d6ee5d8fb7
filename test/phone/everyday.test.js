import { everydayJourneys } from '../journeys/everyday';
import { launch, user } from './user';

test.each(Object.entries(everydayJourneys))('%s', async (name, journey) => {
  launch();
  await journey(user, expect);
});
