import { ProviderError } from './providerError';

/** Above ten years of daily training at the smallest page size. It stops a list that never ends. */
const MAX_PAGE_COUNT = 300;

interface Page<Entry, Cursor> {
  entries: Entry[];
  /** Null on the last page. */
  nextCursor: Cursor | null;
}

export async function collectPages<Entry, Cursor>(
  firstCursor: Cursor,
  fetchPage: (cursor: Cursor) => Promise<Page<Entry, Cursor>>,
): Promise<Entry[]> {
  const entries: Entry[] = [];
  let cursor = firstCursor;
  for (let pageCount = 0; pageCount < MAX_PAGE_COUNT; pageCount += 1) {
    const page = await fetchPage(cursor);
    entries.push(...page.entries);
    if (page.nextCursor === null) return entries;
    cursor = page.nextCursor;
  }
  throw new ProviderError('invalid_response', `The list has more than ${MAX_PAGE_COUNT} pages`);
}
