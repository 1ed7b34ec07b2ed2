// The tables as the newest migration leaves them. Instants are milliseconds
// since 1970, and days are YYYY-MM-DD.
import {
  customType,
  integer,
  sqliteTable,
  text
} from 'drizzle-orm/sqlite-core';
import type { Category } from '../capsules/categories';
import type { Outcome, PredictionCategory } from '../predictions/kinds';
import type { PlainMedia } from '../services/media';
import type { Adjustment, PhotoRole, ProjectType } from '../traveler/kinds';

/** The codec's output. */
const sealed = customType<{ data: Uint8Array }>({ dataType: () => 'blob' });

export const masterKey = sqliteTable('masterKey', {
  id: text().primaryKey(),
  checkValue: sealed().notNull()
});

export const settings = sqliteTable('settings', {
  biometricLock: integer({ mode: 'boolean' }).notNull(),
  dailyReminder: integer({ mode: 'boolean' }).notNull(),
  reminderTime: text().notNull(),
  premium: integer({ mode: 'boolean' }).notNull(),
  purchaseToken: text().notNull(),
  lastBackupAt: integer(),
  /** Whether the owner has been asked to let alerts through. */
  alertsOffered: integer({ mode: 'boolean' }).notNull()
});

export const drafts = sqliteTable('drafts', {
  id: text().primaryKey(),
  fields: sealed().notNull()
});

export const capsules = sqliteTable('capsules', {
  id: text().primaryKey(),
  category: text().$type<Category>().notNull(),
  templateId: text(),
  createdAt: integer().notNull(),
  unlockAt: integer().notNull(),
  openedAt: integer(),
  openedEarly: integer({ mode: 'boolean' }).notNull(),
  hasText: integer({ mode: 'boolean' }).notNull(),
  title: sealed().notNull(),
  body: sealed().notNull()
});

export const attachments = sqliteTable('attachments', {
  id: text().primaryKey(),
  /** A capsule's id, or that of the draft that will become it. */
  capsuleId: text().notNull(),
  position: integer().notNull(),
  kind: text().$type<PlainMedia['kind']>().notNull(),
  mime: text().notNull(),
  bytes: integer().notNull(),
  durationSec: integer(),
  file: text().notNull()
});

export const sealDays = sqliteTable('sealDays', {
  day: text().primaryKey()
});

export const projects = sqliteTable('projects', {
  id: text().primaryKey(),
  type: text().$type<ProjectType>().notNull(),
  targetDate: text().notNull(),
  createdAt: integer().notNull(),
  title: sealed().notNull()
});

export const projectPhotos = sqliteTable('projectPhotos', {
  id: text().primaryKey(),
  projectId: text().notNull(),
  role: text().$type<PhotoRole>().notNull(),
  addedAt: integer().notNull(),
  mime: text().notNull(),
  bytes: integer().notNull(),
  adjustment: text({ mode: 'json' }).$type<Adjustment>(),
  file: text().notNull()
});

/** The last alert scheduled for each project. Not included in backups. */
export const projectAlerts = sqliteTable('projectAlerts', {
  projectId: text().primaryKey(),
  targetDate: text().notNull(),
  fireAt: integer().notNull()
});

export const predictions = sqliteTable('predictions', {
  id: text().primaryKey(),
  category: text().$type<PredictionCategory>().notNull(),
  confidence: integer(),
  createdAt: integer().notNull(),
  revealAt: integer().notNull(),
  outcome: text().$type<Outcome>(),
  judgedAt: integer(),
  statement: sealed().notNull()
});
