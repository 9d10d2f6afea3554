import { z } from 'zod';

import { MemoryStorage } from '../../test/MemoryStorage';
import { defineCollection, defineRecord } from './records';

const counts = defineCollection('count', z.number());

test('stores a record with its format version', async () => {
  const storage = new MemoryStorage();
  await defineRecord('name', z.string()).write(storage, 'Norvia');
  expect(storage.items.get('name')).toBe('{"version":1,"data":"Norvia"}');
});

test.each([
  ['truncated JSON', '{"version":1,"da'],
  ['no envelope', 'null'],
  ['a wrong shape', '{"version":1,"data":"two"}'],
  ['an unknown version', '{"version":99,"data":2}'],
])('a record with %s loses only itself', async (_description, text) => {
  const storage = new MemoryStorage();
  await counts.getRecord('first').write(storage, 1);
  await storage.setItem('count/second', text);
  expect(await counts.readAll(storage)).toEqual([1]);
});

test('pruning a collection keeps the retained records and all other keys', async () => {
  const storage = new MemoryStorage();
  await counts.getRecord('first').write(storage, 1);
  await counts.getRecord('second').write(storage, 2);
  await storage.setItem('counter', '3');
  await counts.removeAllExcept(storage, ['second']);
  expect(await storage.getAllKeys()).toEqual(['count/second', 'counter']);
});
