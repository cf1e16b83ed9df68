import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { z } from 'zod';
import { StartupError } from './errors.js';
import { MEGABYTE } from './limits.js';

const DEFAULT_MEDIA_DIR = fileURLToPath(new URL('../media', import.meta.url));

const webAddress = z.url({ protocol: /^https?$/ }).transform((text) => new URL(text));
const proxyAddress = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);
const listOf = (item) =>
  z
    .string()
    .transform((text) => text.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(item))
    .default([]);

/** The server's settings from environment variables. A blank variable counts as unset. */
export function readSettings(environment) {
  function read(name, schema, expected) {
    const { success, data } = schema.safeParse(environment[name]?.trim() || undefined);
    if (!success) throw new StartupError(`Set ${name} to ${expected}.`);
    return data;
  }

  return {
    databaseUrl: read(
      'DATABASE_URL',
      z.string().regex(/^postgres(ql)?:\/\//),
      'the address of a PostgreSQL database, such as postgres://user:password@localhost/jackfield'
    ),
    host: read('HOST', z.union([z.hostname(), z.ipv6()]).default('0.0.0.0'), 'a local address'),
    port: read('PORT', z.coerce.number().int().min(0).max(65535).default(4000), 'a port number'),
    publicUrl: read(
      'PUBLIC_URL',
      webAddress.transform((url) => url.origin + url.pathname.replace(/\/+$/, '')).optional(),
      'the address that listeners use, such as https://songs.example.com'
    ),
    // npm runs a workspace's script inside its folder; INIT_CWD is where the command was typed.
    mediaDir: path.resolve(
      environment.INIT_CWD ?? '',
      read('MEDIA_DIR', z.string().default(DEFAULT_MEDIA_DIR), 'a folder')
    ),
    quotaBytes:
      MEGABYTE *
      read('ACCOUNT_QUOTA_MB', z.coerce.number().positive().default(2000), 'a number above 0'),
    trustedProxies: read(
      'TRUSTED_PROXIES',
      listOf(proxyAddress),
      'IP addresses or ranges, such as 127.0.0.1,10.0.0.0/8'
    ),
    corsOrigins: read(
      'CORS_ORIGINS',
      listOf(webAddress.transform((url) => url.origin)),
      'web origins, such as http://localhost:8081'
    ),
  };
}
