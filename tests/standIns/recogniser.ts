/** What the recogniser reads: "Gap", an empty string, or an error to fail with. */
export const reading = { next: 'Gap' as string | Error, beforeAnswer: async (_pictureUri: string) => {} };

export const sendsMetrics = false;

export async function recognise(pictureUri) {
  await reading.beforeAnswer(pictureUri);
  if (reading.next instanceof Error) throw reading.next;
  return reading.next;
}
