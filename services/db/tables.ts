import type { Answer, EarlierAnswer } from '@/domain/audits/answer';
import type { Audit } from '@/domain/audits/audit';
import type { SlotRef } from '@/domain/audits/slots';
import type { CatalogueElement, CatalogueHead, Question } from '@/domain/catalogues/catalogue';
import type { Change } from '@/domain/changes/change';
import type { AuditDocument, DocumentLink } from '@/domain/documents/document';
import type { Ink } from '@/domain/ink/ink';
import type { Signature } from '@/domain/ink/signature';
import type { Note } from '@/domain/notes/note';
import type { Blackout } from '@/domain/photos/blackout';
import type { Photo, Shot } from '@/domain/photos/photo';
import type { Tag } from '@/domain/keywords/keywordIndex';
import type { Evidence, PointPhoto } from '@/domain/points/attachments';
import type { PointEvent } from '@/domain/points/history';
import type { OpenPoint, ShownPoint } from '@/domain/points/point';
import type { ReportPicture, ReportVersion } from '@/domain/report/signed/version';
import type { ProcessStep, ProductGroup } from '@/domain/steps/productGroup';
import type { StoredImage } from '@/types/storedImage';
import type { Instant } from '@/types/time';

import { table } from './table';

interface CataloguePart {
  catalogueId: string;
  position: number;
}

export type AnswerRow = Answer & SlotRef & { auditId: string; updatedAt: Instant };
export type EarlierAnswerRow = EarlierAnswer & SlotRef & { auditId: string };

export const catalogues = table<CatalogueHead>('catalogues', { json: ['wording'], flags: ['builtIn', 'downgrade'] });

export const elements = table<Omit<CatalogueElement, 'questions'> & CataloguePart>('elements', {
  json: ['group', 'wording'],
});

export const questions = table<Question & CataloguePart & { elementId: string }>('questions', {
  json: ['tracks', 'wording'],
  flags: ['isStar'],
});

export const tags = table<Tag>('tags');
export const productGroups = table<Omit<ProductGroup, 'steps'>>('productGroups', { flags: ['archived'] });

export const processSteps = table<ProcessStep & { groupId: string; position: number }>('processSteps', {
  flags: ['archived'],
});

export const audits = table<Audit>('audits', {
  json: ['elements', 'tracks', 'steps', 'onlySlots', 'history', 'scopeResults'],
  flags: ['incomplete'],
});

export const auditPlans = table<{ auditId: string; timetable: string }>('auditPlans', { key: ['auditId'] });

export const answers = table<AnswerRow>('answers', {
  json: ['evidence'],
  flags: ['notEvaluated', 'notYetDue', 'flagged'],
  key: ['auditId', 'questionId', 'scope'],
});

export const earlierAnswers = table<EarlierAnswerRow>('earlierAnswers', { flags: ['notEvaluated', 'notYetDue'] });
export const openPoints = table<OpenPoint>('openPoints', { json: ['origin'] });
export const shownPoints = table<ShownPoint>('shownPoints', { json: ['former'], key: ['auditId', 'pointId'] });
export const pointEvents = table<PointEvent>('pointEvents', { json: ['changes'] });
export const pointEvidence = table<Evidence>('pointEvidence');
export const pointPhotos = table<PointPhoto>('pointPhotos', { key: ['photoId'] });
export const notes = table<Note>('notes');
export const inks = table<Ink>('inks');
export const signatures = table<Signature>('signatures');
export const logos = table<StoredImage & { id: string }>('logos');
export const reportVersions = table<ReportVersion>('reportVersions');
export const reportPictures = table<ReportPicture>('reportPictures', { json: ['edits'] });
export const photos = table<Photo>('photos', { json: ['edits'], flags: ['inReport'] });
export const blackouts = table<Blackout>('blackouts', { json: ['marks'] });
export const shots = table<Shot>('shots', { flags: ['cleaned'] });
export const documents = table<AuditDocument>('documents', { flags: ['inReport'] });
export const documentLinks = table<DocumentLink>('documentLinks');
export const changes = table<Change>('changes', { json: ['seen'], key: ['tableName', 'rowKey', 'field'] });
