import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';
import { fileURLToPath } from 'node:url';

const MAIN = fileURLToPath(new URL('main.js', import.meta.url));

const emptyFolder = mkdtempSync(path.join(tmpdir(), 'jackfield-start-'));
after(() => rmSync(emptyFolder, { recursive: true }));

const NO_DATABASE = `postgres://jackfield@/jackfield?host=${emptyFolder}`;

for (const [what, name, value] of [
  ['no database address', 'DATABASE_URL', ' '],
  ['the address of another kind of database', 'DATABASE_URL', 'mysql://localhost/jackfield'],
  ['a database that is not running', 'DATABASE_URL', NO_DATABASE],
  ['a port that is no number', 'PORT', 'eighty'],
  ['a public address with no scheme', 'PUBLIC_URL', 'songs.example.com'],
  ['a file as media folder', 'MEDIA_DIR', MAIN],
  ['a quota with a unit', 'ACCOUNT_QUOTA_MB', '2 GB'],
  ['a proxy that is no address', 'TRUSTED_PROXIES', 'true'],
]) {
  test(`starting with ${what} fails with one line that names the setting`, () => {
    const env = { DATABASE_URL: NO_DATABASE, MEDIA_DIR: emptyFolder, [name]: value };

    const { status, stderr } = spawnSync(process.execPath, [MAIN], { env, encoding: 'utf8' });

    assert.equal(status, 1);
    assert.match(stderr, new RegExp(`^.*${name}.*\n$`));
  });
}
