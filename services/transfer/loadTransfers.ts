/** Several screens offer transfers, and whatever they share would otherwise be loaded at every start. */
export const loadTransfers = (): Promise<typeof import('./transfers')> => import('./transfers');
