export const readingsExport = {
  title: 'Export readings',
  introduction: 'Save a copy of your readings to keep, or to give to another healthcare provider.',
  format: 'Format',
  formats: {
    csv: { label: 'Spreadsheet (CSV)', description: 'Opens in Excel, Numbers or Google Sheets' },
    fhir: { label: 'Health record (FHIR)', description: 'For importing into another clinical system' },
  },
  period: 'Period',
  allTime: 'All',
  patientWarning: 'The file has your name, NHS number, readings and notes. Anyone who has it can read it.',
  clinicianWarning:
    'The file identifies the patient and is not encrypted. Review notes are left out. The patient can see that you exported it.',
  fileName: 'Readings {{date}} {{name}}',
};
