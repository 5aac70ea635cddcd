import { markup, type Markup } from './markup';
import type { ReportFlag } from '../types';

/** The part of the app's theme that a document uses. */
export interface ReportTheme {
  color: Record<'accent' | 'background' | 'track' | 'text' | 'textSecondary' | 'danger', string>;
  tone: Record<ReportFlag['tone'], { foreground: string; background: string }>;
}

export function renderStylesheet({ color, tone }: ReportTheme): Markup {
  const toneRules = (['danger', 'warning', 'neutral'] as const).map(
    (name) =>
      markup`.${name} { color: ${tone[name].foreground}; background: ${tone[name].background}; }`,
  );
  // The page numbers have their own @page rule, because not every web view has margin boxes.
  return markup`<style>
@page { size: A4; margin: 14mm }
@page {
  @bottom-right {
    content: "Page " counter(page) " of " counter(pages);
    font: 8pt sans-serif;
    color: ${color.textSecondary};
  }
}
* { box-sizing: border-box; margin: 0; }
body {
  font: 9pt/1.35 -apple-system, Roboto, "Helvetica Neue", Arial, sans-serif;
  color: ${color.text};
  overflow-wrap: anywhere;
  -webkit-text-size-adjust: 100%;
  -webkit-print-color-adjust: exact;
  print-color-adjust: exact;
}
header { padding-bottom: 8pt; margin-bottom: 6pt; border-bottom: 2pt solid ${color.accent}; }
.organisation { font-size: 10pt; font-weight: 700; color: ${color.accent}; }
h1 { font-size: 22pt; }
.subject { font-size: 13pt; }
h2 { padding: 14pt 0 3pt; font-size: 12.5pt; color: ${color.accent}; }
h3 { padding: 6pt 0 3pt; font-size: 9pt; }
footer { padding-top: 12pt; break-before: avoid; }
.block, tr, footer { break-inside: avoid; }
.secondary, dt, footer { font-size: 8pt; color: ${color.textSecondary}; }
.failed { font-weight: 700; color: ${color.danger}; }
.facts { display: flex; flex-wrap: wrap; }
.facts div { width: 25%; padding: 3pt 6pt 3pt 0; }
dd { font-weight: 600; }
.counts { display: flex; gap: 4pt; }
.count { flex: 1; padding: 4pt 6pt; border: 0.5pt solid ${color.track}; border-radius: 4pt; font-size: 8pt; background: ${color.background}; }
.count b { display: block; font-size: 14pt; }
table { width: 100%; border-collapse: collapse; table-layout: fixed; font-size: 8.5pt; border-bottom: 0.5pt solid ${color.track}; }
p + table { margin-top: 4pt; }
th, td { padding: 2.5pt 4pt; text-align: left; vertical-align: top; }
th { font-size: 7.5pt; color: ${color.textSecondary}; background: ${tone.neutral.background}; }
td { border-top: 0.5pt solid ${color.track}; }
.note td { padding-top: 0; border-top: 0; font-size: 8pt; line-height: 1.25; }
s { text-decoration-thickness: 0.5pt; }
.flag { display: inline-block; margin: 0 2pt 1pt 0; padding: 0 3pt; border: 0.5pt solid; border-radius: 3pt; font-size: 7.5pt; font-weight: 600; }
${toneRules}
</style>`;
}
