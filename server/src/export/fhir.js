import { computeFlag } from '../monitoring/reading-rules.js';

const LOINC = 'http://loinc.org';
const UCUM = 'http://unitsofmeasure.org';
const CATEGORY_SYSTEM = 'http://terminology.hl7.org/CodeSystem/observation-category';
const INTERPRETATION_SYSTEM = 'http://terminology.hl7.org/CodeSystem/v3-ObservationInterpretation';
const NHS_NUMBER_SYSTEM = 'https://fhir.nhs.uk/Id/nhs-number';

// A custom measure has no codes, only its label and unit as text.
const CODES_BY_TYPE = {
  bp: { category: 'vital-signs', loinc: '85354-9', ucum: 'mm[Hg]' },
  glucose: { category: 'laboratory', loinc: '15074-8', ucum: 'mmol/L' },
  pain: { category: 'survey', loinc: '72514-3', ucum: '{score}' },
  spo2: { category: 'vital-signs', loinc: '2708-6', ucum: '%' },
  temperature: { category: 'vital-signs', loinc: '8310-5', ucum: 'Cel' },
  weight: { category: 'vital-signs', loinc: '29463-7', ucum: 'kg' },
};
const INTERPRETATION_CODES = { high: 'H', low: 'L' };

// FHIR forbids null and empty arrays, so an absent element is undefined, which JSON omits.

const buildUrn = (id) => `urn:uuid:${id}`;
const buildConcept = (system, code, text) => ({ coding: code && [{ code, system }], text });
const buildConceptList = (system, code) => code && [buildConcept(system, code)];
const buildInterpretation = (flag) => buildConceptList(INTERPRETATION_SYSTEM, INTERPRETATION_CODES[flag]);

// The R4 schema allows no white space in a string but space, tab and line breaks.
const normalizeSpaces = (text) => text.replace(/[^\S\t\r\n]/g, ' ');

function buildQuantity(value, { type, unit }) {
  const code = CODES_BY_TYPE[type]?.ucum;

  return value === null ? undefined : { code, system: code && UCUM, unit: normalizeSpaces(unit), value };
}

function buildResult(reading, value, lowAlert, highAlert) {
  const alertRange = {
    high: buildQuantity(highAlert, reading),
    low: buildQuantity(lowAlert, reading),
    type: { text: 'Alert range set by the care team' },
  };

  return {
    interpretation: buildInterpretation(computeFlag({ value1: value }, { highAlert, lowAlert })),
    referenceRange: alertRange.high || alertRange.low ? [alertRange] : undefined,
    valueQuantity: buildQuantity(value, reading),
  };
}

function buildResults(reading) {
  const result = buildResult(reading, reading.value1, reading.lowAlert, reading.highAlert);

  if (reading.type !== 'bp') {
    return result;
  }
  return {
    component: [
      { code: buildConcept(LOINC, '8480-6', 'Systolic blood pressure'), ...result },
      {
        code: buildConcept(LOINC, '8462-4', 'Diastolic blood pressure'),
        ...buildResult(reading, reading.value2, reading.diastolicLowAlert, reading.diastolicHighAlert),
      },
    ],
    interpretation: buildInterpretation(reading.flag),
  };
}

function buildObservation(reading, patient) {
  const { category, loinc } = CODES_BY_TYPE[reading.type] ?? {};
  const patientReference = { reference: buildUrn(patient.id) };
  const notes = [reading.note, reading.enteredInErrorAt && `Entered in error: ${reading.enteredInErrorReason}`]
    .filter(Boolean)
    .map((text) => ({ text: normalizeSpaces(text) }));

  return {
    resourceType: 'Observation',
    id: reading.id,
    status: reading.enteredInErrorAt ? 'entered-in-error' : 'final',
    category: buildConceptList(CATEGORY_SYSTEM, category),
    code: buildConcept(LOINC, loinc, normalizeSpaces(reading.label)),
    subject: patientReference,
    performer: [patientReference],
    effectiveDateTime: reading.takenAt,
    issued: reading.syncedAt,
    note: notes.length > 0 ? notes : undefined,
    ...buildResults(reading),
  };
}

function buildPatient(patient) {
  return {
    resourceType: 'Patient',
    id: patient.id,
    identifier: [{ system: NHS_NUMBER_SYSTEM, value: patient.patientIdentifier }],
    name: [{ text: patient.displayName }],
    birthDate: patient.dob,
  };
}

const serializeEntry = (resource) => JSON.stringify({ fullUrl: buildUrn(resource.id), resource });

export async function* generateFhirBundle({ batches, now, patient }) {
  yield `{"resourceType":"Bundle","type":"collection","timestamp":"${now.toISOString()}","entry":[\n`;
  yield serializeEntry(buildPatient(patient));
  for await (const readings of batches) {
    yield readings.map((reading) => `,\n${serializeEntry(buildObservation(reading, patient))}`).join('');
  }
  yield '\n]}\n';
}
