import {createFakeStorage} from './fakeStorage';

test('a failed write stores nothing', async () => {
  const storage = createFakeStorage();
  storage.writes.fail(new Error('Disk full'));

  await expect(storage.setMany({key: 'value'})).rejects.toThrow('Disk full');
  expect(await storage.getAllKeys()).toEqual([]);
});

test('a stalled write is stored only after resume', async () => {
  const storage = createFakeStorage();
  storage.writes.stall();
  const write = storage.setMany({key: 'value'});
  expect(await storage.getMany(['key'])).toEqual({key: null});

  storage.writes.resume();
  await write;

  expect(await storage.getMany(['key'])).toEqual({key: 'value'});
});
