export interface FilamentColor {
  name: string;
  hex: string;
}

/** The spool editor's palette, in display order. */
export const FILAMENT_COLORS: readonly FilamentColor[] = [
  { name: 'Black', hex: '#111111' },
  { name: 'Grey', hex: '#80858C' },
  { name: 'Silver', hex: '#C0C4CA' },
  { name: 'White', hex: '#F7F7F5' },
  { name: 'Natural', hex: '#E9E4D4' },
  { name: 'Beige', hex: '#D9BF96' },
  { name: 'Brown', hex: '#7A4E2D' },
  { name: 'Copper', hex: '#B8693D' },
  { name: 'Gold', hex: '#D4A72C' },
  { name: 'Yellow', hex: '#F7D417' },
  { name: 'Orange', hex: '#F26B1D' },
  { name: 'Red', hex: '#DC2F35' },
  { name: 'Burgundy', hex: '#7F1D35' },
  { name: 'Pink', hex: '#F59AC0' },
  { name: 'Magenta', hex: '#D63D9E' },
  { name: 'Purple', hex: '#7C4DCC' },
  { name: 'Navy', hex: '#1E2F6B' },
  { name: 'Blue', hex: '#2F62E0' },
  { name: 'Sky blue', hex: '#72BDF2' },
  { name: 'Teal', hex: '#14A3A0' },
  { name: 'Mint', hex: '#9BE3C1' },
  { name: 'Green', hex: '#2E9E5B' },
  { name: 'Lime', hex: '#9BD12C' },
  { name: 'Olive', hex: '#68733A' },
];
