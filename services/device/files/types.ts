/** A file on its way in or out. `name` is what the user sees. */
export interface LabelledFile {
  uri: string;
  name: string;
  mime: string;
}

export interface IncomingFile extends LabelledFile {
  size: number;
}
