import { parse } from 'csv-parse/sync';

export function requestExport(user, patient, queryString) {
  return user.api.get(`/patients/${patient.id}/export?${queryString}`);
}

export async function exportCsvRows(patient, queryString = '') {
  return parse((await requestExport(patient, patient, `format=csv&${queryString}`)).text, { bom: true, columns: true });
}

export async function exportBundle(patient) {
  return (await requestExport(patient, patient, 'format=fhir')).body;
}
