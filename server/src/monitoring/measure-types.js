/** The one table of units, inclusive ranges and precision. The app receives these values with each assignment. */
export const MEASURE_TYPES = {
  bp: {
    label: 'Blood pressure',
    unit: 'mmHg',
    minValue: 60,
    maxValue: 260,
    diastolicMinValue: 30,
    diastolicMaxValue: 160,
    decimalPlaces: 0,
  },
  weight: { label: 'Weight', unit: 'kg', minValue: 20, maxValue: 350, decimalPlaces: 1 },
  pain: { label: 'Pain', unit: 'out of 10', minValue: 0, maxValue: 10, decimalPlaces: 0 },
  spo2: { label: 'Oxygen level', unit: '%', minValue: 50, maxValue: 100, decimalPlaces: 0 },
  glucose: { label: 'Glucose', unit: 'mmol/L', minValue: 1, maxValue: 35, decimalPlaces: 1 },
  temperature: { label: 'Temperature', unit: '°C', minValue: 33, maxValue: 43, decimalPlaces: 1 },
  custom: { decimalPlaces: 2 },
};
