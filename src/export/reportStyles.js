import { LIGHT_COLORS as COLORS } from '../theme/palette';
import { html } from './html';

// The print view cannot load the app's font assets, so the report uses system fonts. Nothing depends on a
// background or a colour, since it may be printed in black and white. 32 single-line rows fit one A4 page.
export const REPORT_STYLES = html`<style>
    @page {
        size: A4;
        margin: 36pt;
    }
    * {
        box-sizing: border-box;
        margin: 0;
        -webkit-print-color-adjust: exact;
        print-color-adjust: exact;
    }
    body {
        font:
            8.5pt/12pt -apple-system,
            Roboto,
            sans-serif;
        color: ${COLORS.textPrimary};
    }
    header {
        display: flex;
        align-items: flex-start;
        justify-content: space-between;
        gap: 16pt;
    }
    h1 {
        font:
            600 20pt/26pt Georgia,
            'Noto Serif',
            serif;
    }
    [lang='ar'] h1 {
        font-family: inherit;
    }
    h2 {
        font-size: 11pt;
        line-height: 16pt;
        font-weight: 400;
    }
    .stamp {
        flex: none;
        margin-top: 4pt;
        padding: 3pt 10pt;
        border: 1pt solid;
        border-radius: 10pt;
        font-weight: 600;
    }
    dl {
        display: flex;
        margin: 10pt 0 8pt;
        border: 0.75pt solid ${COLORS.border};
        border-radius: 8pt;
    }
    dl div {
        flex: auto;
        padding: 6pt 10pt;
    }
    dl div + div {
        border-inline-start: 0.75pt solid ${COLORS.border};
    }
    dd {
        font-size: 13pt;
        line-height: 18pt;
        font-weight: 600;
    }
    table {
        width: 100%;
        border-collapse: collapse;
        table-layout: fixed;
        font-variant-numeric: tabular-nums;
    }
    tr {
        break-inside: avoid;
    }
    th,
    td {
        padding: 2pt 5pt;
        text-align: start;
        vertical-align: top;
        overflow-wrap: anywhere;
    }
    th {
        border-bottom: 1pt solid;
        font-weight: 600;
    }
    td {
        border-bottom: 0.5pt solid ${COLORS.border};
    }
    b {
        font-weight: 600;
    }
    small {
        font-size: 7.5pt;
        line-height: 1;
    }
    dt,
    small,
    footer,
    .off {
        color: ${COLORS.textSecondary};
    }
    .off {
        background: ${COLORS.background}66;
    }
    .type {
        display: inline-block;
        min-width: 42pt;
        text-decoration: inherit;
    }
    .flag {
        display: inline-block;
        line-height: 10pt;
        padding: 0 3pt;
        border: 0.5pt solid;
        border-radius: 3pt;
        color: ${COLORS.onDay};
    }
    .missed {
        color: ${COLORS.danger};
    }
    .vacation {
        color: ${COLORS.onVacation};
    }
    footer {
        margin-top: 8pt;
        font-size: 7.5pt;
        line-height: 11pt;
        break-inside: avoid;
    }
</style>`;
