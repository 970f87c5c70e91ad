const WORDS_PER_MINUTE = 180;
const HEADING_PATTERN = /^#{1,6}\s+(.+)$/;
const LIST_ITEM_PATTERN = /^(?:[-*•–]|(\d{1,3})[.)])\s+(.+)$/;

function parseLine(line) {
  const heading = line.match(HEADING_PATTERN);
  const listItem = line.match(LIST_ITEM_PATTERN);

  if (heading) {
    return { text: heading[1], type: 'heading' };
  }
  if (listItem) {
    return { marker: listItem[1] ? `${listItem[1]}.` : '•', text: listItem[2], type: 'listItem' };
  }
  return { text: line, type: 'paragraph' };
}

/** An article's text as `{ type, text, marker? }` blocks: one heading, listItem or paragraph per line that has text. */
export function parseArticle(body) {
  return body
    .split(/[\r\n\u2028\u2029]+/)
    .map((line) => line.trim())
    .filter(Boolean)
    .map(parseLine);
}

export function estimateReadingMinutes(wordCount) {
  return Math.ceil(wordCount / WORDS_PER_MINUTE);
}
