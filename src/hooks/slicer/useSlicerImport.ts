import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useDatabase } from '@/contexts/DatabaseContext';
import { useIsScreenActive } from '@/contexts/ScreenActivityContext';
import { useServices } from '@/contexts/ServicesContext';
import { listAllSpools } from '@/database/spools/readSpools';
import { buildSlicerFill, type SlicerFill } from '@/domain/slicer/buildSlicerFill';
import type { SlicedPlate } from '@/domain/slicer/slicedPlate';
import { suggestPrintName } from '@/domain/slicer/suggestPrintName';
import { readSlicerFile } from '@/importers/slicer/readSlicerFile';
import { describeReadFailure } from '@/importers/slicer/SlicerFileError';
import type { PickedFile } from '@/services/FilePicker';
import { useDroppedFileStore } from '@/store/droppedFileStore';

export interface PlateChoice {
  plate: SlicedPlate;
  fill: SlicerFill;
}

type SlicerImportState =
  | { status: 'idle' | 'reading' }
  | { status: 'choosingPlate'; fileName: string; choices: PlateChoice[] }
  | { status: 'filled'; fileName: string; fill: SlicerFill }
  | { status: 'failed'; message: string };

export interface SlicerImportOptions {
  onFill: (fill: SlicerFill) => void | Promise<void>;
  /** Returns the editor's spools for `printerModel`. They stay where the file names no better one. */
  getSelectedSpoolIds: (printerModel: string | null) => string[] | Promise<string[]>;
}

interface SlicerImport {
  state: SlicerImportState;
  pickFile: () => void;
  applyFill: (fileName: string, fill: SlicerFill) => void;
  reset: () => void;
}

/** Reads a picked or dropped slicer file, and passes the values of one plate to `onFill`. */
export function useSlicerImport({
  onFill,
  getSelectedSpoolIds,
}: SlicerImportOptions): SlicerImport {
  const database = useDatabase();
  const { filePicker } = useServices();
  const isActive = useIsScreenActive();
  const droppedFile = useDroppedFileStore(store => store.file);
  const [state, setState] = useState<SlicerImportState>({ status: 'idle' });
  const latestFileRef = useRef<PickedFile | null>(null);

  async function applyFill(fileName: string, fill: SlicerFill): Promise<void> {
    setState({ status: 'reading' });
    await onFill(fill);
    setState({ status: 'filled', fileName, fill });
  }

  function showFailure(error: unknown): void {
    setState({ status: 'failed', message: describeReadFailure(error) });
  }

  async function importFile(file: PickedFile | null): Promise<void> {
    if (file === null) {
      return;
    }
    latestFileRef.current = file;
    setState({ status: 'reading' });
    const [plates, spools] = await Promise.all([
      readSlicerFile(file).finally(() => file.release()),
      listAllSpools(database),
    ]);
    const selectedSpoolIds = await getSelectedSpoolIds(plates[0]?.printerModel ?? null);
    if (latestFileRef.current !== file) {
      return;
    }

    const choices = plates.map(plate => {
      const name = suggestPrintName(file.name, plates.length > 1 ? plate.plateNumber : null);
      return { plate, fill: buildSlicerFill({ name, plate, spools, selectedSpoolIds }) };
    });
    const onlyChoice = choices.length === 1 ? choices[0] : undefined;
    if (onlyChoice) {
      await applyFill(file.name, onlyChoice.fill);
    } else {
      setState({ status: 'choosingPlate', fileName: file.name, choices });
    }
  }

  const importDroppedFile = useEffectEvent((file: PickedFile) => {
    useDroppedFileStore.setState({ file: null });
    importFile(file).catch(showFailure);
  });

  useEffect(() => {
    if (isActive && droppedFile !== null) {
      importDroppedFile(droppedFile);
    }
  }, [isActive, droppedFile]);

  return {
    state,
    pickFile: () => void filePicker.pickFile().then(importFile).catch(showFailure),
    applyFill: (fileName, fill) => void applyFill(fileName, fill).catch(showFailure),
    reset: () => setState({ status: 'idle' }),
  };
}
