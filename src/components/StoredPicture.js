import { useState } from 'react';
import { usePhotoUri } from '../hooks/usePhotoUri';
import Picture from './Picture';

/** Fills its parent with a photo, or its thumbnail. `children` show while there is none to show. */
export default function StoredPicture({ name, label, isSmall, children = null }) {
  const uri = usePhotoUri(name, isSmall);
  const [brokenUri, setBrokenUri] = useState(null);
  if (!uri || uri === brokenUri) return children;
  return (
    <Picture
      uri={uri}
      label={label}
      fit={isSmall ? 'cover' : 'contain'}
      onError={() => setBrokenUri(uri)}
    />
  );
}
