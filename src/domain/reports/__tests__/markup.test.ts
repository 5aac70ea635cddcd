import { markup } from '../html/markup';

it('escapes an interpolated string', () => {
  const actual = markup`<p>${`<a href="x" id='y'>&`}</p>`;

  expect(actual.toString()).toBe('<p>&lt;a href=&quot;x&quot; id=&#39;y&#39;&gt;&amp;</p>');
});

it('escapes the strings in an array', () => {
  expect(markup`${['<', ['>']]}`.toString()).toBe('&lt;&gt;');
});

it('does not escape nested markup again', () => {
  expect(markup`<p>${markup`<b>${'&'}</b>`}</p>`.toString()).toBe('<p><b>&amp;</b></p>');
});

it('prints 0, but neither undefined nor false', () => {
  expect(markup`${0}${undefined}${false}`.toString()).toBe('0');
});
