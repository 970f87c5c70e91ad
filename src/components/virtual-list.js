import { useEffect, useMemo, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { useLayout } from '../hooks/use-layout';
import { useRefreshControl } from '../hooks/use-refresh-control';
import { colors, radii, spacing } from '../theme';
import { Divider } from './card';
import { Stack } from './layout';
import { LoadingState, QueryState, RefreshErrorNotice } from './states';

const getItemId = (item) => item.id;

// On the web a covered screen measures 0 high, which would corrupt the row offsets and so lose the scroll position.
function Cell({ children, onFocusCapture, onLayout, style }) {
  const handleLayout = (event) => event.nativeEvent.layout.height > 0 && onLayout?.(event);

  return (
    <View style={style} onFocusCapture={onFocusCapture} onLayout={handleLayout}>
      {children}
    </View>
  );
}

function CardSegment({ children, isFirst, isLast }) {
  return (
    <View style={[styles.segment, isFirst && styles.firstSegment, isLast && styles.lastSegment]}>
      {children}
      {isLast ? null : <Divider />}
    </View>
  );
}

/**
 * A virtualised list that fills its parent and draws its rows as one card (as separate items with `hasSeparateItems`).
 * While it is empty it shows the state of `query`, then `empty`. `isInset: false` drops the side gutter.
 */
export function VirtualList({
  empty,
  footer,
  getKey = getItemId,
  hasData,
  hasSeparateItems = false,
  header,
  isInset = true,
  items,
  query,
  renderItem,
  ...props
}) {
  const { gutter, isClinician } = useLayout();
  const refreshControl = useRefreshControl();
  const padding = {
    paddingBottom: gutter,
    paddingHorizontal: isInset ? gutter : 0,
    paddingTop: isClinician ? 0 : gutter,
  };
  const emptyContent = query ? (
    <QueryState hasData={hasData} query={query}>
      {empty}
    </QueryState>
  ) : (
    empty
  );

  function renderRow({ index, item }) {
    return hasSeparateItems ? (
      <View style={styles.separateItem}>{renderItem(item, index)}</View>
    ) : (
      <CardSegment isFirst={index === 0} isLast={index === items.length - 1}>
        {renderItem(item, index)}
      </CardSegment>
    );
  }

  return (
    <FlatList
      CellRendererComponent={Cell}
      contentContainerStyle={[styles.content, padding]}
      data={items}
      initialNumToRender={12}
      keyboardShouldPersistTaps="handled"
      keyExtractor={getKey}
      ListEmptyComponent={<Stack style={styles.content}>{emptyContent}</Stack>}
      ListFooterComponent={footer ? <View style={styles.footer}>{footer}</View> : null}
      ListHeaderComponent={
        <Stack gap="md" style={header || query?.isError ? styles.separateItem : null}>
          {header}
          {items.length > 0 ? <RefreshErrorNotice query={query} /> : null}
        </Stack>
      }
      refreshControl={refreshControl}
      renderItem={renderRow}
      tabIndex={0}
      windowSize={7}
      {...props}
    />
  );
}

/** RTK Query ignores `fetchNextPage` during a refetch, so a request made then waits for its end. */
function useNextPageRequest({ fetchNextPage, hasNextPage, isFetching }) {
  const isDeferredRef = useRef(false);

  function requestNextPage() {
    isDeferredRef.current = hasNextPage && isFetching;
    if (hasNextPage && !isFetching) {
      fetchNextPage();
    }
  }

  useEffect(() => {
    if (isDeferredRef.current) {
      requestNextPage();
    }
  });

  return requestNextPage;
}

/** A `VirtualList` of an infinite query made with `buildPagedQuery`; it loads the next page near the end. */
export function PagedList({ footer, query, ...props }) {
  const pages = query.currentData?.pages;
  const items = useMemo(() => pages?.flatMap((page) => page.items) ?? [], [pages]);
  const requestNextPage = useNextPageRequest(query);

  return (
    <VirtualList
      footer={query.hasNextPage && !query.isError ? <LoadingState /> : footer}
      items={items}
      query={query}
      onEndReached={requestNextPage}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  firstSegment: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card, borderTopWidth: 1 },
  footer: { marginTop: spacing.md },
  lastSegment: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card, borderBottomWidth: 1 },
  segment: {
    backgroundColor: colors.surface,
    borderColor: colors.divider,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    paddingHorizontal: spacing.lg,
  },
  separateItem: { marginBottom: spacing.md },
});
