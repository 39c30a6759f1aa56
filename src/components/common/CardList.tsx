import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '@/theme';
import { CardListCell } from './CardListCell';
import { KEYBOARD_DISMISS_MODE } from './keyboardDismissMode';
import { LIST_DEFAULTS } from './listDefaults';
import { ScrollScreen } from './ScrollScreen';
import { SectionHeader, type SectionHeaderProps } from './SectionHeader';

export interface CardListSection<Item> extends Partial<SectionHeaderProps> {
  key: string;
  items: readonly Item[];
}

type Entry<Item> =
  | { type: 'header'; key: string; header: SectionHeaderProps }
  | { type: 'row'; key: string; item: Item; isFirst: boolean; isLast: boolean };

function flattenSection<Item extends { id: string }>({
  key,
  items,
  title,
  ...header
}: CardListSection<Item>): Entry<Item>[] {
  const rows = items.map<Entry<Item>>((item, index) => ({
    type: 'row',
    key: item.id,
    item,
    isFirst: index === 0,
    isLast: index === items.length - 1,
  }));
  return title === undefined || rows.length === 0
    ? rows
    : [{ type: 'header', key, header: { title, ...header } }, ...rows];
}

interface CardListProps<Item> {
  /** Each section is one card, under a header if it has a title. */
  sections: readonly CardListSection<Item>[];
  renderItem: (item: Item) => ReactNode;
  /** Scrolls with the rows, for example a search field and filter chips. */
  header?: ReactNode;
  /** Shown under the header when there are no rows. */
  empty?: ReactElement;
  onEndReached?: () => void;
}

/** A virtualised list of cards. It highlights the row whose record is open beside it. */
export function CardList<Item extends { id: string }>({
  sections,
  renderItem,
  header,
  empty,
  onEndReached,
}: CardListProps<Item>): ReactNode {
  const insets = useSafeAreaInsets();
  const entries = useMemo(() => sections.flatMap(flattenSection), [sections]);

  if (entries.length === 0 && !header) {
    // A scroll view, because it centres `empty` in the screen.
    return <ScrollScreen>{empty}</ScrollScreen>;
  }

  return (
    <FlashList
      {...LIST_DEFAULTS}
      data={entries}
      keyExtractor={entry => entry.key}
      getItemType={entry => entry.type}
      renderItem={({ item: entry }) =>
        entry.type === 'header' ? (
          <SectionHeader {...entry.header} />
        ) : (
          <CardListCell isFirst={entry.isFirst} isLast={entry.isLast} recordId={entry.key}>
            {renderItem(entry.item)}
          </CardListCell>
        )
      }
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : undefined}
      ListEmptyComponent={empty}
      onEndReached={onEndReached}
      keyboardDismissMode={KEYBOARD_DISMISS_MODE}
      contentContainerStyle={{ padding: SPACING.lg, paddingBottom: SPACING.md + insets.bottom }}
    />
  );
}

const styles = StyleSheet.create({ header: { gap: SPACING.md, paddingBottom: SPACING.md } });
