import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { FooterBar } from '@/components/common/FooterBar';
import { FREE_LIMITS } from '@/domain/limits';
import { SPACING } from '@/theme';
import { formatCount } from '@/utils/formatNumber';

interface ImportFooterProps {
  newCount: number;
  problemCount: number;
  hasOpenQuestion: boolean;
  /** How many more spools the plan allows: `Infinity` with Pro. */
  availableCount: number;
  isImporting: boolean;
  onImport: (spoolCount: number) => void;
}

function describeStatus(props: ImportFooterProps): string | null {
  const { newCount, problemCount, hasOpenQuestion, availableCount } = props;
  if (hasOpenQuestion) {
    return 'Choose your answers above to continue.';
  }
  if (newCount === 0) {
    return problemCount > 0
      ? 'Nothing to add. Check the columns.'
      : 'You have all of these already.';
  }
  if (newCount > availableCount) {
    return `The free logbook holds ${FREE_LIMITS.spool} spools.`;
  }
  return problemCount > 0 ? `${formatCount(problemCount, 'row')} will be left out.` : null;
}

export function ImportFooter(props: ImportFooterProps): ReactNode {
  const { newCount, hasOpenQuestion, availableCount, isImporting, onImport } = props;
  const status = describeStatus(props);
  const canImport = newCount > 0 && !hasOpenQuestion;

  return (
    <FooterBar>
      {status && (
        <AppText variant="caption" color="textSecondary" align="center">
          {status}
        </AppText>
      )}
      <View style={styles.actions}>
        {canImport && availableCount > 0 && newCount > availableCount && (
          <Button
            label={`First ${availableCount} only`}
            variant="secondary"
            disabled={isImporting}
            onPress={() => onImport(availableCount)}
            style={styles.action}
          />
        )}
        <Button
          label={canImport ? `Import ${formatCount(newCount, 'spool')}` : 'Import'}
          disabled={!canImport}
          isLoading={isImporting}
          onPress={() => onImport(newCount)}
          style={styles.action}
        />
      </View>
    </FooterBar>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexGrow: 1 },
});
