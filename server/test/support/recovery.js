export function buildMilestones(count) {
  return Array.from({ length: count }, (_value, index) => ({
    dayOffset: index * 2,
    guidance: `Guidance for step ${index + 1}`,
    title: `Step ${index + 1}`,
  }));
}

export function createTemplate({ clinician, team }, fields) {
  return clinician.strictApi.post('/recovery-templates', {
    milestones: buildMilestones(3),
    procedureName: 'Knee replacement',
    teamId: team.id,
    ...fields,
  });
}

/** Assigns `template`, or a new one made of `fields`. The procedure is today unless `procedureDate` is given. */
export async function assignPlan(group, { procedureDate, template, ...fields } = {}) {
  return group.clinician.strictApi.post(`/patients/${group.patient.id}/recovery-plans`, {
    procedureDate: procedureDate ?? new Date().toLocaleDateString('en-CA'),
    templateId: (template ?? (await createTemplate(group, fields))).id,
  });
}

export function tickMilestone(patient, plan, index, completedAt = new Date().toISOString()) {
  return patient.api.put(`/recovery-plans/${plan.id}/milestones/${plan.milestones[index].id}/completion`, {
    completedAt,
  });
}

export async function listPlans(user, patient = user, search = '') {
  return (await user.strictApi.get(`/patients/${patient.id}/recovery-plans${search}`)).items;
}
