import express from 'express';

import { authorizeTeamAccess } from '../access/authorization.js';
import { errors } from '../errors/index.js';
import { findFile, insertFile } from './queries.js';
import { assertIsPdf, buildPdfName, MAX_FILE_BYTES } from './rules.js';
import { sendPdf } from './send-pdf.js';

const parseRawBody = express.raw({ limit: MAX_FILE_BYTES, type: '*/*' });

const createSizeError = () => errors.fileTooLarge(`request body exceeds ${MAX_FILE_BYTES} bytes`);

// The team and the declared length are checked first, so that a refusal does not wait for the upload.
function readUpload(request, response, next) {
  authorizeTeamAccess(request.actor, request.params.teamId);
  if (Number(request.get('Content-Length')) > MAX_FILE_BYTES) {
    throw createSizeError();
  }
  parseRawBody(request, response, (error) => next(error?.type === 'entity.too.large' ? createSizeError() : error));
}

export function createFileRoutes({ clock, database }) {
  async function storeUpload({ body: content, params: { teamId }, query }, response) {
    assertIsPdf(content);

    const file = { content, fileName: buildPdfName(query.fileName ?? ''), teamId, uploadedAt: clock.now() };

    response.status(201).json(await insertFile(database, file));
  }

  return {
    // An attached file is served only by its record, which has its own authorisation and audit.
    async getUploadedFile({ actor, params: { fileId } }, response) {
      const file = await findFile(database, fileId);

      authorizeTeamAccess(actor, file?.isAttached ? undefined : file?.teamId);
      sendPdf(response, file);
    },

    uploadFile: [readUpload, storeUpload],
  };
}
