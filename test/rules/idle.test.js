import { noteActivity, untilPause } from '../../src/utils/idle';
import { paced } from '../../src/utils/pacing';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('an idle-time job takes no step until three seconds after the last touch', async () => {
  const nextStep = jest.fn();
  const progress = paced(untilPause);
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
