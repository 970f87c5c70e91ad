import { addMilliseconds, DAY_MS, HOUR_MS } from '../../src/time.js';
import { uploadSamplePdf } from '../sample-pdf.js';

const REVIEW_BODY = `Dear Mrs Hughes,

It was good to see you today, two weeks after your right knee replacement. Your wound is healing well and the clips have been taken out. You can now bend your knee to 90°.

What happens next:
• Keep doing your exercises three times a day.
• Keep using both crutches outdoors until your physiotherapist says otherwise.
• Record your blood pressure each morning and evening.

We will see you again at six weeks. If your calf becomes painful or swollen, or the wound becomes red or starts to leak, phone us the same day.

Yours sincerely,`;

const OPENING_HOURS_BODY = `From next month the clinic opens at 8am on Tuesdays and Thursdays, so that you can book an earlier appointment.

Our phone number is the same. We still check readings from Monday to Friday, 9am to 5pm.`;

const CARE_PLAN_PARAGRAPHS = [
  'This plan covers the first six weeks after your knee replacement.',
  'Moving: walk a little every hour during the day, and do your exercises three times a day.',
  'Swelling: rest with your leg raised, and use a wrapped ice pack for up to 20 minutes.',
  'Your wound: keep the dressing dry until it is checked at two weeks.',
  'Medicines: take them as your discharge letter describes.',
];

export async function seedLetters({ clinicians: { amara, james }, clock, now, patients: { margaret, sian, tomasz } }) {
  async function sendLetter(author, patient, { dayCount, isRead = true, ...letter }) {
    clock.setTime(addMilliseconds(now, -dayCount * DAY_MS - HOUR_MS));

    const { id } = await author.strictApi.post(`/patients/${patient.id}/letters`, letter);

    if (isRead) {
      clock.advanceTime(3 * HOUR_MS);
      await patient.strictApi.post(`/letters/${id}/read`);
    }
  }

  const openingHours = { body: OPENING_HOURS_BODY, dayCount: 20, kind: 'update', title: 'New clinic opening hours' };

  await sendLetter(james, margaret, openingHours);
  await sendLetter(james, tomasz, openingHours);
  await sendLetter(james, sian, { ...openingHours, isRead: false });
  await sendLetter(amara, margaret, {
    body: 'Here is the care plan that we talked through before you went home. Please share it with anyone who helps you.',
    dayCount: 14,
    fileId: (await uploadSamplePdf(amara, 'Knee replacement care plan', CARE_PLAN_PARAGRAPHS)).id,
    kind: 'care_plan',
    title: 'Your knee care plan',
  });
  await sendLetter(amara, margaret, {
    body: REVIEW_BODY,
    dayCount: 0,
    isRead: false,
    kind: 'letter',
    title: 'Your two-week review',
  });
}
