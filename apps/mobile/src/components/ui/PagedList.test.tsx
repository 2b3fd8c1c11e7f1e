import { useInfiniteQuery } from '@tanstack/react-query';
import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { Text } from 'react-native';

import { cursorPagination, type Page } from '@/api/pagination';
import { renderWithProviders, setOnline } from '@/testing';

import { PagedList } from './PagedList';

function DishList({ fetchPage }: { fetchPage: () => Promise<Page<string>> }) {
  const query = useInfiniteQuery({ queryKey: ['dishes'], queryFn: fetchPage, ...cursorPagination });

  return (
    <PagedList
      query={query}
      // A negative threshold stops FlashList from reporting the end, so that each test fires it.
      onEndReachedThreshold={-2}
      renderItem={({ item }) => <Text>{item}</Text>}
      ListHeaderComponent={<Text>{`${query.status}, ${query.fetchStatus}`}</Text>}
      skeleton={<Text>Skeleton</Text>}
      emptyState={<Text>No dishes</Text>}
    />
  );
}

const firstPage = { results: ['Shakshouka'], nextCursor: 'cursor' };
const lastPage = { results: ['Miso soup'], nextCursor: null };

test('the skeleton is shown while the first page loads', async () => {
  await renderWithProviders(<DishList fetchPage={() => new Promise(() => {})} />);

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('the empty state is shown for an empty first page', async () => {
  await renderWithProviders(<DishList fetchPage={async () => ({ ...lastPage, results: [] })} />);

  expect(await screen.findByText('No dishes')).toBeOnTheScreen();
});

test('the offline state is shown when nothing is cached', async () => {
  await setOnline(false);

  await renderWithProviders(<DishList fetchPage={jest.fn()} />);

  expect(await screen.findByText('No connection')).toBeOnTheScreen();
});

test('a failed first page can be retried', async () => {
  const fetchPage = jest.fn().mockRejectedValueOnce(new Error()).mockResolvedValue(lastPage);
  await renderWithProviders(<DishList fetchPage={fetchPage} />);

  await userEvent.press(await screen.findByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('Miso soup')).toBeOnTheScreen();
});

test('reaching the end loads the next page', async () => {
  const fetchPage = jest.fn().mockResolvedValueOnce(firstPage).mockResolvedValue(lastPage);
  await renderWithProviders(<DishList fetchPage={fetchPage} />);

  fireEvent(await screen.findByText('Shakshouka'), 'endReached');

  expect(await screen.findByText('Miso soup')).toBeOnTheScreen();
});

test('a failed refetch keeps the rows', async () => {
  const fetchPage = jest.fn().mockResolvedValueOnce(lastPage).mockRejectedValue(new Error());
  const { queryClient } = await renderWithProviders(<DishList fetchPage={fetchPage} />);
  await screen.findByText('Miso soup');

  await act(() => queryClient.refetchQueries());
  await screen.findByText('error, idle');

  expect(screen.getByText('Miso soup')).toBeOnTheScreen();
});

test('reaching the end during a refetch loads the next page afterwards', async () => {
  const fetchPage = jest.fn().mockResolvedValueOnce(firstPage);
  const { queryClient } = await renderWithProviders(<DishList fetchPage={fetchPage} />);
  const row = await screen.findByText('Shakshouka');
  let finishRefetch = () => {};
  const refetchedPage = new Promise((resolve) => (finishRefetch = () => resolve(firstPage)));
  fetchPage.mockReturnValueOnce(refetchedPage).mockResolvedValue(lastPage);
  act(() => void queryClient.refetchQueries());
  await screen.findByText('success, fetching');

  fireEvent(row, 'endReached');
  finishRefetch();

  expect(await screen.findByText('Miso soup')).toBeOnTheScreen();
});
