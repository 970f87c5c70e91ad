import { useState } from 'react';

import { Button, CardList, ListRow, Notice } from '..';
import { t } from '../../i18n';
import { TeamDetailsDialog } from './team-details-dialog';

export function TeamDetailsCard({ team }) {
  const [isEditing, setIsEditing] = useState(false);
  const startEditing = () => setIsEditing(true);

  return (
    <>
      {team.phone ? (
        <CardList>
          <ListRow
            icon="account-group-outline"
            subtitle={[team.phone, team.monitoringHours].filter(Boolean).join(' · ')}
            title={team.name}
            trailing={
              <Button
                isCompact
                icon="pencil-outline"
                label={t('team.details.edit')}
                variant="tonal"
                onPress={startEditing}
              />
            }
          />
        </CardList>
      ) : (
        <Notice message={t('team.details.missingMessage')} title={t('team.details.missingTitle')} tone="warning">
          <Button isCompact label={t('team.details.add')} variant="link" onPress={startEditing} />
        </Notice>
      )}
      {isEditing ? <TeamDetailsDialog team={team} onClose={() => setIsEditing(false)} /> : null}
    </>
  );
}
