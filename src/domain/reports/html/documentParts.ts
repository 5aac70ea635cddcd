import { markup, type Content, type Markup } from './markup';
import { renderStylesheet, type ReportTheme } from './stylesheet';
import type { SectionText } from '../reportText';
import type { ReportFact, ReportFlag } from '../types';

export function renderFacts(facts: readonly ReportFact[]): Markup {
  const items = facts.map(
    ({ label, value }) => markup`<div><dt>${label}</dt><dd>${value}</dd></div>`,
  );
  return markup`<dl class="facts">${items}</dl>`;
}

export function renderFlag({ label, tone }: ReportFlag): Markup {
  return markup`<span class="flag ${tone}">${label}</span>`;
}

export function renderSecondaryText(text: string | undefined): Content {
  return text !== undefined && markup`<p class="secondary">${text}</p>`;
}

/**
 * A page can break only between `blocks`. The heading is inside the first block, because WebKit
 * ignores `break-after: avoid`.
 */
export function renderSection(text: SectionText, blocks: readonly Markup[]): Markup {
  const [firstBlock, ...otherBlocks] = blocks;
  const opening = firstBlock
    ? [renderSecondaryText(text.description), firstBlock]
    : markup`<p>${text.emptyMessage}</p>`;
  return markup`<section>
<div class="block"><h2>${text.title}</h2>${opening}</div>
${otherBlocks.map((block) => markup`<div class="block">${block}</div>`)}
</section>`;
}

interface ReportDocument {
  organisationName: string;
  title: string;
  subject: string;
  body: Content;
}

export function formatDocument(
  { organisationName, title, subject, body }: ReportDocument,
  theme: ReportTheme,
): string {
  return markup`<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title} · ${subject}</title>
${renderStylesheet(theme)}
</head>
<body>
<header><p class="organisation">${organisationName}</p><h1>${title}</h1><p class="subject">${subject}</p></header>
${body}
<footer>End of document. Made with Netloft from the records of ${organisationName}. It shows what was recorded, and is not a certificate.</footer>
</body>
</html>`.toString();
}
