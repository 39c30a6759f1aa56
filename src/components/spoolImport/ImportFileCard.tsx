import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Columns3 from 'lucide-react-native/icons/columns-3';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { IconBadge } from '@/components/common/IconBadge';
import { ListCard } from '@/components/common/ListCard';
import { ListRow } from '@/components/common/ListRow';
import { FormRow } from '@/components/form/FormRow';
import type { ImportPreview } from '@/hooks/spoolImport/useImportPreview';
import {
  IMPORT_FIELD_LABELS,
  IMPORT_FIELDS,
  listMissingFields,
} from '@/importers/spools/importFields';
import type { InventorySource, InventoryTable } from '@/importers/spools/table/InventoryTable';
import { SPACING } from '@/theme';
import { formatCount } from '@/utils/formatNumber';
import { joinDetails, preventWrapping } from '@/utils/formatText';
import { ColumnPicker } from './ColumnPicker';

const EDITABLE_FIELDS = IMPORT_FIELDS.filter(field => field !== 'id');
const SOURCE_LABELS: Record<InventorySource, string> = {
  spoolman: 'Spoolman',
  nozzlebook: 'Nozzlebook',
  spreadsheet: 'Spreadsheet',
};

interface ImportFileCardProps extends Pick<ImportPreview, 'mapping' | 'setColumn'> {
  fileName: string;
  table: InventoryTable;
  onChooseFile: () => void;
}

/** The file and its columns. The columns start open if the guess missed a main one. */
export function ImportFileCard(props: ImportFileCardProps): ReactNode {
  const { fileName, table, mapping, setColumn, onChooseFile } = props;
  const missingLabels = listMissingFields(mapping).map(field => IMPORT_FIELD_LABELS[field]);
  const [isExpanded, setIsExpanded] = useState(missingLabels.length > 1);

  return (
    <ListCard>
      <ListRow
        title={fileName}
        subtitle={joinDetails([
          SOURCE_LABELS[table.source],
          preventWrapping(formatCount(table.rows.length, 'row')),
        ])}
        leading={<IconBadge icon={FileSpreadsheet} />}
        trailing={
          <Button
            variant="text"
            label="Change"
            aria-label="Change file"
            onPress={onChooseFile}
            style={styles.change}
          />
        }
      />
      <View>
        <ListRow
          title="Columns"
          subtitle={
            missingLabels.length > 0
              ? `Not found: ${missingLabels.join(', ').toLowerCase()}`
              : `${Object.keys(mapping).length} of ${table.headers.length} in use`
          }
          leading={
            <IconBadge icon={Columns3} tone={missingLabels.length > 0 ? 'warning' : 'neutral'} />
          }
          trailing={<Icon icon={isExpanded ? ChevronUp : ChevronDown} />}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
        {isExpanded && (
          <View style={styles.columns}>
            <FormRow minFieldWidth={140}>
              {EDITABLE_FIELDS.map(field => (
                <ColumnPicker
                  key={field}
                  label={IMPORT_FIELD_LABELS[field]}
                  table={table}
                  columnIndex={mapping[field]}
                  onChange={columnIndex => setColumn(field, columnIndex)}
                />
              ))}
            </FormRow>
          </View>
        )}
      </View>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  change: { marginRight: -SPACING.md },
  columns: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
