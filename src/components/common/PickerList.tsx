import { FlashList } from '@shopify/flash-list';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING, useIsWideLayout } from '@/theme';
import { AppText } from './AppText';
import { ErrorState } from './ErrorState';
import { Icon } from './Icon';
import { LIST_DEFAULTS } from './listDefaults';
import { ListRow } from './ListRow';
import { SearchField } from './SearchField';
import { Skeleton } from './Skeleton';

export interface PickerOption<Value extends string = string> {
  value: Value;
  label: string;
  description?: string;
  /** Shown at the trailing edge, for example a spool's stock. */
  detail?: string;
  /** Searched, but not shown. */
  keywords?: string;
  renderLeading?: () => ReactNode;
}

export interface PickerListProps<Value extends string> {
  /** Undefined while loading. */
  options: readonly PickerOption<Value>[] | undefined;
  /** Set when `options` failed to load. */
  onRetry?: () => void;
  selectedValue?: Value | null;
  onSelect: (value: Value) => void;
  /** A first row that clears the choice. */
  noneOption?: { label: string; onPress: () => void };
  /** A first row that creates a record. */
  addOption?: { label: string; onPress: () => void };
  onEndReached?: () => void;
}

export interface PickerSearch {
  text: string;
  onChange: (text: string) => void;
}

/** Phones announce `accessibilityHint`, and browsers `aria-current`. */
function getSelectionProps(isSelected: boolean): Partial<ComponentProps<typeof ListRow>> {
  return isSelected
    ? {
        trailing: <Icon icon={Check} color="accent" />,
        accessibilityHint: 'Selected',
        'aria-current': true,
      }
    : {};
}

/** With `search`, a virtualised list under a search field; without, a few plain rows. */
export function PickerList<Value extends string>({
  options,
  onRetry,
  selectedValue = null,
  onSelect,
  noneOption,
  addOption,
  onEndReached,
  search,
}: PickerListProps<Value> & { search: PickerSearch | null }): ReactNode {
  const isWide = useIsWideLayout();
  const searchText = search?.text ?? '';

  if (options === undefined) {
    return onRetry ? <ErrorState onRetry={onRetry} /> : <Skeleton />;
  }

  const fixedRows = (
    <>
      {addOption && (
        <ListRow icon={Plus} tone="accent" title={addOption.label} onPress={addOption.onPress} />
      )}
      {noneOption && searchText === '' && (
        <ListRow
          title={noneOption.label}
          {...getSelectionProps(selectedValue === null)}
          onPress={noneOption.onPress}
        />
      )}
    </>
  );
  const emptyMessage = (
    <AppText color="textSecondary" align="center" style={styles.empty}>
      {searchText === '' ? 'Nothing to choose from yet' : `Nothing matches “${searchText}”`}
    </AppText>
  );
  const renderOption = (option: PickerOption<Value>): ReactElement => (
    <ListRow
      title={option.label}
      subtitle={option.description}
      value={option.detail}
      leading={option.renderLeading?.()}
      {...getSelectionProps(option.value === selectedValue)}
      onPress={() => onSelect(option.value)}
    />
  );

  if (search === null) {
    return (
      <View style={styles.shortList}>
        {fixedRows}
        {options.length === 0 && emptyMessage}
        {options.map(option => (
          <View key={option.value}>{renderOption(option)}</View>
        ))}
      </View>
    );
  }

  return (
    <>
      <View style={styles.search}>
        <SearchField
          placeholder="Search"
          autoFocus={isWide}
          value={searchText}
          onChangeText={search.onChange}
          onSubmitEditing={() => isWide && options[0] && onSelect(options[0].value)}
        />
      </View>
      <FlashList
        {...LIST_DEFAULTS}
        data={options}
        keyExtractor={option => option.value}
        renderItem={({ item }) => renderOption(item)}
        ListHeaderComponent={fixedRows}
        ListEmptyComponent={emptyMessage}
        onEndReached={onEndReached}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  shortList: { marginHorizontal: -SPACING.lg },
  empty: { padding: SPACING.xl },
});
