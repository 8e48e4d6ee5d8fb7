import { renderHook } from '@testing-library/react-native';
import { usePhotoUri } from '../../src/hooks/usePhotoUri';
import { takePhoto } from '../../src/services/device/camera';
import { listFiles } from '../../src/services/device/files';
import { until } from './screen';
import './user';

test('a reused row reads only the photo that it comes to rest on, and never shows another', async () => {
  const [first, passed, last] = [await takePhoto(), await takePhoto(), await takePhoto()];
  const row = renderHook((name) => usePhotoUri(name, true), { initialProps: first });
  const shows = (name) => until(name, () => row.result.current?.includes(name));
  await shows(first);
  for (const name of [passed, last]) {
    row.rerender(name);
    expect(row.result.current).toBeNull();
  }
  await shows(last);
  expect((await listFiles('thumbnails')).sort()).toEqual([first, last].sort());
});
