import { useInfiniteQuery } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { delay } from 'msw';
import { Text } from 'react-native';

import { cursorPagination, type Page } from '@/api/pagination';
import { pressButton, renderWithProviders, setOnline } from '@/testing';

import { PagedList } from './PagedList';

interface DishListProps {
  fetchPage: () => Promise<Page<string>>;
  stalePage?: Page<string>;
}

function DishList({ fetchPage, stalePage }: DishListProps) {
  const query = useInfiniteQuery({
    queryKey: ['dishes'],
    queryFn: fetchPage,
    initialData: stalePage && { pages: [stalePage], pageParams: [undefined] },
    initialDataUpdatedAt: 0,
    ...cursorPagination,
  });

  return (
    <PagedList
      query={query}
      renderItem={({ item }) => <Text>{item}</Text>}
      ListHeaderComponent={<Text>{query.status}</Text>}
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

  await pressButton('Try again');

  expect(await screen.findByText('Miso soup')).toBeOnTheScreen();
});

test('the next page loads when the last row is visible', async () => {
  const fetchPage = jest.fn().mockResolvedValueOnce(firstPage).mockResolvedValue(lastPage);

  await renderWithProviders(<DishList fetchPage={fetchPage} />);

  expect(await screen.findByText('Miso soup')).toBeOnTheScreen();
});

test('a failed refetch keeps the rows', async () => {
  const fetchPage = jest.fn().mockResolvedValueOnce(lastPage).mockRejectedValue(new Error());
  const { queryClient } = await renderWithProviders(<DishList fetchPage={fetchPage} />);
  await screen.findByText('Miso soup');

  await act(() => queryClient.refetchQueries());
  await screen.findByText('error');

  expect(screen.getByText('Miso soup')).toBeOnTheScreen();
});

test('reaching the end during a refetch loads the next page afterwards', async () => {
  const refetchedPage = { ...firstPage, results: ['Hummus plate'] };
  const fetchPage = jest
    .fn()
    .mockResolvedValueOnce(delay(100).then(() => refetchedPage))
    .mockResolvedValue(lastPage);

  await renderWithProviders(<DishList fetchPage={fetchPage} stalePage={firstPage} />);

  expect(await screen.findByText('Miso soup')).toBeOnTheScreen();
  expect(screen.getByText('Hummus plate')).toBeOnTheScreen();
});
