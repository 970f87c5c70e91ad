import { addMilliseconds, DAY_MS } from '../../src/time.js';

// Written for this sample. It is not clinical advice.
const TEMPLATES = {
  knee: {
    procedureName: 'Knee replacement',
    milestones: [
      [
        -3,
        'Get your home ready',
        'Clear rugs and cables from the floor, and put the things you use every day within easy reach. Ask someone to stay with you for the first few nights.',
      ],
      [
        1,
        'Stand and take your first steps',
        'A physiotherapist will help you up with a frame or crutches. Take your pain relief half an hour beforehand.',
      ],
      [
        7,
        'Bend your knee to 90 degrees',
        'Sit on a firm chair and slide your foot back as far as is comfortable. Hold for 5 seconds. Repeat 10 times, three times a day.',
      ],
      [
        12,
        'Have your wound checked',
        'A nurse will remove your clips or stitches. Phone us sooner if the wound becomes hot, red or starts to leak.',
      ],
      [
        16,
        'Walk outside for 10 minutes',
        'Take both crutches and choose level ground. Rest with your leg raised afterwards.',
      ],
      [
        28,
        'Move to one crutch',
        'Hold the crutch on the opposite side to your new knee. Go back to two if you start to limp.',
      ],
      [
        42,
        'Six-week review',
        'We will check how your knee moves and talk about driving. Bring any questions you have.',
      ],
      [
        84,
        'Return to your usual activities',
        'Try swimming, cycling or longer walks. Some swelling at the end of the day can last for several months.',
      ],
    ],
  },
  hip: {
    procedureName: 'Hip replacement',
    milestones: [
      [
        -7,
        'Practise with your crutches',
        'Try the stairs and getting out of a chair, so that both feel familiar afterwards.',
      ],
      [1, 'Walk with a frame', 'The ward team will help you. Little and often is best.'],
      [5, 'Wash and dress yourself', 'Sit down to dress, and start with the operated leg.'],
      [14, 'Have your wound checked', 'Keep the dressing dry until a nurse has seen it.'],
      [42, 'Six-week review', 'We will talk about driving and going back to work.'],
      [84, 'Walk for 30 minutes', 'Build up by a few minutes each week.'],
    ],
  },
  cataract: {
    procedureName: 'Cataract surgery',
    milestones: [
      [-1, 'Arrange a lift home', 'You will not be able to drive after the operation.'],
      [1, 'Start your eye drops', 'Wash your hands first, and follow the label on the bottle.'],
      [7, 'Stop wearing the shield at night', 'Carry on keeping soap and shampoo out of your eye.'],
      [42, 'See your optician', 'Your eye should now be settled enough for new glasses.'],
    ],
  },
};

const PLANS = [
  { completedCount: 4, day: 16, patient: 'margaret', template: 'knee' },
  { completedCount: 3, day: 10, patient: 'grace', template: 'hip' },
  { completedCount: 0, day: -4, patient: 'harold', template: 'cataract' },
];

const ASSIGNMENT_LEAD_DAYS = 10;

// The en-CA locale formats a date as YYYY-MM-DD.
const toCalendarDate = (instant) => instant.toLocaleDateString('en-CA', { timeZone: 'Europe/London' });

async function seedPlan({ clinicians, clock, now, patients }, templateId, { completedCount, day, patient: key }) {
  const patient = patients[key];
  const getTimeOfDay = (dayOffset) => addMilliseconds(now, (dayOffset - day) * DAY_MS);

  clock.setTime(getTimeOfDay(-ASSIGNMENT_LEAD_DAYS));

  const plan = await clinicians.amara.strictApi.post(`/patients/${patient.id}/recovery-plans`, {
    procedureDate: toCalendarDate(getTimeOfDay(0)),
    templateId,
  });

  for (const { dayOffset, id } of plan.milestones.slice(0, completedCount)) {
    clock.setTime(getTimeOfDay(dayOffset));
    await patient.strictApi.put(`/recovery-plans/${plan.id}/milestones/${id}/completion`, {
      completedAt: clock.now().toISOString(),
    });
  }
}

export async function seedRecovery(sample) {
  const templateIds = {};

  sample.clock.setTime(addMilliseconds(sample.now, -60 * DAY_MS));
  for (const [key, { milestones, procedureName }] of Object.entries(TEMPLATES)) {
    const template = await sample.clinicians.amara.strictApi.post('/recovery-templates', {
      milestones: milestones.map(([dayOffset, title, guidance]) => ({ dayOffset, guidance, title })),
      procedureName,
      teamId: sample.team.id,
    });

    templateIds[key] = template.id;
  }
  for (const plan of PLANS) {
    await seedPlan(sample, templateIds[plan.template], plan);
  }
}
