import { pipeline } from 'node:stream/promises';

import { recordAuditEvent } from '../audit/record.js';
import { findUser } from '../users/queries.js';
import { generateCsv } from './csv.js';
import { generateFhirBundle } from './fhir.js';
import { iterateReadingBatches } from './queries.js';

const FORMATS = {
  csv: { contentType: 'text/csv', fileName: 'readings.csv', generateFile: generateCsv },
  fhir: { contentType: 'application/fhir+json', fileName: 'readings.json', generateFile: generateFhirBundle },
};

function ignoreCancelledDownload(error) {
  if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') {
    throw error;
  }
}

export function createExportRoutes({ clock, config, database }) {
  return {
    async exportReadings({ actor, patient: { id: patientId }, query }, response) {
      const { contentType, fileName, generateFile } = FORMATS[query.format];
      const now = clock.now();
      const patient = await findUser(database, patientId);
      const timeZone = patient.timeZone ?? config.clinicTimeZone;
      const batches = iterateReadingBatches(database, patientId, query.from && new Date(query.from));

      await recordAuditEvent(database, { action: 'readings.exported', actor, now, patientId });
      response.attachment(fileName).type(`${contentType}; charset=utf-8`);

      // A failure part of the way destroys the response, so a partial file never looks complete.
      await pipeline(generateFile({ batches, now, patient, timeZone }), response).catch(ignoreCancelledDownload);
    },
  };
}
