/**
 * The English words of vocabulary/ for the phrases of each language, in the syntax of
 * `definePhrases`. `english` may be empty, or refer to the groups of a phrase as `$1`. Between
 * rows, the longest match wins, and then the first row.
 */
export type GlossaryRow = [english: string, spanish: string, portuguese: string];
