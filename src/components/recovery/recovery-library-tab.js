import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Button, QueryState } from '..';
import { t } from '../../i18n';
import { ROUTES } from '../../navigation/routes';
import {
  useDeleteRecoveryTemplateMutation,
  useGetRecoveryTemplateQuery,
  useListRecoveryTemplatesQuery,
} from '../../store/api/recovery-api';
import { LibraryList } from '../library/library-list';
import { describeTemplate } from './descriptions';
import { MilestoneTimeline, TimelineDialog } from './milestone-timeline';

export function NewTemplateButton({ teamId }) {
  const navigation = useNavigation();

  return (
    <Button
      isCompact
      icon="plus"
      label={t('recovery.library.create')}
      onPress={() => navigation.navigate(ROUTES.recoveryTemplateForm, { teamId })}
    />
  );
}

/** The milestones of a library template, with their dates when `procedureDate` is given. */
export function TemplateTimeline({ procedureDate, templateId }) {
  const query = useGetRecoveryTemplateQuery(templateId);

  return (
    <QueryState query={query}>{(template) => <MilestoneTimeline plan={{ ...template, procedureDate }} />}</QueryState>
  );
}

function TemplateLibrary({ teamId }) {
  const navigation = useNavigation();
  const query = useListRecoveryTemplatesQuery(teamId);
  const [deleteTemplate] = useDeleteRecoveryTemplateMutation();
  const [openTemplate, setOpenTemplate] = useState(null);

  const getRowProps = (template) => ({
    description: describeTemplate(template),
    name: template.procedureName,
    onEdit: () => navigation.navigate(ROUTES.recoveryTemplateForm, { templateId: template.id }),
    onOpen: () => setOpenTemplate(template),
    onRemove: () => deleteTemplate(template.id).unwrap(),
  });

  return (
    <>
      <LibraryList getRowProps={getRowProps} icon="walk" query={query} textKey="recovery.library" />
      {openTemplate ? (
        <TimelineDialog title={openTemplate.procedureName} onClose={() => setOpenTemplate(null)}>
          <TemplateTimeline templateId={openTemplate.id} />
        </TimelineDialog>
      ) : null}
    </>
  );
}

export const recoveryLibraryTab = { Action: NewTemplateButton, Content: TemplateLibrary };
