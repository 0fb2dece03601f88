import { PAGE } from './pageLayout.js';

// iOS prints with WebKit, which honors break-inside only on blocks: it splits
// table rows, repeats no table header and ignores break-after: avoid. So a
// heading shares an avoid-break block with the content that follows it.
export const REPORT_STYLES = `
/* Matches everywhere but iOS, where the printer sets the margins. */
@supports not (-webkit-touch-callout: none) {
  @page {
    size: ${PAGE.width}pt ${PAGE.height}pt;
    margin: ${PAGE.margin}pt;
    @bottom-left { content: "Certleaf"; font: 9px sans-serif; color: #475569; }
    @bottom-right {
      content: "Page " counter(page) " of " counter(pages);
      font: 9px sans-serif;
      color: #475569;
    }
  }
}

* { box-sizing: border-box; margin: 0; }
html {
  font: 11px/16px -apple-system, Roboto, "Helvetica Neue", Arial, sans-serif;
  color: #0f172a;
  overflow-wrap: anywhere;
  -webkit-print-color-adjust: exact;
  print-color-adjust: exact;
  -webkit-text-size-adjust: none;
}
h1 { font-size: 24px; line-height: 30px; letter-spacing: -0.4px; }
h2 { padding: 22px 0 8px; font-size: 14px; line-height: 18px; }
h3 { font-size: 12px; }
ol { padding: 6px 0 6px 18px; }
pre { margin-bottom: 4px; padding: 6px 10px; border-radius: 6px; background: #f1f5f9; white-space: pre-wrap; }
pre, .monospace { font: 9.5px/16px Menlo, "Droid Sans Mono", monospace; }

.avoid-break { break-inside: avoid; }
.page-break { break-before: page; }
.muted { color: #475569; }
.ok { color: #047857; background: #d1fae5; }
.warning { color: #b45309; background: #fef3c7; }
.danger { color: #b91c1c; background: #fee2e2; }
.neutral { color: #475569; background: #f1f5f9; }
.badge { padding: 1px 7px; border-radius: 8px; font-size: 10px; font-weight: 700; white-space: nowrap; }

header { display: flex; align-items: center; gap: 8px; margin-bottom: 20px; padding-bottom: 10px; border-bottom: 2px solid #0f172a; }
header strong { flex: 1; font-size: 13px; }

.method { padding-top: 8px; font-size: 9.5px; }
.subtitle { padding-top: 2px; font-size: 12px; }
.tiles { display: flex; gap: 8px; padding-top: 16px; }
.tile { flex: 1; padding: 10px 12px; border-radius: 8px; }
.tile strong { display: block; font-size: 18px; line-height: 24px; }

.entry { padding: 7px 0; border-top: 1px solid #e2e8f0; }
.entry-title { display: flex; align-items: flex-start; justify-content: space-between; gap: 12px; }
.endpoints span { display: inline-block; width: 50%; padding-right: 12px; font-size: 10px; vertical-align: top; }
.san { display: inline-block; padding: 1px 16px 1px 0; }
.field { display: flex; padding: 4px 0; border-top: 1px solid #e2e8f0; }
.field dt { flex: 0 0 130px; padding-right: 8px; }

.bar-row { display: flex; align-items: center; gap: 8px; padding: 2px 0; }
.bar-label { flex: 0 0 44px; }
.bar-count { flex: 0 0 30px; font-weight: 700; text-align: right; }
.bar-track { height: 10px; display: flex; flex: 1; overflow: hidden; border-radius: 5px; background: #f1f5f9; }
.bar { background: currentColor; }

table { width: 100%; border-collapse: collapse; table-layout: fixed; }
th, td { padding: 4px 6px; border-bottom: 1px solid #e2e8f0; text-align: left; vertical-align: top; }
th { font-size: 10px; }
.date { white-space: nowrap; }
.number { padding-right: 10px; text-align: right; font-variant-numeric: tabular-nums; }
`;
