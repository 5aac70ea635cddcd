/** The props of the ConfirmationSheet that asks before unsaved input is discarded. */
export const DISCARD_QUESTION = {
  title: 'Discard your changes?',
  message: 'What you entered here has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};
