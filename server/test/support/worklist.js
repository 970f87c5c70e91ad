export async function listWorklistItems(clinician, queryString = '') {
  return (await clinician.strictApi.get(`/worklist?${queryString}`)).items;
}

export async function getWorklistCounts(clinician) {
  const { items } = await clinician.strictApi.get('/worklist/counts');

  return Object.fromEntries(items.map(({ count, kind }) => [kind, count]));
}

/** Follows `nextCursor` from `path`, which has a query string, and returns each page's items. */
export async function listPages(user, path) {
  const pages = [];
  let cursor;

  do {
    const page = await user.strictApi.get(cursor ? `${path}&cursor=${cursor}` : path);

    pages.push(page.items);
    cursor = page.nextCursor;
  } while (cursor);

  return pages;
}
