import type { ReactElement, ReactNode } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import { CONTENT_GAP, radius, spacing } from '@/theme/spacing';
import { useColors } from '@/theme/ThemeProvider';

import { RowDivider } from './RowDivider';
import { SectionHeader, type SectionHeaderProps } from './SectionHeader';

export interface ListGroup<Item> extends Partial<SectionHeaderProps> {
  key: string;
  data: Item[];
}

interface GroupedListProps<Item> {
  /** Groups without items are omitted. */
  groups: ListGroup<Item>[];
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
  header?: ReactNode;
  footer?: ReactNode;
  emptyState?: ReactElement;
  onEndReached?: () => void;
}

function GroupCell({
  isFirst,
  isLast,
  children,
}: {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}) {
  const colors = useColors();
  const cellColors = { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <View style={[styles.cell, cellColors, isFirst && styles.firstCell, isLast && styles.lastCell]}>
      {!isFirst && <RowDivider />}
      {children}
    </View>
  );
}

/** A virtualized list that draws each group as a card of rows. */
export function GroupedList<Item>(props: GroupedListProps<Item>) {
  const { groups, getKey, renderRow, header, footer, emptyState, onEndReached } = props;
  return (
    <SectionList
      sections={groups.filter((group) => group.data.length > 0)}
      keyExtractor={getKey}
      renderSectionHeader={({ section: { title, action } }) => (
        <View style={styles.groupHeader}>
          {title !== undefined && <SectionHeader title={title} action={action} />}
        </View>
      )}
      renderItem={({ item, index, section }) => (
        <GroupCell isFirst={index === 0} isLast={index === section.data.length - 1}>
          {renderRow(item)}
        </GroupCell>
      )}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListFooterComponent={footer ? <View style={styles.footer}>{footer}</View> : null}
      ListEmptyComponent={emptyState}
      onEndReached={() => onEndReached?.()}
      initialNumToRender={20}
      windowSize={7}
      stickySectionHeadersEnabled={false}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.md, paddingBottom: spacing.lg },
  header: { gap: CONTENT_GAP, paddingTop: spacing.md },
  footer: { gap: CONTENT_GAP, paddingTop: CONTENT_GAP },
  groupHeader: { minHeight: CONTENT_GAP, paddingTop: CONTENT_GAP / 2 },
  cell: { borderLeftWidth: 1, borderRightWidth: 1, overflow: 'hidden' },
  firstCell: {
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  lastCell: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
});
