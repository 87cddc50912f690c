export interface KeyListenerProps {
  /** A key pressed outside any field, named as in the DOM. Returns whether it was used. */
  onKey: (key: string) => boolean;
  /** A small letter pressed with Alt outside any field. A phone cannot tell of Alt, and never calls it. */
  onCommand?: (letter: string) => boolean;
  /** A field has the cursor now, and all keys pressed before that have been told. */
  onFieldFocus?: () => void;
  /** Ctrl+Enter, which works in a field too. */
  onSubmit: () => void;
}
