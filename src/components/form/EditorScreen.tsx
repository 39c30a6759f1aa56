import { useCallback, useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { Screen } from '@/components/common/Screen';
import { useServices } from '@/contexts/ServicesContext';
import { useBottomInset } from '@/hooks/useBottomInset';
import { SPACING } from '@/theme';
import { EditorFooter } from './EditorFooter';
import { EditorHeader } from './EditorHeader';
import { FieldLabelContext } from './FieldLabelContext';
import { FormScrollView } from './FormScrollView';
import { SubmitFormContext } from './SubmitFormContext';
import type { EditorForm } from './useEditorForm';
import { useEditorSave, type SaveHandler } from './useEditorSave';

interface EditorScreenProps<Input extends FieldValues, Output> {
  title: string;
  form: EditorForm<Input, Output>;
  onSave: SaveHandler<Output>;
  /** Shown beside Save, for example a live total. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of every editor: Cancel, the scrolling fields, and Save above the keyboard. */
export function EditorScreen<Input extends FieldValues, Output extends FieldValues>({
  title,
  form,
  onSave,
  footer,
  children,
}: EditorScreenProps<Input, Output>): ReactNode {
  const bottomInset = useBottomInset();
  const { keyboardShortcuts } = useServices();
  const { status, submitForm } = useEditorSave(form, onSave);
  const [fieldLabels, setFieldLabels] = useState<Record<string, string>>({});
  const registerLabel = useCallback((name: string, label: string) => {
    setFieldLabels(labels => ({ ...labels, [name]: label }));
  }, []);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}
    >
      <Screen header={<EditorHeader title={title} />}>
        <FormScrollView contentContainerStyle={styles.content}>
          <FieldLabelContext value={registerLabel}>
            <SubmitFormContext value={keyboardShortcuts ? submitForm : null}>
              {children}
            </SubmitFormContext>
          </FieldLabelContext>
        </FormScrollView>
        <EditorFooter
          form={form}
          fieldLabels={fieldLabels}
          status={status}

          onSubmit={submitForm}
        >
          {footer}
        </EditorFooter>
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { gap: SPACING.md, padding: SPACING.lg, paddingBottom: SPACING.xl },
});
