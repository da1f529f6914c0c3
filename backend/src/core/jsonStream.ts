/** JSON text in chunks, produced only as fast as the consumer reads. */
export type JsonChunks = Iterable<string> | AsyncIterable<string>;

export function streamJsonValue(value: unknown): JsonChunks {
  return [JSON.stringify(value)];
}

/** Serializes the items of all `pages` as one array. */
export async function* streamJsonArray(pages: AsyncIterable<unknown[]>): AsyncIterable<string> {
  let separator = '';
  yield '[';
  for await (const items of pages) {
    if (items.length === 0) continue;
    yield separator + items.map((item) => JSON.stringify(item)).join(',\n');
    separator = ',\n';
  }
  yield ']';
}

export async function* streamJsonObject(
  properties: Record<string, JsonChunks>,
): AsyncIterable<string> {
  let separator = '';
  yield '{';
  for (const [name, chunks] of Object.entries(properties)) {
    yield `${separator}${JSON.stringify(name)}:`;
    yield* chunks;
    separator = ',\n';
  }
  yield '}';
}
