import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { formatReadingWithUnit } from '../../domain/readings';
import { t } from '../../i18n';
import { ROUTES } from '../../navigation/routes';
import { selectMeasures, selectUnseenFlagIds } from '../../store/monitoring-slice';
import { Button } from '../button';
import { CareTeamContact } from '../care-team-contact';
import { Notice } from '../notice';

/** The out-of-range notice of each reading that the server flagged after the patient had left its screen. */
export function UnseenFlagNotices() {
  const navigation = useNavigation();
  const measures = useSelector(selectMeasures);
  const unseenFlagIds = useSelector(selectUnseenFlagIds);
  const notices = measures.flatMap(({ assignment, validReadings }) =>
    validReadings
      .filter(({ id }) => unseenFlagIds.includes(id))
      .map((reading) => (
        <Notice
          key={reading.id}
          isAlert
          message={t('monitoring.outOfRangeNotice')}
          title={`${assignment.label} ${formatReadingWithUnit(reading, assignment)}`}
          tone="warning"
        >
          <Button
            label={t('monitoring.viewReading')}
            variant="link"
            onPress={() =>
              navigation.navigate(ROUTES.readingDetail, { assignmentId: assignment.id, readingId: reading.id })
            }
          />
        </Notice>
      )),
  );

  return notices.length > 0 ? (
    <>
      {notices}
      <CareTeamContact />
    </>
  ) : null;
}
