import document from '../../server/openapi.json';
import { fakeRoutes } from './routes';

test('the fake API implements exactly the operations of openapi.json', () => {
  const operations = Object.entries(document.paths).flatMap(([path, pathItem]) =>
    Object.keys(pathItem).map((method) => `${method} ${path}`),
  );

  expect(fakeRoutes.map(({ method, url }) => `${method} ${url}`).sort()).toEqual(operations.sort());
});
