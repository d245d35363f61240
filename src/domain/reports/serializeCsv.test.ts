import Papa from 'papaparse';

import { serializeCsv } from './serializeCsv';

const ROW = { ip: '192.0.2.30', name: 'printer-1', mac: '', ports: [80, 443] };

function parseSerializedName(name) {
  return Papa.parse(serializeCsv([{ ...ROW, name }]), { header: true }).data[0].name;
}

it('writes a byte order mark, the header and ports that are not numeric', () => {
  expect(serializeCsv([ROW])).toBe(
    '\ufeffip,name,mac,ports\r\n192.0.2.30,printer-1,,80/tcp 443/tcp',
  );
});

it('writes only the header for no rows', () => {
  expect(serializeCsv([])).toBe('\ufeffip,name,mac,ports');
});

it.each(['', '<script>', 'a "b", c', 'line 1\nline 2', '📺 TV', 'طابعة المكتب'])(
  'preserves the name %j',
  (name) => {
    expect(parseSerializedName(name)).toBe(name);
  },
);

it.each(['=SUM(A1)', '+A1', '-A1', '@A1', ' =A1', '\tA1', '=A1\n+A2'])(
  'escapes the formula %j',
  (name) => {
    expect(parseSerializedName(name)).toBe(`'${name}`);
  },
);

it.each(['007', '3-1', '12E4'])('escapes the numeric name %j', (name) => {
  expect(parseSerializedName(name)).toBe(`'${name}`);
});

it.each([
  ['tv;=SUM(A1)', "tv;'=SUM(A1)"],
  ['tv;"=SUM(A1)', `tv;'"=SUM(A1)`],
])('escapes the formula after a semicolon in %j', (name, expected) => {
  expect(parseSerializedName(name)).toBe(expected);
});
