const RICH_TEXT = /<br\s*\/?>|<\/(p|a|b|i|u|li|div|span|html-blob)>/i;
const FORMATTING_TAG = /<\/?(a|b|i|u|p|em|strong|ul|ol|li|div|span|wbr|html-blob)(\s[^<>]*)?\/?>/gi;
const LINK = /<a\s[^<>]*?href="([^"<>]*)"[^<>]*>([^<]*)/gi;
const ENTITIES = { nbsp: ' ', amp: '&', lt: '<', gt: '>', quot: '"', '#39': "'" };

/** Google Calendar writes a description as HTML, with the few tags of its editor. Notes are plain text. */
export function convertDescription(description) {
  if (!RICH_TEXT.test(description)) return description;
  return description
    .replace(LINK, (_, url, label) =>
      url.includes(label) ? label || `${url} ` : `${label} (${url})`,
    )
    .replace(/<br\s*\/?>|<\/(p|li|div)>/gi, '\n')
    .replace(/<li>/gi, '• ')
    .replace(FORMATTING_TAG, '')
    .replace(/&(nbsp|amp|lt|gt|quot|#39);/g, (_, name) => ENTITIES[name])
    .trim();
}
