import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useSelector } from 'react-redux';

import { Screen, Text } from '../../components';
import { FileActions } from '../../components/documents/file-actions';
import { LetterContent } from '../../components/letters/letter-content';
import { LetterState } from '../../components/letters/letter-state';
import { useIsForeground } from '../../hooks/use-is-foreground';
import { useLetter } from '../../hooks/use-letter';
import { useLockState } from '../../hooks/use-lock-state';
import { useRuntime } from '../../hooks/use-runtime';
import { t } from '../../i18n';
import { ROUTES } from '../../navigation/routes';
import { buildReadMark, selectReadLetterIds } from '../../store/letters-slice';

// A letter can finish loading in the background or behind the lock.
function useIsVisible() {
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const lockState = useLockState();

  return isFocused && isForeground && !lockState?.isLocked;
}

/** Marks a letter read once its content is on screen. */
function useReadMark(letter) {
  const { queue } = useRuntime();
  const isVisible = useIsVisible();
  const readIds = useSelector(selectReadLetterIds);
  const markedIdRef = useRef(null);
  const unreadId = letter && isVisible && !letter.readAt && !readIds.has(letter.id) ? letter.id : null;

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
