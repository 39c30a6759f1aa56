import { useState, type ReactNode } from 'react';
import { PickerSheet, type PickerOption } from '@/components/common/PickerSheet';
import { PickerButton } from '@/components/form/PickerButton';
import { getCell, type Table } from '@/importers/spools/table/InventoryTable';
import { joinDetails } from '@/utils/formatText';

const SAMPLE_ROW_COUNT = 3;
const MAX_SAMPLE_LENGTH = 24;
const NO_COLUMN_LABEL = 'No column';

interface ColumnPickerProps {
  label: string;
  table: Table;
  columnIndex: number | undefined;
  onChange: (columnIndex: number | null) => void;
}

function buildOptions({ headers, rows }: Table): PickerOption[] {
  const sampleRows = rows.slice(0, SAMPLE_ROW_COUNT);
  return headers.map((header, index) => ({
    value: String(index),
    label: header,
    description: joinDetails(
      sampleRows.map(row => getCell(row, index).slice(0, MAX_SAMPLE_LENGTH)),
    ),
  }));
}

/** Chooses the column that one field is read from. */
export function ColumnPicker({
  label,
  table,
  columnIndex,
  onChange,
}: ColumnPickerProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <PickerButton
        label={label}
        valueText={table.headers[columnIndex ?? -1] ?? null}
        placeholder={NO_COLUMN_LABEL}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PickerSheet
          isOpen
          title={`Column for ${label}`}
          options={buildOptions(table)}
          selectedValue={columnIndex === undefined ? null : String(columnIndex)}
          noneOption={{ label: NO_COLUMN_LABEL, onPress: () => onChange(null) }}
          onSelect={value => onChange(Number(value))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
