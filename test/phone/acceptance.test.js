import { acceptanceChecks } from '../journeys/acceptance';
import { user } from './user';

test.each(Object.entries(acceptanceChecks))('%s', (name, journey) => journey(user, expect));
