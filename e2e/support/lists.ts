import type { Page } from '@playwright/test';
import type { AxiosInstance } from 'axios';

/** Creates the entries in order at `listPath`, such as /profiles/:id/links. */
export async function createEntries(api: AxiosInstance, listPath: string, bodies: object[]) {
  const entries = [];
  for (const body of bodies) entries.push((await api.post(listPath, body)).data);
  return entries;
}

export const buildLinks = (titles: string[]) =>
  titles.map((title, index) => ({ title, url: `https://bakery.example/${index + 1}` }));

export const buildPages = (titles: string[]) =>
  titles.map((title, index) => ({ title, slug: `page-${index + 1}` }));

export const buildTitles = (count: number) =>
  Array.from({ length: count }, (_, index) => `Title ${index + 1}`);

/** The pressable part of a `SortableList` row. */
export const getRow = (page: Page, title: string) =>
  page.getByRole('button', { name: new RegExp(`^${title},`) });

export const getRowTop = async (page: Page, title: string) =>
  (await getRow(page, title).boundingBox())!.y;

/** Presses the drag handle of a row and moves the pointer to `targetY`, without releasing it. */
export async function startDrag(page: Page, title: string, targetY: number) {
  const handle = getRow(page, title).locator('..').getByTestId('drag-handle');
  // The list ignores presses until it has measured its rows and positioned them absolutely.
  await getRow(page, title)
    .locator('xpath=ancestor::*[contains(@style, "position: absolute")]')
    .first()
    .waitFor();
  await handle.hover();
  const { x, y } = (await handle.boundingBox())!;
  await page.mouse.down();
  // The drag activates on an animation frame; a pointer that leaves earlier cancels it.
  await page.waitForFunction(
    (background) => getComputedStyle(background!).opacity === '1',
    await getRow(page, title).locator('xpath=preceding-sibling::*[1]').elementHandle(),
  );
  await page.mouse.move(x, targetY, { steps: Math.ceil(Math.abs(targetY - y) / 10) });
}

/** Drags a row to the index of the row `targetTitle`, and waits until the order is saved. */
export async function dragRow(page: Page, title: string, targetTitle: string) {
  const target = (await getRow(page, targetTitle).boundingBox())!;
  await startDrag(page, title, target.y + target.height / 2);
  await Promise.all([page.waitForResponse('**/order'), page.mouse.up()]);
}
