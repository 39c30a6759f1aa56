import type { Figure } from '@/components/common/FigurePair';
import { formatMoney, roundMoney } from '@/utils/formatMoney';

export function buildProfitFigure(label: string, profit: number, currency: string): Figure {
  const isLoss = roundMoney(profit, currency) < 0;
  return { label, value: formatMoney(profit, currency), color: isLoss ? 'error' : 'success' };
}
