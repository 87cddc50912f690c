import type { NativeStackScreenProps } from '@react-navigation/native-stack';

/** Parameters are plain strings, so that they survive in the browser's address. */
export type Routes = {
  Home: undefined;
  AuditForm: { auditId?: string } | undefined;
  Overview: { auditId: string };
  /** `slot` is a slot's key; without one the screen opens at the place last worked on. */
  Question: { auditId: string; slot?: string; filter?: string };
  Report: { auditId: string };
  AuditPlan: { auditId: string };
  Meeting: { auditId: string };

  OpenPoints: { auditId: string };
  EvidenceCamera: { pointId: string };
  Notes: { auditId: string };

  Photos: { auditId: string };
  Camera: { auditId: string; questionId?: string; scope?: string; pointId?: string };
  PhotoViewer: { auditId: string; photoId: string };
  PhotoEditor: { auditId: string; photoId: string };

  Documents: { auditId?: string } | undefined;
  /** A document, or a point's evidence. */
  DocumentViewer: { documentId: string };

  Suppliers: undefined;
  Supplier: { supplierId: string };
  AllPoints: { only?: 'overdue' } | undefined;

  Catalogues: undefined;
  Catalogue: { familyId: string };
  CatalogueEditor: { familyId?: string } | undefined;
  ProductGroups: undefined;
  Keywords: { auditId?: string } | undefined;

  Settings: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
