import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import type { ComponentProps } from 'react';

import { AppText, PagedList } from '..';
import { renderComponent } from './renderComponent';

function renderList(props: Partial<ComponentProps<typeof PagedList<string>>>, isOffline = false) {
  renderComponent(
    <PagedList
      items={undefined}
      isError={false}
      onRefresh={jest.fn()}
      keyExtractor={(item) => item}
      renderItem={(item) => <AppText>{item}</AppText>}
      empty={<AppText>No trips yet</AppText>}
      {...props}
    />,
    { isOffline },
  );
}

it('shows a skeleton until the first page loads', () => {
  renderList({});

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

it('shows the empty state for an empty page', () => {
  renderList({ items: [] });

  expect(screen.getByText('No trips yet')).toBeOnTheScreen();
});

it('retries a failed first page', async () => {
  const onRefresh = jest.fn();
  renderList({ isError: true, onRefresh });

  await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(onRefresh).toHaveBeenCalledTimes(1);
});

it('names the connection as the cause of a failure while offline', () => {
  renderList({ isError: true }, true);

  expect(screen.getByText('No connection')).toBeOnTheScreen();
});

it('keeps loaded items after a failed refresh', () => {
  renderList({ items: ['Teatro Solís'], isError: true });

  expect(screen.getByText('Teatro Solís')).toBeOnTheScreen();
});

it('shows one heading per section', () => {
  renderList({ items: ['Ana', 'Aníbal', 'Bruno'], getSectionTitle: (item) => item.charAt(0) });

  expect(screen.getAllByRole('heading')).toHaveLength(2);
});

it('mounts only the first rows of a long list', () => {
  renderList({ items: Array.from({ length: 1000 }, (_, index) => `Vehicle ${index}`) });

  expect(screen.getAllByText(/Vehicle/)).toHaveLength(10);
});

it('requests the next page at the end of the list', () => {
  const onLoadMore = jest.fn();
  renderList({ items: ['Ana'], onLoadMore });

  fireEvent(screen.getByText('Ana'), 'endReached');

  expect(onLoadMore).toHaveBeenCalledTimes(1);
});

it('retries a failed next page on a press', async () => {
  const onLoadMore = jest.fn();
  renderList({ items: ['Ana'], isLoadMoreError: true, onLoadMore });

  await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(onLoadMore).toHaveBeenCalledTimes(1);
});

it('does not retry a failed next page at the end of the list', () => {
  const onLoadMore = jest.fn();
  renderList({ items: ['Ana'], isLoadMoreError: true, onLoadMore });

  fireEvent(screen.getByText('Ana'), 'endReached');

  expect(onLoadMore).not.toHaveBeenCalled();
});
