/** A number as continental Europe writes it: `12,5`, `1.234,56 €` or `1 234`. */
const COMMA_NUMBER_PATTERN =
  /^([-−+(]?(?:[¥$€£]\s?)?-?)([1-9]\d{0,2}(?:[.\s]\d{3})+|\d+)(?:,(\d+))?((?:[Ee][+-]?\d+)?(?:\s?[%€])?\)?)$/;

/** A number that only reads with a decimal point: `12.5` or `1,234.56`, but not `1.234`. */
const POINT_NUMBER_PATTERN =
  /^[-−+(]?[¥$€£]?(?:\d[\d,]*\.\d+|\d+(?:,\d{3}){2,})\s?[%€]?\)?$/;

/** `1,234` and `1.234` are numbers in both conventions. */
const AMBIGUOUS_PATTERN = /^\D*[1-9]\d{0,2}[.,]\d{3}\D*$/;

/** Whether `fields` have decimal commas, or undefined when none of them tells. */
export function detectDecimalComma(fields: string[]): boolean | undefined {
  const decisive = fields
    .map(field => field.trim())
    .filter(field => !AMBIGUOUS_PATTERN.test(field));
  const commaCount = decisive.filter(
    field => field.includes(',') && COMMA_NUMBER_PATTERN.test(field),
  ).length;
  const pointCount = decisive.filter(field =>
    POINT_NUMBER_PATTERN.test(field),
  ).length;
  return commaCount === pointCount ? undefined : commaCount > pointCount;
}

/** Rewrites `1.234,56` as `1,234.56`. Any other field is returned as it is. */
export function convertDecimalComma(field: string): string {
  const match = COMMA_NUMBER_PATTERN.exec(field.trim());
  if (!match) {
    return field;
  }
  const [, prefix, integer, fraction, suffix] = match;
  return (
    prefix +
    integer.replace(/\D/g, ',') +
    (fraction ? `.${fraction}` : '') +
    suffix
  );
}
