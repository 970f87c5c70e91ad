export const monitoring = {
  flags: { high: 'High', low: 'Low' },
  frequencies: { daily: 'Once a day', twice_daily: 'Twice a day', weekly: 'Once a week' },
  chart: {
    period: 'Period',
    dayCount: '{{count}} days',
    label_one: '{{measure}} chart: 1 reading in the last {{dayCount}} days',
    label_other: '{{measure}} chart: {{count}} readings in the last {{dayCount}} days',
    empty: 'No readings in the last {{dayCount}} days',
    systolic: 'Systolic',
    diastolic: 'Diastolic',
    outsideRange: 'Outside range',
    highAlert: 'Alert above {{value}}',
    lowAlert: 'Alert below {{value}}',
    diastolicHighAlert: 'Diastolic above {{value}}',
    diastolicLowAlert: 'Diastolic below {{value}}',
  },
};
