import Papa from 'papaparse';

interface CsvRow {
  ip: string;
  name: string;
  mac: string;
  ports: number[];
}

const FIELDS = ['ip', 'name', 'mac', 'ports'];

/** Without it, Excel decodes the file in the system's legacy code page. */
const BYTE_ORDER_MARK = '\ufeff';

/** Papa Parse's default pattern misses a formula that contains a line break. */
const FORMULA_PREFIX = /^(\s*[=+\-@＝＋－＠]|[\t\r\n])/;

/** Names such as `007`, `3-1` and `12E4`, which a spreadsheet converts to a number or a date. */
const NUMERIC_TEXT = /^[\d\s.,:/%-]+(e[+-]?\d+)?$/i;

/** Where the list separator is a semicolon, Excel starts a new cell after each one. */
const SEMICOLON_BEFORE_FORMULA = /;(?=[\s"]*[=+\-@])/g;

function escapeName(name: string): string {
  return NUMERIC_TEXT.test(name) ? `'${name}` : name.replace(SEMICOLON_BEFORE_FORMULA, ";'");
}

export function serializeCsv(rows: CsvRow[]): string {
  const data = rows.map(({ ip, name, mac, ports }) => [
    ip,
    escapeName(name),
    mac,
    // Some locales read `80,443` as a number.
    ports.map((port) => `${port}/tcp`).join(' '),
  ]);
  return BYTE_ORDER_MARK + Papa.unparse([FIELDS, ...data], { escapeFormulae: FORMULA_PREFIX });
}
