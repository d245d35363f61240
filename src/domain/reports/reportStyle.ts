import { lightColors as colors, type Tone } from '@/theme/colors';

import type { Html } from './html';
import { CELL_PADDING, FONT_SIZE, LINE_HEIGHT } from './pageLayout';

const TONES: Tone[] = ['success', 'warning', 'error', 'info', 'neutral'];

const TONE_RULES = TONES.map(
  (tone) => `.${tone} { color: ${colors[tone]}; background: ${colors[`${tone}Container`]}; }`,
);

// iOS ignores `@page`, and gets equal margins from the file service.
const STYLE_SHEET = `
  @page { margin: 36pt; }
  * { box-sizing: border-box; margin: 0; }
  html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
  body { font: ${FONT_SIZE}px/${LINE_HEIGHT}px -apple-system, Roboto, Helvetica, Arial, sans-serif;
    color: ${colors.text}; overflow-wrap: break-word; }
  section, tbody { break-inside: avoid; }
  header { border-bottom: 2px solid ${colors.primary}; padding-bottom: 10px; }
  h1 { font-size: 24px; line-height: 30px; }
  h2 { font-size: 15px; line-height: 20px; padding: 18px 0 4px; color: ${colors.primary}; }
  h3 { font-size: 12px; line-height: 18px; padding-top: 10px; }
  p { padding: 2px 0; }
  ul { padding-left: 16px; }
  table { width: 100%; margin-top: 4px; border-collapse: collapse; table-layout: fixed; }
  th, td { padding: ${CELL_PADDING.vertical}px ${CELL_PADDING.horizontal}px; vertical-align: top; }
  th { text-align: left; color: ${colors.secondaryText}; background: ${colors.background}; }
  tbody { border-bottom: 1px solid ${colors.border}; }
  td:first-child bdi, dd, .brand { font-weight: 600; }
  dl { display: flex; flex-wrap: wrap; padding: 6px 0 10px; }
  dl div { width: 50%; padding: 4px 8px 0 0; }
  dt, footer, .secondary { color: ${colors.secondaryText}; }
  footer { margin-top: 14px; padding-top: 8px; border-top: 1px solid ${colors.border}; }
  .brand { color: ${colors.primary}; }
  .note { padding-top: 0; font-style: italic; white-space: pre-line; }
  .chip { padding: 1px 7px; border-radius: 8px; font-size: 10px; font-weight: 600; }
  .score { display: flex; align-items: center; padding: 12px 16px 12px 0; border-radius: 10px; }
  .score p { color: ${colors.text}; padding: 0; }
  .score-value { flex: none; width: 96px; text-align: center; }
  .score-value b { display: block; font-size: 32px; line-height: 36px; }
  .score-headline { font-size: 15px; line-height: 22px; }
  ${TONE_RULES.join('\n')}
`;

export const REPORT_STYLE: Html = { markup: `<style>${STYLE_SHEET}</style>` };
