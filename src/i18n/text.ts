/** Joins the facts that are present, as in `Berlin, DE · 42.2 km`. */
export function joinFacts(...facts: (string | null | undefined | false)[]): string {
  return facts.filter(Boolean).join(' · ');
}
