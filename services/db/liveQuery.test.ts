import { readPreferences, setPreference } from '@/services/settings';
import { freshDevice, restartApp } from '@/tests/support/device';

import { closeDatabase, openDatabase, read, write } from './database';
import { liveQuery } from './liveQuery';

const preferences = liveQuery(readPreferences);
const queueDrained = () => read(async () => {});

async function nextView() {
  const first = preferences.get();
  const stop = preferences.subscribe(() => {});
  await queueDrained();
  const later = preferences.get();
  stop();
  return { first, later };
}

beforeEach(freshDevice);

test('a query asked while the database opens waits for it', async () => {
  await setPreference('language', 'de');
  await closeDatabase();
  void openDatabase();
  expect((await nextView()).later.value.language).toBe('de');
});

test('a result that nobody waited for is not shown later', async () => {
  void setPreference('language', 'de');
  preferences.subscribe(() => {})();
  await setPreference('language', 'en');
  expect(await nextView()).toEqual({ first: {}, later: { value: expect.objectContaining({ language: 'en' }) } });
});

test('nor is a failure', async () => {
  void closeDatabase();
  preferences.subscribe(() => {})();
  await restartApp();
  expect((await nextView()).first).toEqual({});
});

describe('whatever the spelling', () => {
  const SCHEMA = `
    CREATE TABLE parents (id INTEGER PRIMARY KEY);
    CREATE TABLE children (parent INTEGER REFERENCES parents ON DELETE CASCADE, name TEXT);
    CREATE INDEX childNames ON children (name);
    CREATE TABLE births (name TEXT);
    CREATE TABLE others (name TEXT);
    CREATE VIEW family AS SELECT name FROM parents JOIN children ON parent = id;
    CREATE TRIGGER birth AFTER INSERT ON children BEGIN INSERT INTO births VALUES (NEW.name); END;
    INSERT INTO parents VALUES (1);
    INSERT INTO children VALUES (1, 'a');`;
  const ADD = "INSERT INTO children VALUES (1, 'b')";

  async function follow(text: string) {
    await write((sql) => sql.script(SCHEMA));
    const query = jest.fn(async (sql) => (await sql.all(text)).map(({ name }) => name).join());
    const live = liveQuery(query);
    const stop = live.subscribe(() => {});
    await queueDrained();
    return { query, live, stop };
  }

  async function commit(text: string) {
    await write((sql) => sql.run(text));
    await queueDrained();
  }

  test.each([
    ['lower case', 'select name from CHILDREN', "insert into Children values (1, 'b')", 'a,b'],
    ['a comma join', 'SELECT name FROM parents, children', ADD, 'a,b'],
    ['quoted names', 'SELECT name FROM main."children"', "UPDATE OR IGNORE [children] SET name = 'b'", 'b'],
    ['an index alone', "SELECT name FROM children WHERE name > 'a'", ADD, 'b'],
    ['a view', 'SELECT name FROM family', ADD, 'a,b'],
    ['a cascade', 'SELECT name FROM children', 'WITH one AS (SELECT 1) DELETE FROM parents WHERE id IN one', ''],
    ['a trigger', 'SELECT name FROM births', ADD, 'a,b'],
    ['an emptied table', 'SELECT name FROM births', 'DELETE FROM births', ''],
  ])('a query follows a change through %s', async (_, text, change, expected) => {
    const { live, stop } = await follow(text);
    await commit(change);
    expect(live.get()).toEqual({ value: expected });
    stop();
  });

  test('a change elsewhere reads nothing again', async () => {
    const { query, stop } = await follow('SELECT name FROM family');
    await commit('INSERT INTO others SELECT name FROM children');
    await commit('DELETE FROM others');
    expect(query).toHaveBeenCalledTimes(1);
    stop();
  });

  test('a retained result catches up when it is viewed again, and is dropped with its last holder', async () => {
    const { query, live, stop } = await follow('SELECT name FROM family');
    const release = live.retain();
    stop();
    await commit(ADD);
    await commit('DELETE FROM others');
    expect(live.get()).toEqual({ value: 'a' });

    const stopAgain = live.subscribe(() => {});
    await queueDrained();
    expect(liveQuery(query).get()).toEqual({ value: 'a,b' });

    stopAgain();
    release();
    await commit(ADD);
    expect(live.get()).toEqual({});
    expect(query).toHaveBeenCalledTimes(2);
  });
});
