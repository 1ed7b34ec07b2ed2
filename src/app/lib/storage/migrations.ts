/**
 * Entry `n` takes the database from `user_version` n to n + 1. A released
 * entry never changes: add the next one, and update schema.ts to match.
 */
export const MIGRATIONS: string[][] = [
  // Version 1
  [
    `CREATE TABLE masterKey (
      id TEXT PRIMARY KEY NOT NULL,
      checkValue BLOB NOT NULL
    )`,
    `CREATE TABLE settings (
      biometricLock INTEGER NOT NULL DEFAULT 0,
      dailyReminder INTEGER NOT NULL DEFAULT 0,
      reminderTime TEXT NOT NULL DEFAULT '20:00',
      premium INTEGER NOT NULL DEFAULT 0,
      purchaseToken TEXT NOT NULL DEFAULT '',
      lastBackupAt INTEGER,
      alertsOffered INTEGER NOT NULL DEFAULT 0
    )`,
    'INSERT INTO settings DEFAULT VALUES',
    'CREATE TABLE drafts (id TEXT PRIMARY KEY NOT NULL, fields BLOB NOT NULL)',
    // The body comes last, so that lists never read its overflow pages.
    `CREATE TABLE capsules (
      id TEXT PRIMARY KEY NOT NULL,
      category TEXT NOT NULL,
      templateId TEXT,
      createdAt INTEGER NOT NULL,
      unlockAt INTEGER NOT NULL,
      openedAt INTEGER,
      openedEarly INTEGER NOT NULL,
      hasText INTEGER NOT NULL,
      title BLOB NOT NULL,
      body BLOB NOT NULL
    )`,
    `CREATE INDEX capsulesUnopened ON capsules (unlockAt, id)
      WHERE openedAt IS NULL`,
    'CREATE INDEX capsulesCreated ON capsules (createdAt)',
    `CREATE TABLE attachments (
      id TEXT PRIMARY KEY NOT NULL,
      capsuleId TEXT NOT NULL,
      position INTEGER NOT NULL,
      kind TEXT NOT NULL,
      mime TEXT NOT NULL,
      bytes INTEGER NOT NULL,
      durationSec INTEGER,
      file TEXT NOT NULL UNIQUE
    )`,
    'CREATE INDEX attachmentsInOrder ON attachments (capsuleId, position)',
    'CREATE TABLE sealDays (day TEXT PRIMARY KEY NOT NULL) WITHOUT ROWID',
    `CREATE TABLE projects (
      id TEXT PRIMARY KEY NOT NULL,
      type TEXT NOT NULL,
      targetDate TEXT NOT NULL,
      createdAt INTEGER NOT NULL,
      title BLOB NOT NULL
    )`,
    `CREATE TABLE projectPhotos (
      id TEXT PRIMARY KEY NOT NULL,
      projectId TEXT NOT NULL REFERENCES projects (id),
      role TEXT NOT NULL,
      addedAt INTEGER NOT NULL,
      mime TEXT NOT NULL,
      bytes INTEGER NOT NULL,
      adjustment TEXT,
      file TEXT NOT NULL UNIQUE,
      UNIQUE (projectId, role)
    )`,
    `CREATE TABLE predictions (
      id TEXT PRIMARY KEY NOT NULL,
      category TEXT NOT NULL,
      confidence INTEGER,
      createdAt INTEGER NOT NULL,
      revealAt INTEGER NOT NULL,
      outcome TEXT,
      judgedAt INTEGER,
      statement BLOB NOT NULL
    )`
  ],
  // Version 2
  [
    `CREATE TABLE projectAlerts (
      projectId TEXT PRIMARY KEY NOT NULL
        REFERENCES projects (id) ON DELETE CASCADE,
      targetDate TEXT NOT NULL,
      fireAt INTEGER NOT NULL
    )`
  ]
];
