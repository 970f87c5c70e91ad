import * as v from 'valibot';

import { letterSchema } from './letter-schema';

const EMPTY_FORM = { body: ' ', file: null, kind: 'letter', title: '' };

const listMessages = (values) => v.safeParse(letterSchema, values).issues.map(({ message }) => message);

test('reports a missing text and a missing title together', () => {
  expect(listMessages(EMPTY_FORM)).toEqual(['Write the letter or attach a PDF', 'Enter a title']);
});

test('accepts an attachment without text', () => {
  const draft = v.parse(letterSchema, { ...EMPTY_FORM, file: { id: 'file-id' }, title: 'Plan' });

  expect(draft).toEqual({ body: '', fileId: 'file-id', kind: 'letter', title: 'Plan' });
});

test('does not send without an attachment that is still uploading', () => {
  const values = { ...EMPTY_FORM, body: 'See the plan.', file: { isUploading: true }, title: 'Plan' };

  expect(listMessages(values)).toEqual(['Wait for the PDF to finish uploading']);
});
