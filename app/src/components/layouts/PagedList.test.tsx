import {
  onlineManager,
  QueryClient,
  QueryClientProvider,
  useInfiniteQuery,
} from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import '../../i18n/index';
import { Text } from '../ui/Text';
import { PagedList } from './PagedList';

function TitleList({ fetchPage }) {
  const query = useInfiniteQuery({
    queryKey: ['titles'],
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: 0,
    getNextPageParam: page => page.nextCursor,
    retry: false,
    gcTime: Infinity,
  });
  return (
    <PagedList
      query={query}
      items={query.data?.pages.flatMap(page => page.items) ?? []}
      keyExtractor={title => title}
      renderItem={({ item }) => <Text>{item}</Text>}
      skeleton="book"
      empty={<Text>Raf boş</Text>}
    />
  );
}

function renderList(fetchPage) {
  render(
    <QueryClientProvider client={new QueryClient()}>
      <TitleList fetchPage={fetchPage} />
    </QueryClientProvider>,
  );
}

beforeEach(() => {
  jest.useFakeTimers();
  onlineManager.setOnline(true);
});
afterEach(() => jest.useRealTimers());

it('shows the skeleton until the first page arrives, then the empty state', async () => {
  renderList(jest.fn().mockResolvedValue({ items: [] }));
  expect(screen.getByLabelText('Yükleniyor')).toBeOnTheScreen();
  expect(screen.queryByText('Raf boş')).toBeNull();
  expect(await screen.findByText('Raf boş')).toBeOnTheScreen();
});

it('retries a failed first page', async () => {
  renderList(
    jest
      .fn()
      .mockRejectedValueOnce(new Error('timeout'))
      .mockResolvedValue({ items: ['Eylül'] }),
  );
  fireEvent.press(await screen.findByRole('button', { name: 'Yeniden dene' }));
  expect(await screen.findByText('Eylül')).toBeOnTheScreen();
});

it('shows the offline state without data and loads after a reconnect', async () => {
  onlineManager.setOnline(false);
  renderList(jest.fn().mockResolvedValue({ items: ['Eylül'] }));
  expect(await screen.findByText('Çevrim dışısın')).toBeOnTheScreen();
  act(() => onlineManager.setOnline(true));
  expect(await screen.findByText('Eylül')).toBeOnTheScreen();
});

it('keeps its rows when the next page fails and requests that page again only on retry', async () => {
  const fetchPage = jest
    .fn()
    .mockResolvedValueOnce({ items: ['Eylül'], nextCursor: 1 })
    .mockRejectedValueOnce(new Error('timeout'))
    .mockResolvedValueOnce({ items: ['Huzur'] });
  renderList(fetchPage);
  await screen.findByText('Devamı yüklenemedi.');
  expect(screen.getByText('Eylül')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Yeniden dene' }));
  await screen.findByText('Huzur');
  expect(fetchPage.mock.calls).toEqual([[0], [1], [1]]);
});
