import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Banner } from '@/components/common/Banner';
import { listSettingEntries, SETTING_FIELDS } from '@/components/prints/printSettings';
import { useBestSettings } from '@/hooks/prints/printQueries';
import { formatCount, formatNumberInput } from '@/utils/formatNumber';
import { joinDetails, preventWrapping } from '@/utils/formatText';
import { applySettings, type PrintForm } from './printForm';

interface BestSettingsOfferProps {
  form: PrintForm;
  printerId: string;
  spoolId: string;
}

/** Offers the settings of this printer's best print in this filament, until the form has them. */
export function BestSettingsOffer({ form, printerId, spoolId }: BestSettingsOfferProps): ReactNode {
  const best = useBestSettings(spoolId).data?.find(print => print.printerId === printerId);
  const settingTexts = useWatch({
    control: form.control,
    name: SETTING_FIELDS.map(({ name }) => name),
  });
  const hasOtherValue = SETTING_FIELDS.some(
    ({ name }, index) =>
      best && best[name] !== null && formatNumberInput(best[name]) !== settingTexts[index],
  );
  if (!best || !hasOtherValue) {
    return null;
  }

  const source = joinDetails([best.name, best.rating !== null && formatCount(best.rating, 'star')]);
  const values = joinDetails(
    listSettingEntries(best).map(({ value }) => value && preventWrapping(value)),
  );

  return (
    <Banner
      tone="accent"

      title="Settings that worked"
      message={`${source}\n${values}`}
      action={{ label: 'Use', onPress: () => applySettings(form, best) }}
    />
  );
}
