import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { DatabaseProvider } from '@/contexts/DatabaseContext';
import { ScreenActivityProvider } from '@/contexts/ScreenActivityContext';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { openTestDatabase } from '../../../test/database/openTestDatabase';
import { seedPrinter } from '../../../test/factories';

function QueryResult({ name, read }) {
  return <Text>{useDatabaseQuery({ key: [name], read }).data}</Text>;
}

/** Renders two screens. The first is always active, and the second uses `read`. */
async function renderScreens(read) {
  const database = await openTestDatabase();
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const readFirst = jest.fn().mockResolvedValueOnce('First, old').mockResolvedValue('First, new');
  const buildApp = isActive => (
    <QueryClientProvider client={queryClient}>
      <DatabaseProvider database={database}>
        <QueryResult name="first" read={readFirst} />
        <ScreenActivityProvider isActive={isActive}>
          <QueryResult name="second" read={read} />
        </ScreenActivityProvider>
      </DatabaseProvider>
    </QueryClientProvider>
  );
  render(buildApp(true));
  await screen.findByText('First, old');
  return {
    commitWrite: () => act(() => seedPrinter(database)),
    setIsActive: isActive => screen.rerender(buildApp(isActive)),
  };
}

const createRead = () => jest.fn().mockResolvedValueOnce('Old').mockResolvedValue('New');

it('does not read for a covered screen after a commit', async () => {
  const read = createRead();
  const { commitWrite, setIsActive } = await renderScreens(read);
  setIsActive(false);

  await commitWrite();
  await screen.findByText('First, new');

  expect(read).toHaveBeenCalledTimes(1);
});

it('reads again when a screen that missed a commit becomes active', async () => {
  const { commitWrite, setIsActive } = await renderScreens(createRead());
  setIsActive(false);
  await commitWrite();
  await screen.findByText('First, new');

  setIsActive(true);

  expect(await screen.findByText('New')).toBeOnTheScreen();
});

it('repeats a first read that overlapped a commit', async () => {
  let completeFirstRead;
  const firstRead = new Promise(resolve => (completeFirstRead = resolve));
  const { commitWrite } = await renderScreens(
    jest.fn().mockReturnValueOnce(firstRead).mockResolvedValue('New'),
  );
  await commitWrite();

  completeFirstRead('Old');

  expect(await screen.findByText('New')).toBeOnTheScreen();
});
