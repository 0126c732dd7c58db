import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { limits } from '../../limits.ts';
import { startTestServer } from '../../test/test-server.ts';

const server = await startTestServer();

const lists = [
  {
    name: 'links',
    limit: limits.linksPerProfile,
    textField: 'title',
    buildBody: () => ({ title: 'Menu', url: 'https://bakery.example/menu' }),
  },
  {
    name: 'items',
    limit: limits.itemsPerProfile,
    textField: 'name',
    buildBody: () => ({ kind: 'product', name: 'Loaf', currency: 'EUR' }),
  },
  {
    name: 'pages',
    limit: limits.pagesPerProfile,
    textField: 'title',
    buildBody: () => ({ title: 'Story', slug: randomUUID() }),
  },
];

describe.each(lists)('$name', ({ name, limit, textField, buildBody }) => {
  async function createListClient(entryCount) {
    const { api, profilePath } = await server.createOwner();
    const listPath = `${profilePath}/${name}`;
    const createEntry = (fields = {}) => api.post(listPath).send({ ...buildBody(), ...fields });
    const ids: string[] = [];
    while (ids.length < entryCount) ids.push((await createEntry().expect(201)).body.id);
    const listEntries = async () => (await api.get(listPath).expect(200)).body;
    return {
      ids,
      createEntry,
      listEntries,
      listIds: async () => (await listEntries()).map((entry) => entry.id),
      updateEntry: (id, fields) => api.patch(`/${name}/${id}`).send(fields),
      deleteEntry: (id) => api.delete(`/${name}/${id}`),
      reorderEntries: (orderedIds) => api.put(`${listPath}/order`).send({ orderedIds }),
    };
  }

  test('a new entry is last, also after a deletion', async () => {
    const { ids, createEntry, deleteEntry, listIds } = await createListClient(3);
    await deleteEntry(ids[0]).expect(204);

    const created = await createEntry();

    expect(await listIds()).toEqual([ids[1], ids[2], created.body.id]);
  });

  test('concurrent creates stop at the limit', async () => {
    const { createEntry, listIds } = await createListClient(limit - 2);

    const responses = await Promise.all(Array.from({ length: 5 }, () => createEntry()));

    const refusal = { code: 'limit_reached', limit };
    const refusals = responses.filter(({ status }) => status !== 201).map(({ body }) => body);
    expect(refusals).toMatchObject([refusal, refusal, refusal]);
    expect(await listIds()).toHaveLength(limit);
  });

  test('a deleted entry does not count towards the limit', async () => {
    const { ids, createEntry, deleteEntry } = await createListClient(limit);
    await deleteEntry(ids[0]).expect(204);

    expect((await createEntry()).status).toBe(201);
  });

  test('a repeated create succeeds in a full list', async () => {
    const { ids, createEntry } = await createListClient(limit);

    expect((await createEntry({ id: ids[0] })).status).toBe(201);
  });

  test('a repeated create updates the entry and keeps its position', async () => {
    const { ids, createEntry, listEntries } = await createListClient(2);

    await createEntry({ id: ids[0], [textField]: 'Renamed' }).expect(201);

    expect(await listEntries()).toMatchObject([
      { id: ids[0], [textField]: 'Renamed' },
      { id: ids[1] },
    ]);
  });

  test('concurrent creates with one upper-case id store one entry', async () => {
    const { createEntry, listIds } = await createListClient(0);
    const id = randomUUID();

    await Promise.all([1, 2, 3].map(() => createEntry({ id: id.toUpperCase() }).expect(201)));

    expect(await listIds()).toEqual([id]);
  });

  test("a create with another account's id is 404 and changes nothing", async () => {
    const owner = await createListClient(1);
    const otherAccount = await createListClient(0);
    const expectedEntries = await owner.listEntries();

    await otherAccount.createEntry({ id: owner.ids[0], [textField]: 'Renamed' }).expect(404);

    expect(await owner.listEntries()).toEqual(expectedEntries);
  });

  test('an update changes only the fields sent', async () => {
    const { ids, updateEntry, listEntries } = await createListClient(1);
    const [entry] = await listEntries();

    const response = await updateEntry(ids[0], { [textField]: 'Renamed' });

    expect(response.body).toEqual({ ...entry, [textField]: 'Renamed' });
  });

  test('an empty update returns the entry', async () => {
    const { ids, updateEntry, listEntries } = await createListClient(1);
    const [entry] = await listEntries();

    expect((await updateEntry(ids[0], {})).body).toEqual(entry);
  });

  test('of two concurrent deletions one is 404', async () => {
    const { ids, deleteEntry } = await createListClient(1);

    const responses = await Promise.all([deleteEntry(ids[0]), deleteEntry(ids[0])]);

    expect(responses.map(({ status }) => status).sort()).toEqual([204, 404]);
  });

  test('a reorder returns the list in its new order', async () => {
    const { ids, reorderEntries } = await createListClient(3);

    const response = await reorderEntries([ids[2], ids[0], ids[1]]);

    expect(response.body).toMatchObject([
      { id: ids[2], position: 0 },
      { id: ids[0], position: 1 },
      { id: ids[1], position: 2 },
    ]);
  });

  test('an empty list accepts an empty order', async () => {
    const { reorderEntries } = await createListClient(0);

    expect(await reorderEntries([])).toMatchObject({ status: 200, body: [] });
  });

  test.each([
    ['a missing id', (ids) => [ids[1]], 'order_stale'],
    ['an additional id', (ids) => [ids[1], ids[0], randomUUID()], 'order_stale'],
    ['a replaced id', (ids) => [ids[1], randomUUID()], 'order_stale'],
    ['101 ids', () => Array.from({ length: 101 }, () => randomUUID()), 'validation_failed'],
    ['a duplicate id', (ids) => [ids[1], ids[1]], 'validation_failed'],
  ])('a reorder with %s is refused and changes nothing', async (_, buildOrder, code) => {
    const { ids, reorderEntries, listIds } = await createListClient(2);

    const response = await reorderEntries(buildOrder(ids));

    expect(response.body.code).toBe(code);
    expect(await listIds()).toEqual(ids);
  });
});
