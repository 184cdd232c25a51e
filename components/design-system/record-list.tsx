import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/design-tokens';
import type { LocalList } from '@/hooks/use-local-query';
import { useManualSync } from '@/hooks/use-sync';

import { Column } from './layout';
import { MessageView, QueryView, type MessageViewProps } from './state-views';

interface RecordListProps<Item> {
  list: LocalList<Item>;
  renderItem(item: Item): ReactElement;
  /** Its title names the action that fills the list. */
  emptyState: MessageViewProps;
  /** Whether a search or filter is set, in which case an empty list means no matches. */
  isFiltered?: boolean;
  /** Content that scrolls above the items. */
  header?: ReactNode;
}

/** A virtualised list with its loading, error and empty states, and pull to refresh. */
export function RecordList<Item extends { id: string }>({
  list,
  renderItem,
  emptyState,
  isFiltered,
  header,
}: RecordListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const { isSyncing, runSync } = useManualSync();
  const { bottom } = useSafeAreaInsets();
  const noMatchState: MessageViewProps = {
    icon: 'search',
    tone: 'neutral',
    title: t('common.noMatches'),
    message: t('common.noMatchesHint'),
  };
  return (
    <FlashList
      data={list.result.isError ? [] : (list.result.data ?? [])}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <View style={styles.item}>{renderItem(item)}</View>}
      ListHeaderComponent={
        header ? (
          <Column gap="lg" style={styles.item}>
            {header}
          </Column>
        ) : null
      }
      ListEmptyComponent={
        <QueryView result={list.result}>
          {() => <MessageView {...(isFiltered ? noMatchState : emptyState)} />}
        </QueryView>
      }
      contentContainerStyle={{ padding: SPACING.lg, paddingBottom: SPACING.lg + bottom }}
      // The default keeps the scroll position, which would hide a new first item.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      onEndReached={list.loadMore}
      refreshing={isSyncing}
      onRefresh={runSync}
    />
  );
}

const styles = StyleSheet.create({ item: { paddingBottom: SPACING.sm } });
