// Each name is a fixture of fixtures.js. `colleague` is a clinician of the patient's team who is not an admin.
export const INSIDERS = ['patient', 'admin', 'colleague'];
// `otherPatient` is in the same team as `patient`; `otherAdmin` is in another team.
export const OUTSIDERS = ['otherPatient', 'otherAdmin'];
export const CALLERS = ['anonymous', ...INSIDERS, ...OUTSIDERS];

// Who may call an operation on the fixtures' records.
export const PUBLIC = ['anonymous'];
export const PATIENT = ['patient'];
export const PATIENT_AND_ADMIN = ['patient', 'admin'];
export const PATIENT_AND_TEAM = INSIDERS;
export const TEAM = ['admin', 'colleague'];
export const TEAM_ADMIN = ['admin'];

// Who may call an operation that names no record.
export const ANY_USER = [...INSIDERS, ...OUTSIDERS];
export const ANY_PATIENT = ['patient', 'otherPatient'];
export const ANY_CLINICIAN = [...TEAM, 'otherAdmin'];
export const ANY_ADMIN = ['admin', 'otherAdmin'];
