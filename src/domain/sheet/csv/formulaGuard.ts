/** Text that another spreadsheet would run as a formula, after any apostrophes that guard it. */
const FORMULA_START_PATTERN = /^'*(?:[\t\r]|\s*[=+\-@＝＋－＠])/;

/** Prefixes an apostrophe, which keeps Excel from running `text`. */
export function addFormulaGuard(text: string): string {
  return FORMULA_START_PATTERN.test(text) ? `'${text}` : text;
}

/** The inverse of `addFormulaGuard`. */
export function removeFormulaGuard(field: string): string {
  return field.startsWith("'") && FORMULA_START_PATTERN.test(field)
    ? field.slice(1)
    : field;
}
