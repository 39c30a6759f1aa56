/** The props that every sheet for choosing a record shares. */
export interface RecordPickerProps<Item> {
  isOpen: boolean;
  onClose: () => void;
  onSelect: (item: Item) => void;
  selectedId?: string | null;
  excludedIds?: readonly string[];
  /** For a filter, where old records still matter. */
  includesArchived?: boolean;
  /** Adds a first row that creates a record. */
  onAdd?: () => void;
  /** Adds a first row that clears the choice. */
  onClear?: () => void;
  clearLabel?: string;
}
