import { useEffect, useState } from 'react';
import { PHOTO_FOLDER } from '../rules/photos';
import { fileUri, releaseUri } from '../services/device/files';
import { thumbnailUri } from '../services/thumbnails';
import { afterBurst } from '../utils/afterBurst';

// Rows that come faster than this are flying past, and their photos are never read.
const onceScrollSlows = afterBurst(150);

/** The address of a photo or its thumbnail, for as long as it is shown. Null for a missing file. */
export function usePhotoUri(name, isSmall) {
  const [found, setFound] = useState(null);
  const [firstName] = useState(name);
  // As a list scrolls, its rows are reused for other customers.
  const isReused = name !== firstName;
  useEffect(() => {
    let isShown = true;
    let finding;
    function find() {
      if (!isShown) return;
      finding = (isSmall ? thumbnailUri(name) : fileUri(PHOTO_FOLDER, name)).catch(() => null);
      finding.then((uri) => isShown && setFound({ name, uri }));
    }
    if (isReused) onceScrollSlows(find);
    else find();
    return () => {
      isShown = false;
      setFound(null);
      finding?.then(releaseUri);
    };
  }, [name, isSmall, isReused]);
  return found?.name === name ? found.uri : null;
}
