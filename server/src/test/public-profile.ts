import type { TestServer } from './test-server.ts';

/** Creates a live profile, with shortcuts that add content through the API and fetch its page. */
export async function createPublicProfile(server: TestServer, fields: object = {}) {
  const owner = await server.createLiveOwner(fields);
  const path = `/${owner.profile.handle}`;
  const createRow =
    (collection: string, defaults: object) =>
    async (overrides: object = {}) => {
      const request = owner.api.post(`${owner.profilePath}/${collection}`);
      return (await request.send({ ...defaults, ...overrides }).expect(201)).body;
    };
  return {
    ...owner,
    path,
    addLink: createRow('links', { title: 'Order ahead', url: 'https://bakery.example/order' }),
    addItem: createRow('items', { kind: 'product', name: 'Country loaf', currency: 'EUR' }),
    addPage: createRow('pages', { title: 'Our story', slug: 'our-story', body: 'Since 2019.' }),
    updateLocation: (location: object) =>
      owner.api.patch(`${owner.profilePath}/location`).send(location).expect(200),
    unpublish: () => owner.api.patch(owner.profilePath).send({ status: 'draft' }).expect(200),
    fetchHtml: async () => (await server.site.get(path).expect(200)).text,
  };
}
