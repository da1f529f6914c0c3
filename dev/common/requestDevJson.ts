/** Sends a JSON request to the dev server, and rejects on a non-2xx status. */
export async function requestDevJson<Result>(url: string, init: RequestInit = {}): Promise<Result> {
  const headers = new Headers(init.headers);
  if (init.body) headers.set('content-type', 'application/json');
  const response = await fetch(url, { ...init, headers });
  if (!response.ok) {
    throw new Error(
      `${init.method ?? 'GET'} ${url} returned ${response.status}: ${await response.text()}`,
    );
  }
  return response.json();
}
