import { recordAuditEvent } from '../audit/record.js';
import { errors } from '../errors/index.js';
import { attachFile, insertFile } from '../files/queries.js';
import { buildPdfName } from '../files/rules.js';
import { sendPdf } from '../files/send-pdf.js';
import { sendNeutralEmail } from '../notifications/neutral-email.js';
import { findUser, lockUser } from '../users/queries.js';
import { renderLetterPdf } from './letter-pdf.js';
import { findLetter, findSender, insertLetter } from './queries.js';
import { isReplay, parseLetterContent } from './rules.js';

export function createSendRoutes(context) {
  const { clock, config, database, events } = context;

  async function renderFile(letter) {
    return { content: await renderLetterPdf(letter, config.clinicTimeZone), fileName: buildPdfName(letter.title) };
  }

  /** Returns the id of the letter's PDF. It is rendered once, so a later change of name never alters a sent letter. */
  async function storePdf(transaction, actor, letter) {
    if (letter.fileId) {
      await attachFile(transaction, letter.fileId, actor.teamIds);
      return letter.fileId;
    }

    const file = { ...(await renderFile(letter)), isAttached: true, teamId: letter.teamId, uploadedAt: letter.sentAt };

    return (await insertFile(transaction, file)).id;
  }

  async function storeLetter(transaction, { actor, content, id, recipient }) {
    if (recipient.status === 'revoked') {
      throw errors.letterRecipientRevoked(`patient ${recipient.id} has status revoked`);
    }

    const now = clock.now();
    const sender = await findSender(transaction, actor, recipient);
    const letter = await insertLetter(transaction, actor, {
      ...content,
      authorId: actor.id,
      authorName: sender.authorName,
      fileId: await storePdf(transaction, actor, { ...content, ...sender, recipient, sentAt: now }),
      hasAttachment: Boolean(content.fileId),
      id,
      patientId: recipient.id,
      sentAt: now,
      teamName: sender.teamName,
    });

    if (!letter) {
      throw errors.idConflict(`id ${id} belongs to a letter to another patient`);
    }
    await recordAuditEvent(transaction, { action: 'letters.sent', actor, now, patientId: recipient.id });
    return letter;
  }

  return {
    async previewLetter({ actor, body, patient }, response) {
      const content = parseLetterContent(body);
      const [recipient, sender] = await Promise.all([
        findUser(database, patient.id),
        findSender(database, actor, patient),
      ]);

      sendPdf(response, await renderFile({ ...content, ...sender, recipient, sentAt: clock.now() }));
    },

    async sendLetter({ actor, body, patient }, response) {
      const { id } = body;
      const content = parseLetterContent(body);
      const { isNew, letter } = await database.runTransaction(async (transaction) => {
        // The lock makes a retry wait for the request that it repeats.
        const recipient = await lockUser(transaction, patient.id);
        const storedLetter = id && (await findLetter(transaction, actor, id));

        return storedLetter?.patientId === patient.id
          ? { isNew: false, letter: storedLetter }
          : { isNew: true, letter: await storeLetter(transaction, { actor, content, id, recipient }) };
      });

      if (isNew) {
        events.publishToRecord(patient, { letterId: letter.id, type: 'letter.sent' });
        sendNeutralEmail(context, patient.id, 'letter');
      } else if (!isReplay(content, letter)) {
        throw errors.letterAlreadySent(`id ${id} belongs to a letter with other content`);
      }
      response.status(isNew ? 201 : 200).json(letter);
    },
  };
}
