import FileUp from 'lucide-react-native/icons/file-up';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { useSlicerImport, type SlicerImportOptions } from '@/hooks/slicer/useSlicerImport';
import { SPACING } from '@/theme';
import { PlateSheet } from './PlateSheet';
import { SlicerFillNote } from './SlicerFillNote';

interface SlicerFileImportProps extends SlicerImportOptions {
  /** Shown with the file's own cautions, by an editor that has a printer field. */
  printerCaution?: string | null;
}

/** An editor's "Fill from slicer file" button, with the plate choice and the outcome. */
export function SlicerFileImport({
  printerCaution = null,
  ...options
}: SlicerFileImportProps): ReactNode {
  const { state, pickFile, applyFill, reset } = useSlicerImport(options);

  return (
    <View style={styles.container}>
      <Button
        label="Fill from slicer file"
        variant="tonal"
        icon={FileUp}
        isLoading={state.status === 'reading'}
        onPress={pickFile}
      />
      {state.status === 'failed' && (
        <Banner tone="error" icon={FileX} title="Nothing was filled in" message={state.message} />
      )}
      {state.status === 'filled' && (
        <SlicerFillNote
          fileName={state.fileName}
          fill={state.fill}
          printerCaution={printerCaution}
          onDismiss={reset}
        />
      )}
      {state.status === 'choosingPlate' && (
        <PlateSheet
          choices={state.choices}
          onSelect={fill => applyFill(state.fileName, fill)}
          onClose={reset}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: SPACING.md } });
