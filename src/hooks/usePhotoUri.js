import { useQuery } from '@tanstack/react-query';
import { PHOTO_FOLDER } from '../rules/photos';
import { fileUri } from '../services/device/files';

/** Null for a missing file. A photo never changes under its name, so writes do not refresh it. */
export const usePhotoUri = (name) =>
  useQuery({
    queryKey: ['photo', name],
    queryFn: () => fileUri(PHOTO_FOLDER, name),
    staleTime: 'static',
  }).data;
