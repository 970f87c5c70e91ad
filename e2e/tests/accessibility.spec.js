// The main screens, with sample data. `npm run capture:screenshots` checks every screen and state.
import { expectAccessible } from '../support/accessibility.js';
import { test } from '../support/capture.js';
import { getVisibleText } from '../support/fixtures.js';

// Each value is text that shows once the screen has its data.
const PATIENT_TABS = {
  Home: 'Next appointment',
  Monitoring: 'Blood pressure',
  Recovery: 'Knee replacement',
  Appointments: 'With James Whitfield',
  More: 'Self-management',
};
const CLINICIAN_TABS = {
  Worklist: 'Tomasz Bielski',
  Patients: 'Eleanor Brooks',
  Clinic: /late/,
  Library: /swelling/,
  Team: 'Priya Nair',
  Settings: 'amara@example.org',
};
const RECORD_TABS = {
  Readings: /Needs review/,
  Recovery: 'Knee replacement',
  Questionnaires: 'Two-week check-in',
  Appointments: /James Whitfield/,
  Letters: 'Your two-week review',
  'Self-management': 'Daily steps',
};

async function expectAccessibleTabs(page, role, tabs) {
  for (const [name, text] of Object.entries(tabs)) {
    await page.getByRole(role, { name: new RegExp(`^${name}`) }).click();
    await getVisibleText(page, text).first().waitFor();
    await expectAccessible(page, `accessibility violations in ${name}`);
  }
}

test.describe.configure({ mode: 'default' });

test("the patient's tabs have no serious accessibility violation", async ({ openPhone, sample }) => {
  await expectAccessibleTabs(await openPhone(sample.patients.margaret), 'tab', PATIENT_TABS);
});

test("the clinician's tabs have no serious accessibility violation", async ({ openTablet, sample }) => {
  await expectAccessibleTabs(await openTablet(sample.clinicians.amara), 'link', CLINICIAN_TABS);
});

test("a record's tabs have no serious accessibility violation", async ({ openTablet, sample }) => {
  const tablet = await openTablet(sample.clinicians.amara, { path: `/patients/${sample.patients.margaret.id}` });

  await expectAccessibleTabs(tablet, 'tab', RECORD_TABS);
});
