import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { sortBy } from 'es-toolkit';

import { formatCompanyName } from '@/domain/identification/formatCompanyName';
import { encodeVendorTable } from '@/domain/identification/vendorTable';

const OUTPUT_PATH = path.join(__dirname, '../assets/data/vendorTable.json');

/** A block that is divided into longer prefixes, reserved for a standard or registered privately. */
const PLACEHOLDER_REGISTRANT = /^(ieee\b|private$|$)/i;

// Each record is the registrant's name, followed by the lines of its postal address.
const registry: Record<string, string> = JSON.parse(
  readFileSync(require.resolve('oui-data'), 'utf8'),
);

const entries = Object.entries(registry)
  .map(([prefix, record]) => ({
    prefix: prefix.toLowerCase(),
    vendor: formatCompanyName(record.split('\n')[0] ?? ''),
  }))
  .filter(({ vendor }) => !PLACEHOLDER_REGISTRANT.test(vendor));

const table = encodeVendorTable(sortBy(entries, ['prefix']));
writeFileSync(OUTPUT_PATH, `${JSON.stringify(table, null, 1)}\n`);
console.log(`Wrote ${entries.length} prefixes to ${path.relative(process.cwd(), OUTPUT_PATH)}`);
