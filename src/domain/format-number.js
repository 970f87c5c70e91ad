/** "2,000", "7.5" */
export function formatNumber(value) {
  return value.toLocaleString('en-GB', { maximumFractionDigits: 2 });
}
