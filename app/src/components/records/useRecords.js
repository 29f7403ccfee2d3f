import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';
import { api } from '../../services/api';
import { queryClient } from '../../services/queryClient';

const PAGE_SIZE = 50;
const SEARCH_PAUSE_MS = 120;
const LARGEST_PAGE_SIZE = 500;

const read = async (path, params, signal) => (await api.get(path, { params, signal })).data;

/** Records name one another, so a change to one refreshes every list in view. */
export const refreshRecords = () => void queryClient.invalidateQueries({ queryKey: ['records'] });

/** A `{data, next}` list, a page at a time. `data` is the rows so far. */
export function useRecordPages(path, params, search = '', options = {}) {
  const list = JSON.stringify([path, params]);
  return useInfiniteQuery({
    queryKey: ['records', 'pages', list, search],
    queryFn: ({ pageParam, signal }) =>
      read(path, { ...params, q: search || undefined, limit: PAGE_SIZE, cursor: pageParam }, signal),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.next,
    select: rowsOf,
    // The last search stays in view while the next one loads. Another branch's rows must not.
    placeholderData: (rows, query) => (query?.queryKey[2] === list ? rows : undefined),
    ...options,
  });
}

/** What was typed: at once for a single key, and at the end of a burst such as a scan. */
export const useSearchText = (typed) => useDebounce(typed.trim(), SEARCH_PAUSE_MS, { leading: true })[0];

const rowsOf = ({ pages }) => pages.flatMap((page) => page.data);

/** Every row of a list, for the choices of a field. */
export const useAllRecords = (path, params, options) =>
  useQuery({
    queryKey: ['records', 'all', path, params],
    async queryFn({ signal }) {
      const rows = [];
      let cursor;
      do {
        const page = await read(path, { ...params, limit: LARGEST_PAGE_SIZE, cursor }, signal);
        rows.push(...page.data);
        cursor = page.next;
      } while (cursor);
      return rows;
    },
    ...options,
  });

export const useRecord = (path, params, options) =>
  useQuery({
    queryKey: ['records', 'one', path, params],
    queryFn: ({ signal }) => read(path, params, signal),
    ...options,
  });

/** Sends a change, and refreshes the lists. Resolves to the answer's body. */
export async function changeRecord(method, path, body) {
  const { data } = await api.request({ method, url: path, data: body });
  refreshRecords();
  return data;
}

/** The same for deleting. Whatever still shows the record is about to close, and must not ask for it again. */
export async function deleteRecord(path) {
  await api.delete(path);
  const isAboutAnother = ({ queryKey }) => !String(queryKey[2]).includes(path);
  queryClient.invalidateQueries({ queryKey: ['records'], predicate: isAboutAnother });
}
