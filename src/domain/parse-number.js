// One separator before exactly three digits: "1,200" is 1200 in the UK and 1.2 elsewhere.
const SINGLE_GROUP_PATTERN = /^-?[1-9]\d{0,2}[,.]\d{3}$/;
const GROUPED_PATTERN = /^-?[1-9]\d{0,2}([, ]\d{3})+(\.\d*)?$/;
const DECIMAL_PATTERN = /^-?(\d+\.?\d*|\.\d+)$/;

/**
 * Reads a typed number. Returns `{ value }`, or `{ error }`, a key of `common.number`.
 * A decimal comma is a decimal point. Excess decimals are refused, never rounded.
 */
export function parseNumber(input, decimalPlaces) {
  const text = input.trim().replace(/\s/g, ' ').replace(/^[−–]/, '-');

  if (text === '') {
    return { error: 'empty' };
  }
  if (SINGLE_GROUP_PATTERN.test(text)) {
    const hasComma = text.includes(',');

    if (!hasComma && decimalPlaces > 0) {
      return { error: 'tooManyDecimals' };
    }
    return hasComma && decimalPlaces === 0 ? { value: Number(text.replace(',', '')) } : { error: 'ambiguous' };
  }

  const decimalText = GROUPED_PATTERN.test(text) ? text.replace(/[, ]/g, '') : text.replace(/,/g, '.');

  if (!DECIMAL_PATTERN.test(decimalText)) {
    return { error: /^-?[\d.]*\d[\d.]*$/.test(decimalText) ? 'manySeparators' : 'notANumber' };
  }

  const significantDecimals = (decimalText.split('.')[1] ?? '').replace(/0+$/, '');

  if (significantDecimals.length > decimalPlaces) {
    return { error: decimalPlaces === 0 ? 'notInteger' : 'tooManyDecimals' };
  }

  // Adding 0 turns -0 into 0.
  const value = Number(decimalText) + 0;

  return Number.isFinite(value) ? { value } : { error: 'notANumber' };
}
