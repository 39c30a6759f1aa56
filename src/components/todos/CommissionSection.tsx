import type { ReactNode } from 'react';
import { Card } from '@/components/common/Card';
import { FigurePair, type Figure } from '@/components/common/FigurePair';
import { LegendRow } from '@/components/common/LegendRow';
import { Section } from '@/components/common/Section';
import { SwitchRow } from '@/components/common/SwitchRow';
import type { TodoDetail } from '@/database/todos/getTodoDetail';
import { calculateProfit } from '@/domain/todos/commission';
import type { TodoEstimate } from '@/domain/todos/todoEstimate';
import { isTodoOpen } from '@/domain/todos/todoStatus';
import { useTodoActions } from '@/hooks/todos/useTodoActions';
import { formatFullDate } from '@/utils/formatDate';
import { formatMoney } from '@/utils/formatMoney';
import { formatCount } from '@/utils/formatNumber';
import { buildProfitFigure } from './buildProfitFigure';

interface CommissionSectionProps {
  detail: TodoDetail;
  agreedPrice: number;
  estimate: TodoEstimate | null;
}

export function CommissionSection({
  detail,
  agreedPrice,
  estimate,
}: CommissionSectionProps): ReactNode {
  const {
    todo,
    printTotals,
    costSettings: { currency },
  } = detail;
  const { printCount, printCost } = printTotals;
  const { setPaid } = useTodoActions(todo);

  function getProfitFigure(): Figure | undefined {
    if (printCount > 0) {
      const label = isTodoOpen(todo) ? 'Profit so far' : 'Profit';
      return buildProfitFigure(label, calculateProfit({ ...todo, printCost }), currency);
    }
    if (estimate?.missingInputs.length === 0) {
      const profit = calculateProfit({ ...todo, printCost: estimate.allPieces.costTotal });
      return buildProfitFigure('Estimated profit', profit, currency);
    }
    return undefined;
  }

  return (
    <Section title="Commission">
      <Card>
        <FigurePair
          leading={{ label: 'Agreed price', value: formatMoney(agreedPrice, currency) }}
          trailing={getProfitFigure()}
        />
        {printCount > 0 && (
          <LegendRow
            label={`Cost of ${formatCount(printCount, 'print')}`}
            value={formatMoney(printCost, currency)}
          />
        )}
        {agreedPrice > 0 && (
          <SwitchRow
            label="Paid"
            hint={todo.paidOn === null ? 'Not yet' : formatFullDate(todo.paidOn)}
            value={todo.paidOn !== null}
            onValueChange={setPaid}
          />
        )}
      </Card>
    </Section>
  );
}
