import { t } from '../i18n';

export const THRESHOLD_NAMES = ['lowAlert', 'highAlert', 'diastolicLowAlert', 'diastolicHighAlert'];

const MAX_UNCONFIRMED_WEIGHT_CHANGE_KG = 5;
const MEASURE_ICONS = {
  bp: 'heart-pulse',
  custom: 'chart-line',
  glucose: 'water',
  pain: 'emoticon-neutral-outline',
  spo2: 'lungs',
  temperature: 'thermometer',
  weight: 'scale-bathroom',
};

export function getMeasureIcon(type) {
  return MEASURE_ICONS[type];
}

/** "72.0" for a built-in measure with one decimal. A custom measure has no fixed precision, so it is not padded. */
function formatMeasureValue(value, { decimalPlaces, type }) {
  return type === 'custom' ? String(value) : value.toFixed(decimalPlaces);
}

/** "172/95", "72.4" */
export function formatReadingValue({ value1, value2 }, assignment) {
  return value2 == null ? formatMeasureValue(value1, assignment) : `${value1}/${value2}`;
}

/** "172/95 mmHg", "96%" */
export function formatReadingWithUnit(reading, assignment) {
  return `${formatReadingValue(reading, assignment)}${assignment.unit === '%' ? '' : ' '}${assignment.unit}`;
}

export function isFlagged(reading) {
  return reading.flag !== 'none';
}

export function isEnteredInError(reading) {
  return Boolean(reading.enteredInErrorAt);
}

function compareWithThresholds(value, lowAlert, highAlert) {
  if (highAlert != null && value > highAlert) {
    return 'high';
  }
  return lowAlert != null && value < lowAlert ? 'low' : 'none';
}

/** The flag of `value1` and of `value2`. `thresholds` is an assignment, or a reading with those that flagged it. */
export function computeValueFlags({ value1, value2 }, thresholds) {
  return [
    compareWithThresholds(value1, thresholds.lowAlert, thresholds.highAlert),
    compareWithThresholds(value2, thresholds.diastolicLowAlert, thresholds.diastolicHighAlert),
  ];
}

/** The provisional flag of a reading that the server has not received. The systolic direction takes precedence. */
export function computeFlag(values, thresholds) {
  return computeValueFlags(values, thresholds).find((flag) => flag !== 'none') ?? 'none';
}

export function pickThresholds(thresholds) {
  return Object.fromEntries(THRESHOLD_NAMES.map((name) => [name, thresholds[name]]));
}

/** Returns `[{ label, name, value }]` for each threshold that is set. `type` is the measure's. */
export function listThresholds(thresholds, type) {
  return THRESHOLD_NAMES.filter((name) => thresholds[name] != null).map((name) => {
    const value = thresholds[name];
    // A low systolic threshold lies among the diastolic values, so its label names the series.
    const key = name === 'lowAlert' && type === 'bp' ? 'systolicLowAlert' : name;

    return { label: t(`monitoring.chart.${key}`, { value }), name, value };
  });
}

/** One of notSent, waiting, sent and seen. Only a reading that is still in the queue has a `queueItem`. */
export function getDeliveryStatus({ queueItem, reviewedAt }) {
  if (queueItem) {
    return queueItem.failure ? 'notSent' : 'waiting';
  }
  return reviewedAt ? 'seen' : 'sent';
}

/** Whether the reading counts towards charts, last values and due tasks. */
export function isValidReading(reading) {
  return !isEnteredInError(reading) && getDeliveryStatus(reading) !== 'notSent';
}

export function isLargeWeightChange(weight, previousWeight) {
  // Compared in tenths, because 64.4 - 59.4 exceeds 5 in floating point.
  return Math.round(Math.abs(weight - previousWeight) * 10) > MAX_UNCONFIRMED_WEIGHT_CHANGE_KG * 10;
}
