/** Joins the phrases that are present into one label for a screen reader. */
export function joinPhrases(phrases: (string | null | undefined)[]): string {
  return phrases.filter(Boolean).join(', ');
}
