import { LetterSync } from '../../components/letters/letter-sync';
import { LetterFormScreen } from '../../screens/clinician/letter-form-screen';
import { SentLetterScreen } from '../../screens/clinician/sent-letter-screen';
import { LetterScreen } from '../../screens/patient/letter-screen';
import { LettersScreen } from '../../screens/patient/letters-screen';
import { LetterPdfScreen } from '../../screens/shared/letter-pdf-screen';
import { ROUTES } from '../routes';

export const lettersFeature = {
  clinicianScreens: [
    { component: LetterFormScreen, name: ROUTES.letterForm, path: 'patients/:patientId/letters/new' },
    { component: SentLetterScreen, name: ROUTES.letter, path: 'patients/:patientId/letters/:letterId' },
    { component: LetterPdfScreen, name: ROUTES.letterPdf, path: 'patients/:patientId/letters/:letterId/pdf' },
  ],
  patientComponents: [LetterSync],
  patientScreens: [
    { component: LettersScreen, name: ROUTES.letters, path: 'letters' },
    { component: LetterScreen, name: ROUTES.letter, path: 'letters/:letterId' },
    { component: LetterPdfScreen, name: ROUTES.letterPdf, path: 'letters/:letterId/pdf' },
  ],
};
