import { useState } from 'react';

/** The value, or while it is undefined the one before: keeps a list on screen while a new search is read. */
export function useLatest<Value>(value: Value | undefined): Value | undefined {
  const [latest, setLatest] = useState(value);
  if (value !== undefined && value !== latest) setLatest(value);
  return value ?? latest;
}
