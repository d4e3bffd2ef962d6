import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, FlatList, StyleSheet, type ListRenderItemInfo } from 'react-native';

import { t } from '../../i18n';
import { CONTROL_HEIGHT, spacing, useTheme } from '../../theme';
import { SectionTitle } from '../display/SectionTitle';
import { ErrorView } from '../feedback/ErrorView';
import { SkeletonRows } from '../feedback/SkeletonRows';
import { Column } from '../layout/Flex';
import { useBottomPadding } from '../scaffolds/useBottomPadding';
import { useRefreshControl } from './useRefreshControl';

type Props<Item> = {
  /** Undefined until the first page has loaded. Loaded items stay visible after an error. */
  items: readonly Item[] | undefined;
  renderItem: (item: Item) => ReactNode;
  keyExtractor: (item: Item) => string;
  isError: boolean;
  /** Called by pull to refresh and by Retry. */
  onRefresh: () => unknown;
  empty: ReactElement;
  skeleton?: ReactElement;
  header?: ReactNode;
  footer?: ReactNode;
  onLoadMore?: () => unknown;
  isLoadingMore?: boolean;
  isLoadMoreError?: boolean;
  /** Consecutive items with the same title form a section. */
  getSectionTitle?: (item: Item) => string;
  hasFloatingButton?: boolean;
};

export function PagedList<Item>({
  items,
  renderItem,
  keyExtractor,
  isError,
  onRefresh,
  empty,
  skeleton = <SkeletonRows />,
  header,
  footer,
  onLoadMore,
  isLoadingMore = false,
  isLoadMoreError = false,
  getSectionTitle,
  hasFloatingButton = false,
}: Props<Item>): ReactElement {
  const { colors } = useTheme();
  const refreshControl = useRefreshControl(onRefresh);
  const paddingBottom = useBottomPadding() + (hasFloatingButton ? CONTROL_HEIGHT : 0);
  // A change of the footer's height reaches the end again, which would retry a failure in a loop.
  const canLoadMore = Boolean(items?.length) && !isLoadingMore && !isLoadMoreError;
  const placeholder = isError ? <ErrorView onRetry={onRefresh} /> : skeleton;

  function renderRow({ item, index }: ListRenderItemInfo<Item>): ReactElement {
    const previousItem = items?.[index - 1];
    const title = getSectionTitle?.(item);
    const startsSection = previousItem === undefined || getSectionTitle?.(previousItem) !== title;
    return (
      <Column style={styles.row}>
        {title && startsSection ? <SectionTitle title={title} /> : null}
        {renderItem(item)}
      </Column>
    );
  }

  return (
    <FlatList
      data={items}
      renderItem={renderRow}
      keyExtractor={keyExtractor}
      ListHeaderComponent={header ? <Column style={styles.row}>{header}</Column> : null}
      ListEmptyComponent={<Column style={styles.placeholder}>{items ? empty : placeholder}</Column>}
      ListFooterComponent={
        <Column>
          {isLoadingMore && (
            <ActivityIndicator aria-label={t('common.loading')} color={colors.accent} />
          )}
          {isLoadMoreError && <ErrorView compact onRetry={() => onLoadMore?.()} />}
          {footer}
        </Column>
      }
      onEndReached={canLoadMore ? () => onLoadMore?.() : undefined}
      refreshControl={refreshControl}
      windowSize={7}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: spacing.lg },
  placeholder: { flexGrow: 1 },
  row: { paddingBottom: spacing.md },
});
