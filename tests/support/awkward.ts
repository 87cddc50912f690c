/** Texts that mean something to a spreadsheet, a page, a query, a path, a mail header or a text template. */
export const AWKWARD_TEXTS = [
  '=1+1',
  '<b>x</b>&amp;',
  `"a";'b',c`,
  '../d\\e:f',
  '🔧 Maß',
  '{{count}} $t(common.save) $&',
  '%0A?cc=#',
];
