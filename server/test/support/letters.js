import { extractText } from 'unpdf';

export function buildLetter(fields) {
  return { body: 'Your wound is healing well.', kind: 'letter', title: 'Your two-week review', ...fields };
}

export function postLetter({ clinician, patient }, fields) {
  return clinician.api.post(`/patients/${patient.id}/letters`, buildLetter(fields));
}

/** A care group whose patient has one letter. */
export async function createGroupWithLetter(server, fields) {
  const group = await server.createCareGroup();

  return { ...group, letter: (await postLetter(group, fields)).body };
}

export function listLetters(user, patient = user) {
  return user.strictApi.get(`/patients/${patient.id}/letters`);
}

/** The text of each page, with every run of white space as one space. */
export async function extractPages(pdf) {
  return (await extractText(new Uint8Array(pdf))).text.map((page) => page.replace(/\s+/g, ' '));
}
