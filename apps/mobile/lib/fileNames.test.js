import { sanitizeFileName } from './fileNames';

test.each([
  ['Zoë 黒田.vcf', 'Zoë 黒田.vcf'],
  ['../A/W: 50% "sale".ics', 'A W 50 sale.ics'],
  ['???.csv', 'Callboard.csv'],
  [`${'👩'.repeat(100)}.pdf`, `${'👩'.repeat(60)}.pdf`],
])('sanitizeFileName(%j)', (name, expected) => {
  expect(sanitizeFileName(name)).toBe(expected);
});
