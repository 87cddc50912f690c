import type { ComponentType } from 'react';

import type { Routes, ScreenProps } from '@/types/routes';

import AllPointsScreen from './screens/AllPointsScreen';
import AuditFormScreen from './screens/AuditFormScreen';
import AuditPlanScreen from './screens/AuditPlanScreen';
import CameraScreen from './screens/CameraScreen';
import CatalogueEditorScreen from './screens/CatalogueEditorScreen';
import CatalogueScreen from './screens/CatalogueScreen';
import CataloguesScreen from './screens/CataloguesScreen';
import DocumentViewerScreen from './screens/DocumentViewerScreen';
import DocumentsScreen from './screens/DocumentsScreen';
import EvidenceCameraScreen from './screens/EvidenceCameraScreen';
import HomeScreen from './screens/HomeScreen';
import KeywordsScreen from './screens/KeywordsScreen';
import MeetingScreen from './screens/MeetingScreen';
import NotesScreen from './screens/NotesScreen';
import OpenPointsScreen from './screens/OpenPointsScreen';
import OverviewScreen from './screens/OverviewScreen';
import PhotoEditorScreen from './screens/PhotoEditorScreen';
import PhotoViewerScreen from './screens/PhotoViewerScreen';
import PhotosScreen from './screens/PhotosScreen';
import ProductGroupsScreen from './screens/ProductGroupsScreen';
import QuestionScreen from './screens/QuestionScreen';
import ReportScreen from './screens/ReportScreen';
import SettingsScreen from './screens/SettingsScreen';
import SupplierScreen from './screens/SupplierScreen';
import SuppliersScreen from './screens/SuppliersScreen';

/** Functions, so that a screen's modules run when it first opens and not at the start. */
export const screens = {
  Home: () => HomeScreen,
  AuditForm: () => AuditFormScreen,
  Overview: () => OverviewScreen,
  Question: () => QuestionScreen,
  Report: () => ReportScreen,
  AuditPlan: () => AuditPlanScreen,
  Meeting: () => MeetingScreen,
  OpenPoints: () => OpenPointsScreen,
  EvidenceCamera: () => EvidenceCameraScreen,
  Notes: () => NotesScreen,
  Photos: () => PhotosScreen,
  Camera: () => CameraScreen,
  PhotoViewer: () => PhotoViewerScreen,
  PhotoEditor: () => PhotoEditorScreen,
  Documents: () => DocumentsScreen,
  DocumentViewer: () => DocumentViewerScreen,
  Suppliers: () => SuppliersScreen,
  Supplier: () => SupplierScreen,
  AllPoints: () => AllPointsScreen,
  Catalogues: () => CataloguesScreen,
  Catalogue: () => CatalogueScreen,
  CatalogueEditor: () => CatalogueEditorScreen,
  ProductGroups: () => ProductGroupsScreen,
  Keywords: () => KeywordsScreen,
  Settings: () => SettingsScreen,
} satisfies { [Name in keyof Routes]: () => ComponentType<ScreenProps<Name>> };
