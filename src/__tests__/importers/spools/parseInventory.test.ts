import { parseInventoryText } from '../../../../test/files/parseInventoryText';

/** Returns a file of 1000 g spools with the extra `headers`, and one row for each of `cells`. */
function buildFile(headers, ...cells) {
  const rows = cells.map(cell => `Sunlu;PLA;Black;1000;${cell}`);
  return [`Brand;Material;Colour;Net weight (g);${headers}`, ...rows].join('\n');
}

describe('a cell', () => {
  it.each([
    ['Price', '$1,299.50', { price: 1299.5 }],
    ['Price', '1.299,50 €', { price: 1299.5 }],
    ['Price', '1 299 kr', { price: 1299 }],
    ['Price', 'EUR 20,-', { price: 20 }],
    ['Price per kg', '18', { price: 18 }],
    ['Remaining', '0,75 kg', { initialWeightG: 750 }],
    ['Remaining', '~320g', { initialWeightG: 320 }],
    ['Remaining', '40%', { initialWeightG: 400 }],
    ['Remaining', 'Empty', { initialWeightG: 0 }],
    ['Remaining (%)', '40', { initialWeightG: 400 }],
    ['Used (g)', '120', { initialWeightG: 880 }],
    ['Bought', '2024-03-16T23:30:00Z', { purchasedOn: '2024-03-16' }],
    ['Bought', '16.03.2024 10:15', { purchasedOn: '2024-03-16' }],
    ['Bought', '3/16/24', { purchasedOn: '2024-03-16' }],
    ['Bought', 'March 16th, 2024', { purchasedOn: '2024-03-16' }],
    ['Bought', '16-Mar-24', { purchasedOn: '2024-03-16' }],
    ['Bought', '45367', { purchasedOn: '2024-03-16' }],
    ['Bought (dd/mm/yyyy)', '01/02/2024', { purchasedOn: '2024-02-01' }],
    ['Bought', 'last spring', { purchasedOn: null, notes: 'Bought: last spring' }],
    ['Spool ID', '#12', { spoolNumber: 12 }],
    ['Spool ID', 'B4', { spoolNumber: null, notes: 'Label: B4' }],
    ['Type', 'Silk', { material: 'PLA', materialVariant: 'PLA Silk' }],
    ['Hex', '#f80', { colorHex: '#FF8800' }],
    ['Notes', "'=SUM(A1)", { notes: '=SUM(A1)' }],
  ])('under %s reads %s as %j', async (header, cell, expected) => {
    expect((await parseInventoryText(buildFile(header, cell))).spools).toMatchObject([expected]);
  });

  it.each([
    ['petg', 'Red', { material: 'PETG', materialVariant: null }],
    ['PETG-CF', 'Red', { material: 'PETG', materialVariant: 'PETG-CF' }],
    ['PA12', 'Red', { material: 'Nylon', materialVariant: 'PA12' }],
    ['PVA', 'Red', { material: 'Other', materialVariant: 'PVA' }],
    ['PLA', 'Galaxy black', { colorName: 'Galaxy black', colorHex: '#111111' }],
    ['PLA', 'Light Blue', { colorHex: '#72BDF2' }],
    ['PLA', 'Grün', { colorHex: '#2E9E5B' }],
    ['PLA', 'Red/Blue', { colorHex: '#DC2F35', extraColorHexes: ['#2F62E0'] }],
  ])('with material %s and colour %s gives %j', async (material, color, expected) => {
    const text = `Material,Colour,Weight\n${material},${color},1000`;

    expect((await parseInventoryText(text)).spools).toMatchObject([expected]);
  });

  it.each([
    ['Price', 'n/a', 'No price, so it counts as free.'],
    ['Remaining', '', 'No remaining weight, so it counts as full.'],
    ['Hex', 'dark', '“dark” isn’t a hex colour, so the swatch follows the name.'],
  ])('under %s that holds "%s" gives a warning', async (header, cell, warning) => {
    expect((await parseInventoryText(buildFile(header, cell))).rows[0].warnings).toEqual([warning]);
  });
});

describe('a problem row', () => {
  it.each([
    ['Price', '12abc', 'Price: “12abc” isn’t a number.'],
    ['Price', '1.2.3', 'Price: “1.2.3” isn’t a number.'],
    ['Remaining (g)', '-5', 'Remaining: “-5” is below 0.'],
    ['Remaining (g)', '5000', 'Remaining: more than the net weight of 1000 g.'],
    ['Quantity', '2.5', 'Quantity: “2.5” isn’t a whole number from 1 to 100.'],
    ['Archived', 'maybe', 'Archived: “maybe” isn’t yes or no.'],
    ['Location', 'x'.repeat(81), 'Location: Use 80 characters or fewer.'],
    ['Price', '14;50', 'More cells than columns. Put quotes around values with a separator.'],
  ])('is named with its line and cause: %s, case %#', async (header, cell, message) => {
    const { rowErrors } = await parseInventoryText(buildFile(header, '', cell));

    expect(rowErrors).toMatchObject([{ line: 3, label: 'Sunlu · PLA · Black', message }]);
  });

  it('stops quantities that add over 10,000 spools', async () => {
    const { rowErrors } = await parseInventoryText(buildFile('Quantity', ...Array(102).fill(100)));

    expect(rowErrors).toMatchObject([{ line: 103, message: expect.stringContaining('10,000') }]);
  });

  it('does not hold up the other rows', async () => {
    const { spools } = await parseInventoryText(buildFile('Price', 'cheap', '20'));

    expect(spools).toMatchObject([{ price: 20 }]);
  });
});

describe('an ambiguous value', () => {
  const AMBIGUOUS_CASES = [
    [buildFile('Price', '1,234'), 'price.decimalSeparator', '.', { price: 1234 }],
    [buildFile('Price', '1,234'), 'price.decimalSeparator', ',', { price: 1.234 }],
    [
      buildFile('Date', '01/02/2024'),
      'purchasedOn.order',
      'dayFirst',
      { purchasedOn: '2024-02-01' },
    ],
    [
      buildFile('Date', '01/02/2024'),
      'purchasedOn.order',
      'monthFirst',
      { purchasedOn: '2024-01-02' },
    ],
    [buildFile('Left', '0.8'), 'remainingG.unit', 'kg', { initialWeightG: 800 }],
    [buildFile('Left', '80'), 'remainingG.unit', '%', { initialWeightG: 800 }],
    [buildFile('Left', '80'), 'remainingG.unit', 'g', { initialWeightG: 80 }],
    [buildFile('Left;Tare', '1100;200'), 'remainingG.includesTare', 'yes', { initialWeightG: 900 }],
    ['Material,Weight\nPLA,1', 'netWeightG.unit', 'kg', { netWeightG: 1000 }],
    ['Material,Colour\nPLA,Red', 'netWeightG.default', '750', { netWeightG: 750 }],
  ];

  it.each(AMBIGUOUS_CASES)('holds its row until it is answered, case %#', async (text, id) => {
    expect(await parseInventoryText(text)).toMatchObject({
      spools: [],
      rowErrors: [{ questionId: id }],
      questions: [{ id, answer: null }],
    });
  });

  it.each(AMBIGUOUS_CASES)('follows the answer, case %#', async (text, id, answer, expected) => {
    expect((await parseInventoryText(text, { [id]: answer })).spools).toMatchObject([expected]);
  });

  it.each([
    [buildFile('Price', '1,234', '19.99'), { price: 1234 }],
    [buildFile('Date', '01/02/2024', '25/12/2023'), { purchasedOn: '2024-02-01' }],
    [buildFile('Left', '20', '640'), { initialWeightG: 20 }],
  ])('needs no question when another row decides it, case %#', async (text, expected) => {
    expect(await parseInventoryText(text)).toMatchObject({ spools: [expected, {}], questions: [] });
  });

  it('is asked about when other rows contradict each other', async () => {
    const text = buildFile('Date', '01/02/2024', '25/12/2023', '12/25/2023');

    expect((await parseInventoryText(text)).questions).toMatchObject([{ id: 'purchasedOn.order' }]);
  });
});

describe('a remaining weight that includes the empty spool', () => {
  const TEXT = buildFile('Spool weight;Used;Remaining', '200;700;500');

  it('is corrected, visibly, when the file’s own sums prove it', async () => {
    expect(await parseInventoryText(TEXT)).toMatchObject({
      spools: [{ initialWeightG: 300, tareWeightG: 200 }],
      questions: [{ id: 'remainingG.includesTare', answer: 'yes' }],
    });
  });

  it('is kept when the user overrules the correction', async () => {
    const { spools } = await parseInventoryText(TEXT, { 'remainingG.includesTare': 'no' });

    expect(spools).toMatchObject([{ initialWeightG: 500 }]);
  });

  it('needs the empty spool’s weight when the file has none', async () => {
    const { questions } = await parseInventoryText(buildFile('Gross weight', '1200'));

    expect(questions).toMatchObject([
      { answer: 'yes' },
      { id: 'tareWeightG.default', answer: null },
    ]);
  });
});
