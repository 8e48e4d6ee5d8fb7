import { noteActivity, untilPause } from '../../src/utils/idle';
import { paced } from '../../src/utils/pacing';
import { noteAppState } from '../../src/utils/rests';

const standAside = () => untilPause(() => false);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('an idle-time job takes no step until three seconds after the last touch', async () => {
  const nextStep = jest.fn();
  const progress = paced(standAside);
  await jest.advanceTimersByTimeAsync(100);
  noteActivity();
  progress(0.5).then(nextStep);
  await jest.advanceTimersByTimeAsync(2000);
  noteActivity();
  await jest.advanceTimersByTimeAsync(2900);
  expect(nextStep).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(500);
  expect(nextStep).toHaveBeenCalled();
});

test('a job that is standing aside goes on without a timer once the app is left', async () => {
  const progress = paced(standAside);
  await jest.advanceTimersByTimeAsync(100);
  noteActivity();
  const step = progress(0.5);
  noteAppState('background');
  await expect(step).resolves.toBeUndefined();
  noteAppState('active');
});
