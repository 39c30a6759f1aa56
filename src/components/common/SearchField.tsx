import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useRef, useState, type ReactNode } from 'react';
import { View, type TextInput } from 'react-native';
import { useShortcut } from '@/hooks/useShortcut';
import { createThemedStyles, MIN_TARGET_SIZE, RADIUS, SPACING } from '@/theme';
import { AppTextInput } from './AppTextInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

const MAX_SEARCH_LENGTH = 200;

interface SearchFieldProps {
  /** Also the accessible name. */
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
  onSubmitEditing?: () => void;
}

/** A search input, which the search shortcut focuses. */
export function SearchField(inputProps: SearchFieldProps): ReactNode {
  const styles = useStyles();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  useShortcut('search', () => inputRef.current?.focus());

  return (
    <View style={[styles.field, isFocused && styles.focused]}>
      <Icon icon={Search} />
      <AppTextInput
        ref={inputRef}
        role="searchbox"
        aria-label={inputProps.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_SEARCH_LENGTH}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon={X}
          label="Clear search"
          variant="muted"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.elevated,
  },
  focused: { borderColor: colors.accent },
  input: { minHeight: MIN_TARGET_SIZE },
}));
