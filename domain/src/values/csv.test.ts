import { expect, it } from 'vitest';

import { serializeCsv } from './csv';

const columns = [
  { title: 'Name', type: 'text' },
  { title: 'Amount', type: 'decimal' },
  { title: 'Date', type: 'date' },
];

it('writes a byte order mark, semicolons, decimal commas and dotted dates in Turkish', () => {
  const rows = [['Çağrı "Işık"; Oğulları', '1234.50', '2026-07-05']];

  expect(serializeCsv({ columns, rows }, 'tr')).toBe(
    '\ufeffName;Amount;Date\r\n"Çağrı ""Işık""; Oğulları";1234,50;05.07.2026\r\n',
  );
});

it('writes commas, decimal points and ISO dates in English', () => {
  const rows = [['Smith, J.\nLtd', '1234.50', '2026-07-05']];

  expect(serializeCsv({ columns, rows }, 'en')).toBe(
    '\ufeffName,Amount,Date\r\n"Smith, J.\nLtd",1234.50,2026-07-05\r\n',
  );
});

it.each(['=1+1', '+1', '-1', '@SUM(A1)', '\t=1', ' =1'])(
  'neutralises the text %j and keeps a negative decimal',
  (text) => {
    expect(serializeCsv({ columns, rows: [[text, '-20.50', null]] }, 'tr')).toContain(
      `\r\n'${text};-20,50;\r\n`,
    );
  },
);

it('neutralises a formula in the title of a decimal column', () => {
  expect(serializeCsv({ columns: [{ title: '=1+1', type: 'decimal' }], rows: [] }, 'en')).toBe(
    "\ufeff'=1+1\r\n",
  );
});
