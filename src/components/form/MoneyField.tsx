import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { getCurrencySymbol } from '@/utils/formatMoney';
import { NumberField, type NumberFieldProps } from './NumberField';

interface MoneyFieldProps<Input extends FieldValues, Output> extends NumberFieldProps<
  Input,
  Output
> {
  /** An ISO 4217 code. */
  currency: string;
}

export function MoneyField<Input extends FieldValues, Output>({
  currency,
  ...fieldProps
}: MoneyFieldProps<Input, Output>): ReactNode {
  return <NumberField prefix={getCurrencySymbol(currency)} {...fieldProps} />;
}
