import { getCurrencySymbol } from '@/utils/formatMoney';
import { findCurrencyMarker } from './cells/numberCell';
import type { ColumnMapping } from './importFields';
import { listColumnCells, type Table } from './table/InventoryTable';

const HEADER_REMARK_PATTERN = /[([](.*?)[)\]]/;

/** Returns the symbols and codes in the price columns that do not stand for `currency`. */
export function listForeignCurrencies(
  table: Table,
  mapping: ColumnMapping,
  currency: string,
): string[] {
  const texts = [mapping.price, mapping.pricePerKg].flatMap(index => [
    HEADER_REMARK_PATTERN.exec(table.headers[index ?? -1] ?? '')?.[1] ?? '',
    ...listColumnCells(table, index).filter(cell => /\d/.test(cell)),
  ]);
  const symbol = getCurrencySymbol(currency).toUpperCase();
  const markers = new Set(texts.flatMap(text => findCurrencyMarker(text) ?? []));
  return [...markers].filter(marker => !marker.startsWith(currency) && !symbol.endsWith(marker));
}
