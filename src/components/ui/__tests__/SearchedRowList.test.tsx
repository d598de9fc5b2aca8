import '@/i18n';
import { render, screen } from '@testing-library/react-native';
import { connectivityStore } from '@/services/common/connectivity';
import { SearchedRowList } from '../SearchedRowList';

jest.useFakeTimers();

test.each([false, true])('a spinner, which times out, needs a pending request: isLoadingMore %s', (isLoadingMore) => {
  connectivityStore.setState({ isOnline: true });
  const search = { isSearching: false, hasMore: true, isLoadingMore, error: null, loadMore: jest.fn() };
  render(<SearchedRowList data={[{ id: 'a' }]} search={search} emptyState={null} renderItem={() => null} />);
  expect(screen.queryByLabelText('Loading') !== null).toBe(isLoadingMore);
});
