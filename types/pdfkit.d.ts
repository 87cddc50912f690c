declare module 'pdfkit/output' {
  /** Resolves once the document has been ended. */
  export function toBlob(document: PDFKit.PDFDocument): Promise<Blob>;
}
