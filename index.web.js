import { registerRootComponent } from 'expo';
import { openEarly } from './src/services/database/sharedRegister';

// A browser takes about as long to start SQLite as to load the app, so the two go side by side.
openEarly()
  .then(() => import('./App'))
  .then(({ default: App }) => registerRootComponent(App));
