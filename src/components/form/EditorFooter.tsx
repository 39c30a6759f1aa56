import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { z } from 'zod';
import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { FooterBar } from '@/components/common/FooterBar';
import { SPACING } from '@/theme';
import type { EditorForm } from './useEditorForm';
import type { SaveStatus } from './useEditorSave';

/** `Name: fill this in`. */
function describeIssue(
  { path, message }: z.core.$ZodIssue,
  labels: Record<string, string>,
): string {
  const label = labels[path.join('.')];
  return label === undefined
    ? message
    : `${label}: ${message.charAt(0).toLowerCase()}${message.slice(1)}`;
}

interface EditorFooterProps<Input extends FieldValues, Output> {
  form: EditorForm<Input, Output>;
  fieldLabels: Record<string, string>;
  status: SaveStatus;
  onSubmit: () => void;
  children: ReactNode;
}

export function EditorFooter<Input extends FieldValues, Output>({
  form,
  fieldLabels,
  status,
  onSubmit,
  children,
}: EditorFooterProps<Input, Output>): ReactNode {
  const input = useWatch({ control: form.control });
  const issue = form.schema.safeParse(input).error?.issues[0];
  const disabledReason = issue && (
    <AppText variant="caption" color="textSecondary" numberOfLines={3} onPress={onSubmit}>
      {describeIssue(issue, fieldLabels)}
    </AppText>
  );

  return (
    <FooterBar>
      {status === 'failed' && (
        <Banner
          tone="error"
          icon={CircleAlert}
          title="Couldn’t save"
          message="What you entered is still here. Check that the device has free storage."
          action={{ label: 'Retry', onPress: onSubmit }}
        />
      )}
      {children ? disabledReason : null}
      <View style={styles.row}>
        <View style={styles.summary}>{children || disabledReason}</View>
        <Button
          label="Save"
          disabled={issue !== undefined}
          isLoading={status === 'saving'}
          onPress={onSubmit}
          style={styles.save}
        />
      </View>
    </FooterBar>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  summary: { flex: 1 },
  save: { minWidth: 96, maxWidth: '60%' },
});
