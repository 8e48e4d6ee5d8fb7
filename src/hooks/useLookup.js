import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useRegister } from '../context/RegisterContext';
import { useIsShown } from '../context/ShownContext';
import { noteFailure } from '../services/errorLog';

const finders = [];

/** A lookup is known by its function and input, so that no screen has a key to spell. */
function keyFor(find, input) {
  if (!finders.includes(find)) finders.push(find);
  return [finders.indexOf(find), input];
}

const ask = (register, find, ...inputs) =>
  register
    .query((sql) => find(sql, ...inputs))
    .catch((error) => Promise.reject(noteFailure(error, 'readFailed')));

const lookupOf = (register, find, input) => ({
  queryKey: keyFor(find, input),
  queryFn: () => ask(register, find, input),
});

const KEPT_AHEAD_MS = 2000;

/** Makes a lookup for a screen that is about to be drawn, which then has its answer at once. */
export const lookAhead = ({ queryClient, register }, find, input) =>
  queryClient.prefetchQuery({ ...lookupOf(register, find, input), gcTime: KEPT_AHEAD_MS });

/**
 * Runs `find(sql, input)`, a function of a module's top level. While a new input is being looked
 * up the last answer stays, unless `keepPrevious` is false because it would be mistaken for the new.
 */
export function useLookup(find, input, { keepPrevious = true } = {}) {
  const { register } = useRegister();
  return useQuery({
    ...lookupOf(register, find, input),
    enabled: useIsShown(),
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  });
}

/** The first of a search's sound-alikes, and the first found by its notes, get a `heading`. */
const allRows = ({ pages }) =>
  pages
    .flatMap((page) => page.rows.filter((row) => !row.hasLeft))
    .map((row, index, rows) =>
      row.match === rows[index - 1]?.match ? row : { ...row, heading: row.match },
    );

/** Runs `list(sql, view, after)` a page at a time. Each view has its own answer, so none overtakes. */
export function usePagedLookup(list, view) {
  const { register } = useRegister();
  return useInfiniteQuery({
    queryKey: keyFor(list, view),
    queryFn: ({ pageParam }) => ask(register, list, view, pageParam),
    initialPageParam: null,
    getNextPageParam: (page) => page.next,
    select: allRows,
    enabled: useIsShown(),
    placeholderData: keepPreviousData,
  });
}

/**
 * Returns a function that looks up one row of a paged list again, in place of every page read so
 * far. `list` takes `onlyId` in its view. A row that has left the view keeps its place, for Undo.
 */
export function useRowRefresh(list, view) {
  const { register } = useRegister();
  const queryClient = useQueryClient();
  return async (id) => {
    const [found] = (await ask(register, list, { ...view, onlyId: id })).rows;
    const refreshed = (row) => (row.id === id ? { ...row, ...found, hasLeft: !found } : row);
    queryClient.setQueryData(
      keyFor(list, view),
      (data) =>
        data && {
          ...data,
          pages: data.pages.map((page) => ({ ...page, rows: page.rows.map(refreshed) })),
        },
    );
  };
}
