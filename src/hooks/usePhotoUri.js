import { useEffect, useState } from 'react';
import { PHOTO_FOLDER } from '../rules/photos';
import { fileUri, releaseUri } from '../services/device/files';
import { thumbnailUri } from '../services/thumbnails';

/** The address of a photo or its thumbnail, for as long as it is shown. Null for a missing file. */
export function usePhotoUri(name, isSmall) {
  const [found, setFound] = useState(null);
  useEffect(() => {
    let isShown = true;
    const finding = (isSmall ? thumbnailUri(name) : fileUri(PHOTO_FOLDER, name)).catch(() => null);
    finding.then((uri) => isShown && setFound({ name, uri }));
    return () => {
      isShown = false;
      finding.then(releaseUri);
    };
  }, [name, isSmall]);
  // A list's row is reused for another customer.
  return found?.name === name ? found.uri : null;
}
