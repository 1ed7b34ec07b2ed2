import fs from 'node:fs';
import { screen } from '@testing-library/react-native';
import { sql } from 'drizzle-orm';
import { createPhone, sealCapsule } from '../support/phone';
import { heading, press, renderApp } from '../support/renderApp';

test('a first launch that fails offers Retry alone', async () => {
  const phone = createPhone({ keystore: 'dropsWrites' });
  renderApp(phone);
  await heading('Amberpost could not start');
  expect(screen.getAllByRole('button')).toHaveLength(1);
  phone.handset.set({ keystore: 'working' });
  await press('Retry');
  await heading('Timeline');
});

test('a partly damaged database offers Restore, and what is left', async () => {
  const phone = createPhone();
  const journal = await phone.open();
  await sealCapsule(journal);
  const [[page]] = await journal.read(db =>
    db.values(
      sql`SELECT rootpage FROM sqlite_schema WHERE name = 'predictions'`
    )
  );
  await journal.close();
  const path = `${phone.root}/documents/SQLite/journal-1.db`;
  fs.writeFileSync(
    path,
    fs.readFileSync(path).fill(0xff, (page - 1) * 4096, page * 4096)
  );

  renderApp(phone);
  await heading('Some capsules could not be read');
  expect(
    screen.getByRole('button', { name: 'Restore a backup' })
  ).toBeEnabled();
  await press('Open what is left');
  await press('Capsules', 'tab');
  await screen.findByRole('button', { name: /^To me, later/ });
});
