import { estimateReadingMinutes, parseArticle } from './articles';

test('reads headings, bullet points and steps from pasted text', () => {
  expect(parseArticle('## Ice\r\n\r\n  •\tWrap it\r\n2) Wait\nRest.')).toEqual([
    { text: 'Ice', type: 'heading' },
    { marker: '•', text: 'Wrap it', type: 'listItem' },
    { marker: '2.', text: 'Wait', type: 'listItem' },
    { text: 'Rest.', type: 'paragraph' },
  ]);
});

test.each(['1.5 litres a day', '-5 degrees', '#1 tip', '<b>Rest</b>', '2027. A good year'])(
  'keeps "%s" as written',
  (text) => {
    expect(parseArticle(text)).toEqual([{ text, type: 'paragraph' }]);
  },
);

test('a short article takes one minute', () => {
  expect(estimateReadingMinutes(1)).toBe(1);
});
