import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { SPACING } from '@/theme';

interface FieldMessageProps {
  error?: string;
  hint?: string;
}

export function FieldMessage({ error, hint }: FieldMessageProps): ReactNode {
  const message = error ?? hint;
  return (
    message !== undefined && (
      <AppText
        role={error ? 'alert' : undefined}
        variant="small"
        color={error ? 'error' : 'textSecondary'}
        style={styles.message}
      >
        {message}
      </AppText>
    )
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: SPACING.md, paddingTop: SPACING.xs },
});
