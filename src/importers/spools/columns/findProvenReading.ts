/**
 * Returns the reading, such as a date order, that `cells` prove: some cell is valid in that reading
 * alone, and no cell is valid in another alone. `parseCell` returns null for an invalid cell.
 */
export function findProvenReading<Reading>(
  cells: string[],
  readings: Reading[],
  parseCell: (cell: string, reading: Reading) => unknown,
): Reading | null {
  const provenReadings = new Set(
    [...new Set(cells)].flatMap(cell => {
      const validReadings = readings.filter(reading => parseCell(cell, reading) !== null);
      return validReadings.length === 1 ? validReadings : [];
    }),
  );
  return provenReadings.size === 1 ? ([...provenReadings][0] ?? null) : null;
}
