import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { DatabaseProvider } from '@/contexts/DatabaseContext';
import { usePagedDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { openTestDatabase } from '../../../test/database/openTestDatabase';
import { seedPrinter } from '../../../test/factories';

const ITEMS = Array.from({ length: 100 }, (_, index) => index);

async function loadNextPage(result, expectedLength) {
  act(() => result.current.loadNextPage());
  await waitFor(() => expect(result.current.data).toHaveLength(expectedLength));
}

async function renderList() {
  const database = await openTestDatabase();
  const queryClient = new QueryClient();
  const readPage = jest.fn(async (_, { offset, limit }) => ITEMS.slice(offset, offset + limit));
  const { result } = renderHook(() => usePagedDatabaseQuery({ key: ['items'], readPage }), {
    wrapper: ({ children }) => (
      <QueryClientProvider client={queryClient}>
        <DatabaseProvider database={database}>{children}</DatabaseProvider>
      </QueryClientProvider>
    ),
  });
  await waitFor(() => expect(result.current.data).toHaveLength(30));
  return { database, queryClient, readPage, result };
}

/** Loads two pages, commits a write, and waits until the list is read again. */
async function commitAfterTwoPages() {
  const { database, queryClient, readPage, result } = await renderList();
  await loadNextPage(result, 60);
  readPage.mockClear();

  await act(() => seedPrinter(database));
  await waitFor(() => expect(readPage).toHaveBeenCalled());
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  return { result, readPage };
}

it('reads all loaded pages in one call after a commit', async () => {
  const { readPage } = await commitAfterTwoPages();

  expect(readPage.mock.calls.map(([, range]) => range)).toEqual([{ offset: 0, limit: 60 }]);
});

it('continues with the next page after a commit', async () => {
  const { result } = await commitAfterTwoPages();

  await loadNextPage(result, 90);

  expect(result.current.data).toEqual(ITEMS.slice(0, 90));
});

it('reads the first page again when the next is requested right after a commit', async () => {
  const { database, readPage, result } = await renderList();
  readPage.mockClear();

  await seedPrinter(database);
  await loadNextPage(result, 60);

  expect(readPage.mock.calls.map(([, range]) => range.offset)).toEqual([0, 30]);
});
