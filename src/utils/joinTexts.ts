/** Joins the texts that are present, by default with the middle dot of a detail line. */
export function joinTexts(texts: (string | null | undefined | false)[], separator = ' · '): string {
  return texts.filter(Boolean).join(separator);
}
