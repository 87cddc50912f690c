import type { ReactNode } from 'react';

/** The report's three signature lines. */
export function SignaturePanel(): ReactNode {
  return null;
}
