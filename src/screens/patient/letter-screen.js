import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useSelector } from 'react-redux';

import { Screen, Text } from '../../components';
import { FileActions } from '../../components/documents/file-actions';
import { LetterContent } from '../../components/letters/letter-content';
import { LetterState } from '../../components/letters/letter-state';
import { useLetter } from '../../hooks/use-letter';
import { useRuntime } from '../../hooks/use-runtime';
import { t } from '../../i18n';
import { ROUTES } from '../../navigation/routes';
import { buildReadMark, selectReadLetterIds } from '../../store/letters-slice';

/** Marks a letter read once its content is on screen. */
function useReadMark(letter) {
  const { queue } = useRuntime();
  const isFocused = useIsFocused();
  const readIds = useSelector(selectReadLetterIds);
  const markedIdRef = useRef(null);
  const unreadId = letter && isFocused && !letter.readAt && !readIds.has(letter.id) ? letter.id : null;

  useEffect(() => {
    if (unreadId && unreadId !== markedIdRef.current) {
      markedIdRef.current = unreadId;
      // A mark that cannot be stored leaves the letter unread until it is next opened.
      queue.enqueue(buildReadMark(unreadId)).catch(() => {});
    }
  }, [queue, unreadId]);
}

export function LetterScreen({ navigation, route: { params } }) {
  const result = useLetter(params.letterId);
  const { letter, loadFile } = result;

  useReadMark(letter);

  return (
    <Screen
      isPlain
      footer={letter ? <FileActions loadFile={loadFile} /> : null}
      title={t(`letters.kinds.${letter?.kind ?? 'letter'}`)}
    >
      {letter ? (
        <>
          <LetterContent letter={letter} onOpenPdf={() => navigation.navigate(ROUTES.letterPdf, params)} />
          <Text variant="detail">{t('letters.contactNotice')}</Text>
        </>
      ) : (
        <LetterState result={result} />
      )}
    </Screen>
  );
}
