import { moneyJourneys } from '../journeys/money';
import { user } from './user';

test.each(Object.entries(moneyJourneys))('%s', (name, journey) => journey(user, expect));
