import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Sheet } from '@/components/common/Sheet';
import { Touchable } from '@/components/common/Touchable';
import { CostAndPrice } from '@/components/prints/CostAndPrice';
import { CostBreakdown } from '@/components/prints/CostBreakdown';
import type { PrintLinks } from '@/database/printJobs/getPrintLinks';
import { calculatePrintCost } from '@/domain/cost';
import { buildPrintPricing, describeCost } from '@/domain/prints/printPricing';
import type { PrintJob } from '@/domain/records/printJob';
import { useCostSettings } from '@/hooks/settings/costSettingsQueries';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { ICON_SIZE, RADIUS, SPACING } from '@/theme';
import { parseNumberOrNull } from '@/utils/parseNumber';
import { parseDurationOrNull } from './printAmounts';
import type { PrintForm } from './printForm';

interface LiveCostProps {
  form: PrintForm;
  links: PrintLinks;
  storedPrint: PrintJob | null;
}

/** The cost of what is entered so far. An amount that is blank or invalid counts as 0. */
export function LiveCost({ form: { control }, links, storedPrint }: LiveCostProps): ReactNode {
  const { navigate } = useAppNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const [duration, labourDuration, usageInputs] = useWatch({
    control,
    name: ['durationMin', 'labourDurationMin', 'usages'],
  });
  const costSettings = useCostSettings();
  if (costSettings === undefined) {
    return null;
  }

  const { currency } = costSettings;
  const usages = usageInputs.flatMap(({ spoolId, grams }) =>
    spoolId ? [{ spoolId, grams: Math.max(0, parseNumberOrNull(grams) ?? 0) }] : [],
  );
  const costInput = {
    durationMin: parseDurationOrNull(duration) ?? 0,
    labourDurationMin: parseDurationOrNull(labourDuration),
    ...buildPrintPricing(usages, { ...links, costSettings, storedPrint }, 'original'),
  };
  const cost = calculatePrintCost(costInput);

  function openCostSettings(): void {
    setIsOpen(false);
    navigate('CostSettings');
  }

  return (
    <>
      <Touchable
        aria-label={`Cost ${describeCost(cost, currency)}`}
        accessibilityHint="Opens the breakdown"
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <View style={styles.label}>
          <AppText variant="caption" color="textSecondary">
            Cost
          </AppText>
          <Icon icon={ChevronUp} size={ICON_SIZE.sm} />
        </View>
        <CostAndPrice
          cost={cost.costTotal}
          suggestedPrice={cost.suggestedPrice}
          currency={currency}
        />
      </Touchable>
      <Sheet isOpen={isOpen} title="Cost breakdown" onClose={() => setIsOpen(false)}>
        <CostBreakdown print={{ ...costInput, ...cost }} onOpenCostSettings={openCostSettings} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: { margin: -SPACING.xs, padding: SPACING.xs, borderRadius: RADIUS.control },
  label: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
