import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Banner } from '@/components/common/Banner';
import { Card } from '@/components/common/Card';
import { DeferredContent } from '@/components/common/DeferredContent';
import { DateTimeField } from '@/components/form/DateTimeField';
import { DurationField } from '@/components/form/DurationField';
import { EditorScreen } from '@/components/form/EditorScreen';
import { FormRow } from '@/components/form/FormRow';
import { RecordField } from '@/components/form/RecordField';
import { TextField } from '@/components/form/TextField';
import { useEditorForm } from '@/components/form/useEditorForm';
import { PrinterPickerSheet } from '@/components/printers/PrinterPickerSheet';
import type { PrintEditorData } from '@/database/printJobs/getPrintEditorData';
import { useRunAction } from '@/hooks/useRunAction';
import { useIsWideLayout } from '@/theme';
import { FilamentSection } from './FilamentSection';
import { LinksSection } from './LinksSection';
import { LiveCost } from './LiveCost';
import { PhotosSection } from './PhotosSection';
import { buildPrintInput, printFormSchema } from './printForm';
import { ResultSection } from './ResultSection';
import { SettingsSection } from './SettingsSection';
import { SlicerSection } from './SlicerSection';
import { useDefaultSpools } from './useDefaultSpools';
import { useDraftLinks } from './useDraftLinks';
import { useInitialFocus } from './useInitialFocus';
import { useSavePrint } from './useSavePrint';
import { useUsageRows } from './useUsageRows';

interface PrintEditorProps {
  title: string;
  data: PrintEditorData;
}

export function PrintEditor({ title, data }: PrintEditorProps): ReactNode {
  const form = useEditorForm(printFormSchema, buildPrintInput(data));
  const links = useDraftLinks(form, data.links);
  const usageRows = useUsageRows(form);
  const savePrint = useSavePrint(form, data, links, usageRows);
  const defaultSpools = useDefaultSpools(form, data.draft, usageRows);
  const runAction = useRunAction();
  const isWide = useIsWideLayout();
  useInitialFocus(form);

  const { control } = form;
  const { storedPrint } = data;
  const firstSpoolId = useWatch({ control, name: 'usages.0.spoolId' }) ?? undefined;
  const applyDefaultSpools = (printerId: string): void =>
    runAction(() => defaultSpools.applyToRows(printerId));

  return (
    <EditorScreen
      title={title}
      form={form}
      onSave={savePrint}
      footer={<LiveCost form={form} links={links} storedPrint={storedPrint} />}
    >
      {data.draft.isCopyOfUnsuccessfulPrint && (
        <Banner
          tone="warning"
          icon={TriangleAlert}
          title="Check the grams and print time"
          message="They come from a print that may have stopped early."
        />
      )}
      <SlicerSection form={form} usageRows={usageRows} defaultSpools={defaultSpools} />
      <Card>
        <TextField
          control={control}
          name="name"
          label="Name"
          placeholder="What did you print?"
          autoFocus={isWide && data.draft.name === ''}
        />
        <FormRow>
          <RecordField
            control={control}
            name="printerId"
            label="Printer"
            picker={PrinterPickerSheet}
            valueText={links.printer?.name ?? storedPrint?.printerName}
            editorName="PrinterEditor"
            onSelect={printer => applyDefaultSpools(printer.id)}
            onCreate={applyDefaultSpools}
          />
          <DateTimeField control={control} name="startedAt" label="Started" />
        </FormRow>
        <DurationField control={control} name="durationMin" label="Print time" />
      </Card>
      <FilamentSection form={form} data={data} spools={links.spools} usageRows={usageRows} />
      <ResultSection form={form} />
      <DeferredContent>
        <PhotosSection form={form} />
        <SettingsSection form={form} printerId={links.printer?.id} spoolId={firstSpoolId} />
        <LinksSection form={form} links={links} />
      </DeferredContent>
    </EditorScreen>
  );
}
