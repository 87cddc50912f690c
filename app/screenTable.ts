import type { ComponentType } from 'react';

import type { Routes, ScreenProps } from '@/types/routes';

import { lazyScreen } from './lazyScreen';
import HomeScreen from './screens/HomeScreen';

export const screens = {
  Home: HomeScreen,
  AuditForm: lazyScreen(() => import('./screens/AuditFormScreen')),
  Overview: lazyScreen(() => import('./screens/OverviewScreen')),
  Question: lazyScreen(() => import('./screens/QuestionScreen')),
  Report: lazyScreen(() => import('./screens/ReportScreen')),
  OpenPoints: lazyScreen(() => import('./screens/OpenPointsScreen')),
  Notes: lazyScreen(() => import('./screens/NotesScreen')),
  Photos: lazyScreen(() => import('./screens/PhotosScreen')),
  Camera: lazyScreen(() => import('./screens/CameraScreen')),
  PhotoViewer: lazyScreen(() => import('./screens/PhotoViewerScreen')),
  PhotoEditor: lazyScreen(() => import('./screens/PhotoEditorScreen')),
  Documents: lazyScreen(() => import('./screens/DocumentsScreen')),
  DocumentViewer: lazyScreen(() => import('./screens/DocumentViewerScreen')),
  Catalogues: lazyScreen(() => import('./screens/CataloguesScreen')),
  Catalogue: lazyScreen(() => import('./screens/CatalogueScreen')),
  CatalogueEditor: lazyScreen(() => import('./screens/CatalogueEditorScreen')),
  ProductGroups: lazyScreen(() => import('./screens/ProductGroupsScreen')),
  Keywords: lazyScreen(() => import('./screens/KeywordsScreen')),
  Settings: lazyScreen(() => import('./screens/SettingsScreen')),
} satisfies { [Name in keyof Routes]: ComponentType<ScreenProps<Name>> };
