import { sumBy } from 'es-toolkit';

import { i18n } from '@/i18n';
import type { Tone } from '@/theme/colors';

import { type Html, html } from './html';
import {
  CELL_PADDING,
  estimateLineCount,
  LINE_HEIGHT,
  PAGE_HEIGHT,
  PAGE_WIDTH,
} from './pageLayout';
import { paginateRows } from './paginateRows';

interface Column {
  title: string;
  widthPercent: number;
}

interface TableCell {
  text: string;
  /** A secondary line. */
  detail?: string | null;
  /** Draws `text` as a chip. */
  tone?: Tone;
}

export interface TableRow {
  cells: TableCell[];
  /** Spans all columns under `cells`. */
  note?: string;
}

interface Table {
  title: string;
  /** Replaces the default heading, which is `title`, above the first rows. */
  heading?: Html;
  columns: Column[];
  rows: TableRow[];
}

/** The continuation heading and the header row. */
const PAGE_HEADER_HEIGHT = 60;
const FIRST_PAGE_EXTRA_HEIGHT = 100;
const ROW_SPACING = 2 * CELL_PADDING.vertical + 1;

function estimateHeight(texts: (string | null | undefined)[], widthPercent: number): number {
  const width = (PAGE_WIDTH * widthPercent) / 100 - 2 * CELL_PADDING.horizontal;
  const lineCount = sumBy(texts, (text) => (text ? estimateLineCount(text, width) : 0));
  return lineCount > 0 ? lineCount * LINE_HEIGHT + ROW_SPACING : 0;
}

function estimateRowHeight({ cells, note }: TableRow, columns: Column[]): number {
  const cellHeights = columns.map(({ widthPercent }, index) =>
    estimateHeight([cells[index]?.text, cells[index]?.detail], widthPercent),
  );
  return Math.max(...cellHeights) + estimateHeight([note], 100);
}

function renderCell({ text, detail, tone }: TableCell): Html {
  const content = tone ? html`<span class="chip ${tone}">${text}</span>` : html`<bdi>${text}</bdi>`;
  return html`<td>${content}${detail ? html`<div class="secondary">${detail}</div>` : null}</td>`;
}

function renderRow({ cells, note }: TableRow): Html {
  const noteCell = note && html`<td class="note" dir="auto" colspan="${cells.length}">${note}</td>`;
  return html`<tbody>
    <tr>
      ${cells.map(renderCell)}
    </tr>
    ${
      noteCell
        ? html`<tr>
            ${noteCell}
          </tr>`
        : null
    }
  </tbody>`;
}

/**
 * WebKit neither repeats `thead` nor keeps a row on one page, but it does keep a block on one.
 * The rows are therefore split into blocks of at most a page, each with its own header row.
 */
export function renderTable({ title, heading, columns, rows }: Table): Html[] {
  const firstHeading = heading ?? html`<h2>${title}</h2>`;
  const continuationHeading = html`<h3>${i18n.t('reports.document.continued', { title })}</h3>`;
  const headerCells = columns.map(
    (column) => html`<th style="width: ${column.widthPercent}%">${column.title}</th>`,
  );
  const measuredRows = rows.map((row) => ({ ...row, height: estimateRowHeight(row, columns) }));
  const pages = paginateRows(
    measuredRows,
    PAGE_HEIGHT - PAGE_HEADER_HEIGHT,
    FIRST_PAGE_EXTRA_HEIGHT,
  );
  return pages.map(
    (pageRows, index) =>
      html`<section>
        ${index === 0 ? firstHeading : continuationHeading}
        <table>
          <thead>
            <tr>
              ${headerCells}
            </tr>
          </thead>
          ${pageRows.map(renderRow)}
        </table>
      </section>`,
  );
}
