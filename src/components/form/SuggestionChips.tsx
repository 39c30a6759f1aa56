import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ChipGroup } from '@/components/common/ChipGroup';
import { FilterChip } from '@/components/common/FilterChip';
import { SPACING } from '@/theme';

const MAX_SUGGESTION_COUNT = 3;

interface SuggestionChipsProps {
  suggestions: readonly string[];
  text: string;
  onSelect: (suggestion: string) => void;
}

export function SuggestionChips({ suggestions, text, onSelect }: SuggestionChipsProps): ReactNode {
  const searchText = text.trim().toLowerCase();
  const matches = suggestions
    .filter(suggestion => suggestion.toLowerCase().includes(searchText))
    .slice(0, MAX_SUGGESTION_COUNT);

  if (matches.length === 0 || suggestions.includes(text)) {
    return null;
  }

  return (
    <ChipGroup style={styles.chips}>
      {matches.map(suggestion => (
        <FilterChip key={suggestion} label={suggestion} onPress={() => onSelect(suggestion)} />
      ))}
    </ChipGroup>
  );
}

const styles = StyleSheet.create({ chips: { marginTop: SPACING.xs } });
