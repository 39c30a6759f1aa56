import Calculator from 'lucide-react-native/icons/calculator';
import type { ReactNode } from 'react';
import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { Card } from '@/components/common/Card';
import { KeyValueGrid } from '@/components/common/KeyValueGrid';
import { Section } from '@/components/common/Section';
import { CostBreakdown } from '@/components/prints/CostBreakdown';
import type { TodoDetail } from '@/database/todos/getTodoDetail';
import type { EstimatedPrint, EstimateInputName, TodoEstimate } from '@/domain/todos/todoEstimate';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { formatMoney } from '@/utils/formatMoney';
import { formatDuration, formatWeight } from '@/utils/formatNumber';
import { joinDetails } from '@/utils/formatText';

const MISSING_INPUT_MESSAGES: Record<EstimateInputName, string> = {
  weight: 'Add the grams to count filament.',
  spool: 'Choose a spool to price the filament.',
  duration: 'Add the print time to count power, wear and labour.',
  printer: 'Add a printer to count power and wear.',
};

function describeAmounts({ grams, durationMin }: EstimatedPrint): string {
  return joinDetails([
    grams > 0 && formatWeight(grams),
    durationMin > 0 && formatDuration(durationMin),
  ]);
}

interface EstimateSectionProps {
  detail: TodoDetail;
  estimate: TodoEstimate | null;
}

export function EstimateSection({ detail, estimate }: EstimateSectionProps): ReactNode {
  const {
    todo,
    printer,
    costSettings: { currency },
  } = detail;
  const { navigate } = useAppNavigation();
  const openEditor = (): void => navigate('TodoEditor', { todoId: todo.id });

  if (estimate === null) {
    return (
      <Section title="Estimate">
        <Banner
          tone="neutral"
          icon={Calculator}
          title="See the cost before you print"
          message="Add the grams and print time for one piece."
          onPress={openEditor}
        />
      </Section>
    );
  }

  const { onePiece, allPieces, missingInputs } = estimate;
  const hasSeveralPieces = todo.quantity > 1;

  return (
    <Section
      title={hasSeveralPieces ? `Estimate for ${todo.quantity}` : 'Estimate'}
      detail={describeAmounts(allPieces)}
    >
      {missingInputs.length > 0 && (
        <Banner
          tone="warning"
          icon={Calculator}
          title="This estimate is too low"
          message={missingInputs.map(name => MISSING_INPUT_MESSAGES[name]).join(' ')}
          onPress={missingInputs[0] === 'printer' ? () => navigate('PrinterList') : openEditor}
        />
      )}
      <Card>
        <CostBreakdown print={allPieces} onOpenCostSettings={() => navigate('CostSettings')} />
      </Card>
      {hasSeveralPieces && (
        <Card>
          <KeyValueGrid
            columnCount={2}
            entries={[
              { label: 'Cost of one piece', value: formatMoney(onePiece.costTotal, currency) },
              {
                label: 'Price of one piece',
                value: formatMoney(onePiece.suggestedPrice, currency),
              },
            ]}
          />
        </Card>
      )}
      {printer && allPieces.durationMin > 0 && (
        <AppText variant="small" color="textSecondary">
          Power and wear are for {printer.name}. No filament leaves your stock until you log the
          print.
        </AppText>
      )}
    </Section>
  );
}
