/** Latin, Greek and Cyrillic letters: the scripts whose words are delimited. */
const LETTER = '[a-z\\u00c0-\\u024f\\u0370-\\u04ff]';

/**
 * Compiles `|`-separated words into a pattern for the output of `normalizeWords`. A word matches
 * whole, and its `*` matches any letters. Chinese, Japanese and Korean words match anywhere.
 */
export function compileWords(...alternatives: string[]): RegExp {
  const patterns = alternatives
    .flatMap(line => line.split('|'))
    .map(word => {
      const isDelimited = new RegExp(`^${LETTER}`).test(word);
      return isDelimited ? `(?<!${LETTER})${word.replace('*', `${LETTER}*`)}(?!${LETTER})` : word;
    });
  return new RegExp(patterns.join('|'));
}

/** Lower-cases `text`, folds half-width and full-width forms, and splits camelCase words. */
export function normalizeWords(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase();
}
