import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Sql } from '../../src/db/sql';
import { openTestDatabase } from '../sqlite';
import { phone, system } from './state';

let folder: string | undefined;
export const databaseFile = (name: string) => path.join((folder ??= mkdtempSync(path.join(tmpdir(), 'phone-'))), name);

export function eraseDatabases(): void {
  if (folder) rmSync(folder, { recursive: true, force: true });
  folder = undefined;
}

/** As under SQLCipher, only a connection's first statement can give the key, and a file opens with no other. */
function unlock(name: string, statement: string): void {
  const key = /^PRAGMA key = "x'(\w+)'"$/.exec(statement)?.[1] ?? '';
  if ((phone.databases.get(name) ?? key) !== key) throw new Error('file is not a database');
  phone.databases.set(name, key);
}

/** Once the app is closed its calls never return, as if its process had ended. */
function connect(file: string): Sql {
  const database = openTestDatabase(databaseFile(file));
  let firstStatement: string | undefined;
  let closed = false;
  system.once('close', () => {
    closed = true;
    void database.closeAsync();
  });
  const calls = Object.entries(database).map(([name, call]) => [
    name,
    async (...args: unknown[]) => {
      if (closed) return new Promise(() => {});
      unlock(file, (firstStatement ??= String(args[0])));
      if (phone.diskFull && /\b(insert|update|delete)\b/i.test(String(args[0]))) {
        throw new Error('database or disk is full');
      }
      if (phone.beforeReadingRecords && String(args[0]).includes('group_concat')) {
        const fault = await phone.beforeReadingRecords;
        phone.beforeReadingRecords = undefined;
        if (fault) throw fault;
      }
      return call(...args);
    },
  ]);
  return Object.fromEntries(calls);
}

export const sqlite = {
  openDatabaseAsync: async (name: string) => connect(name),
  async deleteDatabaseAsync(name: string) {
    rmSync(databaseFile(name));
    phone.databases.delete(name);
  },
};

function keychainKey(key: string): string {
  if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid key provided to SecureStore: ${key}`);
  return key;
}

export const secureStore = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: jest.fn(async (key: string) => phone.keychain.get(keychainKey(key)) ?? null),
  setItemAsync: jest.fn(async (key: string, value: string) => void phone.keychain.set(keychainKey(key), value)),
  deleteItemAsync: jest.fn(async (key: string) => void phone.keychain.delete(keychainKey(key))),
};

export const asyncStorage = {
  getItem: jest.fn(async (key: string) => phone.storage.get(key) ?? null),
  setItem: jest.fn(async (key: string, value: string) => {
    if (phone.diskFull) throw new Error('database or disk is full');
    phone.storage.set(key, value);
  }),
  removeItem: async (key: string) => void phone.storage.delete(key),
  getAllKeys: async () => [...phone.storage.keys()],
};
