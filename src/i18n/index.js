import { createInstance } from 'i18next';

import { accessLog } from './en/access-log';
import { activation } from './en/activation';
import { appointments } from './en/appointments';
import { auth } from './en/auth';
import { call } from './en/call';
import { common } from './en/common';
import { home } from './en/home';
import { letters } from './en/letters';
import { monitoring } from './en/monitoring';
import { navigation } from './en/navigation';
import { patients } from './en/patients';
import { questionnaires } from './en/questionnaires';
import { readingsExport } from './en/readings-export';
import { readingsReview } from './en/readings-review';
import { recovery } from './en/recovery';
import { resources } from './en/resources';
import { selfManagement } from './en/self-management';
import { settings } from './en/settings';
import { sync } from './en/sync';
import { team } from './en/team';
import { worklist } from './en/worklist';

const translation = {
  accessLog,
  activation,
  appointments,
  auth,
  call,
  common,
  home,
  letters,
  monitoring,
  navigation,
  patients,
  questionnaires,
  readingsExport,
  readingsReview,
  recovery,
  resources,
  selfManagement,
  settings,
  sync,
  team,
  worklist,
};

const i18n = createInstance();

i18n.init({
  initAsync: false,
  // React renders text, so nothing is escaped here.
  interpolation: { escapeValue: false },
  lng: 'en',
  missingKeyHandler: (_languages, _namespace, key) => console.error(`translation key ${key} is missing`),
  resources: { en: { translation } },
  saveMissing: true,
});

export const t = i18n.t;
