import { showGarment } from '../utils/show';
import { searchKey } from './search';

/** The garment type that typed text names, in either language. */
export function findGarment(types, typed) {
  const key = searchKey(typed);
  return types.find(({ name }) =>
    [name, showGarment('ur', name)].some((spelling) => searchKey(spelling) === key),
  );
}
