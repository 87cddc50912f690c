export interface PhotoEdits {
  quarterTurns: number;
}
