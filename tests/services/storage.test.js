import { createStorage } from '../../src/services/storage';
import { createMemoryStorage } from '../support/fakeDevice';

const LARGE_VALUE = { text: 'ქ😀'.repeat(200_000) };

test('a large value reads back whole', async () => {
  const storage = createStorage(createMemoryStorage());

  await storage.write('key', LARGE_VALUE);

  expect(await storage.read('key')).toEqual(LARGE_VALUE);
});

test('no stored value passes 500 KB', async () => {
  const backend = createMemoryStorage();

  await createStorage(backend).write('key', { text: 'ქ'.repeat(500_000) });

  expect(Math.max(...[...backend.values.values()].map((value) => Buffer.byteLength(value)))).toBeLessThan(
    500_000,
  );
});

test('no chunk ends inside a surrogate pair', async () => {
  const backend = createMemoryStorage();

  await createStorage(backend).write('key', '😀'.repeat(200_000));

  expect([...backend.values.values()].filter((value) => /[\ud800-\udbff]$/.test(value))).toEqual([]);
});

test('a large write that fails half way leaves the old value', async () => {
  const backend = createMemoryStorage();
  const storage = createStorage(backend);
  await storage.write('key', LARGE_VALUE);
  backend.setItem = () => Promise.reject(new Error('disk full'));

  await expect(storage.write('key', { text: 'x'.repeat(400_000) })).rejects.toMatchObject({
    code: 'storage',
  });

  expect(await storage.read('key')).toEqual(LARGE_VALUE);
});

test('removing a large value removes its chunks', async () => {
  const backend = createMemoryStorage();
  const storage = createStorage(backend);
  await storage.write('key', LARGE_VALUE);

  await storage.remove('key');

  expect(backend.values.size).toBe(0);
});
