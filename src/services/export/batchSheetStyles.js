import {markup} from './html';

// The sheet is printed on white in both themes, with the device's own fonts.
export const BATCH_SHEET_STYLES = markup`<style>
  @page { margin: 16mm; }
  * { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body { margin: 0; color: #22243A; font: 12px/1.45 -apple-system, Roboto, Helvetica, Arial, sans-serif; word-wrap: break-word; }
  h1, .figure { font-family: Georgia, 'Noto Serif', serif; font-weight: 700; }
  h1 { margin: 2px 0; font-size: 28px; line-height: 1.2; }
  h2 { margin: 20px 0 4px; font-size: 14px; page-break-after: avoid; }
  p { margin: 0; }
  header { margin-bottom: 14px; padding-bottom: 10px; border-bottom: 3px solid #FFB347; }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  th { color: #62647A; font-size: 10px; font-weight: 600; text-align: left; }
  th, td { padding: 5px 10px 5px 0; border-bottom: 1px solid #E6E3DE; vertical-align: top; }
  section, tr, img, .tiles, .entry, footer { page-break-inside: avoid; }
  img { display: block; max-width: 100%; border-radius: 8px; }
  footer { margin-top: 22px; padding: 10px 12px; border: 1px solid #FFB347; border-radius: 8px; }
  .brand { color: #8F4E00; font-weight: 600; }
  .secondary { color: #62647A; }
  .number { padding-right: 0; text-align: right; font-variant-numeric: tabular-nums; }
  .label-column { width: 26%; }
  .number-column { width: 16%; }
  .tiles { display: flex; margin: 0 -4px 8px; }
  .tile { flex: 1; min-width: 0; margin: 0 4px; padding: 8px 12px; border: 1px solid #E6E3DE; border-radius: 8px; }
  .figure { font-size: 20px; }
  .notes { white-space: pre-wrap; }
  .pour-photo { max-width: 260px; max-height: 200px; }
  .entry { display: flex; align-items: flex-start; padding: 8px 0; border-bottom: 1px solid #E6E3DE; }
  .entry-text { flex: 1; min-width: 0; padding-right: 12px; }
  .test-photo { max-width: 150px; max-height: 110px; }
</style>`;
