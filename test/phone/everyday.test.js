import { everydayJourneys } from '../journeys/everyday';
import { user } from './user';

test.each(Object.entries(everydayJourneys))('%s', (name, journey) => journey(user, expect));
