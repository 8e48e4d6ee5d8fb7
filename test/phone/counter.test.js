import { counterJourneys } from '../journeys/counter';
import { measuringJourneys } from '../journeys/measuring';
import { user } from './user';

test.each(Object.entries({ ...measuringJourneys, ...counterJourneys }))('%s', (name, journey) =>
  journey(user, expect),
);
