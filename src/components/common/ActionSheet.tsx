import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING, type Tone } from '@/theme';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface MenuAction {
  label: string;
  icon: LucideIcon;
  /** `error` marks a destructive action. */
  tone?: Tone;
  onPress: () => void;
}

interface ActionSheetProps {
  isOpen: boolean;
  title: string;
  actions: readonly MenuAction[];
  onClose: () => void;
}

export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactNode {
  return (
    <Sheet {...sheetProps}>
      <View style={styles.rows}>
        {actions.map(({ label, icon, tone, onPress }) => (
          <ListRow
            key={label}
            title={label}
            icon={icon}
            tone={tone === 'error' ? tone : undefined}
            onPress={() => {
              sheetProps.onClose();
              onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ rows: { marginHorizontal: -SPACING.lg } });
