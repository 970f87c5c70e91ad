import { EnteredInErrorDialog } from './entered-in-error-dialog';
import { ReadingDetailsDialog } from './reading-details-dialog';
import { ReviewDialog } from './review-dialog';

const DIALOGS = { details: ReadingDetailsDialog, inError: EnteredInErrorDialog, review: ReviewDialog };

/**
 * `dialog` is `{ name, assignment, readings }`. Its readings are those on screen when it was opened, so one that
 * arrives while it is open is never part of the action.
 */
export function ReadingDialogs({ dialog, onChange, patient }) {
  const ActiveDialog = DIALOGS[dialog.name];

  return (
    <ActiveDialog
      assignment={dialog.assignment}
      patient={patient}
      readings={dialog.readings}
      onClose={() => onChange(null)}
      onSwitch={(name) => onChange({ ...dialog, name })}
    />
  );
}
