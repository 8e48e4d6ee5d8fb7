import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useRegister } from '../context/RegisterContext';

// A hidden screen keeps what it has, and reads again when it is shown if anything was written.

/**
 * Runs `read(sql, input)`. While a new input is being read, the last answer stays up, unless
 * `keepPrevious` is false because it would be mistaken for the new one.
 */
export function useRead(name, read, input, { keepPrevious = true } = {}) {
  const { register } = useRegister();
  return useQuery({
    queryKey: [name, input],
    queryFn: () => register.read((sql) => read(sql, input)),
    enabled: useIsFocused(),
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  });
}

const allRows = ({ pages }) => pages.flatMap((page) => page.rows);

/** Runs `list(sql, view, after)` a page at a time. Each view has its own answer, so none overtakes. */
export function usePages(name, list, view) {
  const { register } = useRegister();
  return useInfiniteQuery({
    queryKey: [name, view],
    queryFn: ({ pageParam }) => register.read((sql) => list(sql, view, pageParam)),
    initialPageParam: null,
    getNextPageParam: (page) => page.next,
    select: allRows,
    enabled: useIsFocused(),
    placeholderData: keepPreviousData,
  });
}
