import { strToU8, unzipSync, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import { readList } from './readList.ts';

const CLEAN = `Name,Email,Box
Zoë Müller,zoe@example.com,1
Gary Player,,1
Seán Box,sean@example.com,2
Mei Poole,mei@example.com,2
`;
const PEOPLE = [
  ['Zoë Müller', 'zoe@example.com', 1],
  ['Gary Player', null, 1],
  ['Seán Box', 'sean@example.com', 2],
  ['Mei Poole', 'mei@example.com', 2],
];
const BODY = CLEAN.replace(/.*\n/, '');

const workbook = (rows) => writeXlsxFile(rows).toBuffer();
const rowsOf = async (list, timeZone = 'Europe/London') =>
  (await readList(Buffer.from(list), timeZone)).rows;
const peopleOf = async (list) =>
  (await rowsOf(list))
    .filter(({ fate }) => fate !== 'skip')
    .map(({ name, email, box, rung, remark }) => remark ?? [name, email, box ?? rung]);

async function withSheet(edit) {
  const parts = unzipSync(await workbook([['Name'], ['Sam Lee']]));
  const name = 'xl/worksheets/sheet1.xml';
  return zipSync({ ...parts, [name]: strToU8(edit(Buffer.from(parts[name]).toString())) });
}

test.each(
  Object.entries({
    'as clean UTF-8': CLEAN,
    'by Excel on Windows, with semicolons and a title': Buffer.from(
      `Riverside;;\n${CLEAN.replaceAll(',', ';')}`.replaceAll('\n', '\r\n'),
      'latin1',
    ),
    'as Unicode text with tabs': Buffer.from(`\ufeff${CLEAN.replaceAll(',', '\t')}`, 'utf16le'),
    'with a byte order mark, empty rows and a total': `\ufeff${CLEAN.replaceAll('\n', '\n\n,,\n')}Total,,4`,
    'with its own wording': `PLAYER'S NAME , E-mail address (home),Division No.\n${BODY.replaceAll('example', 'EXAMPLE')}`,
    'with first and last names apart': `Forename,Surname,Email,Box\n${BODY.replaceAll(' ', ',')}`,
    'with surnames first': CLEAN.replace(/^(\S+) (\S+?),/gm, '"$2, $1",'),
    'with boxes in words or letters': CLEAN.replaceAll(',1', ',Box 1').replaceAll(',2', ',B'),
    'with ruled lines': `Name|Email|Box\n---|---|---\n${BODY.replaceAll(',', ' | ')}=====`,
    'with no header': `Members 2027\n${BODY}`,
    'with no header, and names apart': BODY.replaceAll(' ', ','),
    'as typed under headings':
      'Box 1\nZoë Müller <zoe@example.com>\nGary Player\n\nBOX 2:\nSeán Box - sean@example.com\nMei Poole mei@example.com',
    'with each box named once': CLEAN.replace(',,1', ',,').replace(/2\n$/, ''),
    'with a Premier above box 1': CLEAN.replaceAll(',1', ',Premier').replaceAll(',2', ',Div 1'),
    'with a starred name and a second email': CLEAN.replace(
      'ller,zoe@example.com',
      'ller*,zoe@example.com; work@example.com',
    ),
    'as the grids on a clubhouse wall': [
      'Play your matches by the end of the month please',
      'Ring Ruth',
      ',BOX 1,,A,B,Total',
      'A,Zoë Müller,zoe@example.com,X,5,5',
      'B,Gary Player,,2,X,2',
      ',BOX 2,,A,B,C,Notes',
      'A,Seán Box,sean@example.com,X,,0',
      'B,Mei Poole,mei@example.com,,X,0',
    ].join('\n'),
    'behind a cover sheet': await writeXlsxFile([
      { sheet: 'Cover', data: [['Riverside']] },
      { sheet: 'Members', data: PEOPLE },
      { sheet: 'Spare', data: [] },
    ]).toBuffer(),
    'as a workbook': await workbook([['Members'], [], ['Name', 'Email', 'Box'], ...PEOPLE]),
  }),
)('a list reads the same %s', async (_, list) => {
  expect(await peopleOf(list)).toEqual(PEOPLE);
});

test("Windows' curly apostrophe survives", async () => {
  expect(await peopleOf(Buffer.from('Name\nAnn O\x92Neill', 'latin1'))).toEqual([
    ['Ann O’Neill', null, null],
  ]);
});

test.each([
  ['Europe/Warsaw', 'a3756b61737a204b72f36c', 'Łukasz Król'],
  ['Europe/Kyiv', 'ceebe5e320c1eee9eaee', 'Олег Бойко'],
  ['Asia/Tokyo', '8e5293632091be9859', '山田 太郎'],
])("a club in %s has its own country's code page read", async (timeZone, bytes, name) => {
  expect(await rowsOf(Buffer.from(bytes, 'hex'), timeZone)).toMatchObject([{ name }]);
});

test('boxes may stand side by side, and a numbered list is a ladder', async () => {
  expect(await rowsOf('Box 1,,Box 2\nSam Lee,,Jo Park\n,,Kit Ray')).toMatchObject([
    { name: 'Sam Lee', box: 1 },
    { name: 'Jo Park', box: 2 },
    { name: 'Kit Ray', box: 2 },
  ]);
  for (const ladder of ['2. Sam Lee\n1) Jo Park', '2nd\tSam Lee\n1st\tJo Park']) {
    expect(await rowsOf(ladder)).toMatchObject([
      { name: 'Sam Lee', rung: 2, box: null },
      { name: 'Jo Park', rung: 1, box: null },
    ]);
  }
});

test('someone who is injured, or on a waiting list, joins no box', async () => {
  for (const list of [
    'Box 1\nSam Lee\nWaiting list\nJo Park',
    'Name,Box\nSam Lee,1\nJo Park,injured',
  ])
    expect(await peopleOf(list)).toEqual([
      ['Sam Lee', null, 1],
      ['Jo Park', null, null],
    ]);
  const namedOnce = await rowsOf('Box,Name\n1,Al\n,Bo\n2,Cy\n,Di\nReserves,Ed\n,Flo');
  expect(namedOnce.map(({ box }) => box)).toEqual([1, 1, 2, 2, null, null]);
});

test('each fault is named, by the row number that a spreadsheet shows', async () => {
  const rows = await rowsOf(
    `Name,Email,Box\n\n,a@example.com,1\nSam Lee,sam at home,1\nJo Park,,top\n${'x'.repeat(41)},,1`,
  );
  expect(rows.map(({ line, remark }) => [line, remark])).toEqual([
    [3, 'The name is missing'],
    [4, `"sam at home" isn't an email address`],
    [5, `"top" isn't a box. Use a number, like 3`],
    [6, 'Check the name. Use at most 40 characters'],
  ]);
});

test.each([
  ['an empty file', () => '', /No names/],
  ['an old Excel file', () => [0xd0, 0xcf, 0x11, 0xe0, 0xa1, 0xb1, 0x1a, 0xe1, 0, 0], /Save it as/],
  ['half a workbook', async () => (await workbook(PEOPLE)).subarray(0, 700), /Save it as/],
  ['an unclosed quotation', () => 'Name\n"Sam Lee\nJo Park', /Row 2 has a stray/],
  ['too many rows', () => 'Sam Lee\n'.repeat(5001), /limit is 5,000 rows/],
  [
    'a workbook that swells',
    () => withSheet((xml) => xml + ' '.repeat(21 * 2 ** 20)),
    /20 MB unpacked/,
  ],
  [
    'a value in the furthest cell',
    () =>
      withSheet((xml) => xml.replace('r="2"', 'r="1048576"').replace('r="A2"', 'r="XFD1048576"')),
    /can span/,
  ],
])('%s is refused with the reason', async (_, make, reason) => {
  await expect(rowsOf(await make())).rejects.toThrow(reason);
});
