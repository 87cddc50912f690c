export interface KeyListenerProps {
  /** A key pressed outside any field, named as in the DOM. Returns whether it was used. */
  onKey: (key: string) => boolean;
  /** Ctrl+Enter, which works in a field too. */
  onSubmit: () => void;
}
