import type { Sql } from '../sql';

/** Statements, or a function where rows have to be worked on. Foreign keys are off meanwhile, so nothing cascades. */
export type MigrationStep = string | ((sql: Sql) => Promise<void>);

/** A subject's tables: for each database version that changed them, the step to it. A released step never changes. */
export type Schema = Partial<Record<number, MigrationStep>>;
