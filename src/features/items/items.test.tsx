import { fireEvent, screen } from '@testing-library/react-native';
import { limits } from '@/api';
import { mockPickedImage, RESIZED_IMAGE_URI } from '@/test/imagePicker';
import { moveRow } from '@/test/sortableRows';
import { advanceTime, createTestApp, enterText, getButton, pressButton } from '@/test/testApp';

jest.mock('expo-image-picker');

/** Each element of `itemFields` overrides the fields of one item. */
async function openItemList(itemFields = []) {
  const app = createTestApp();
  const profile = app.addProfile();
  const items = itemFields.map((fields, position) => ({
    id: `item-${position}`,
    profileId: profile.id,
    position,
    kind: 'product',
    name: 'Loaf',
    description: '',
    priceMinor: 550,
    currency: 'EUR',
    imageUrl: null,
    visible: true,
    ...fields,
  }));
  app.state.items.push(...items);
  await app.launch(`/profiles/${profile.id}/items`);
  return app;
}

async function openNewItem(itemFields = []) {
  const app = await openItemList(itemFields);
  await pressButton('Add item');
  await enterText('Name', 'Class');
  return app;
}

async function openItem(fields = {}) {
  const app = await openItemList([fields]);
  await pressButton(/^Loaf/);
  return app;
}

async function selectCurrency(name) {
  await pressButton(/^Currency/);
  await enterText('Search currencies', name);
  await fireEvent.press(screen.getByRole('radio', { name: new RegExp(name) }));
  await advanceTime(1000);
}

const listPatchBodies = (app) => app.listRequests(/PATCH/).map(({ body }) => body);

describe('list', () => {
  test('an empty list invites the first item', async () => {
    await openItemList();

    expect(screen.getByRole('heading', { name: 'Add what you offer' })).toBeOnTheScreen();
  });

  test.each([
    [{ priceMinor: 123450 }, 'Loaf, Product · €1,234.50'],
    [{ priceMinor: 0 }, 'Loaf, Product · €0.00'],
    [{ priceMinor: null }, 'Loaf, Product'],
    [{ visible: false }, 'Loaf, Product · €5.50, Hidden'],
  ])('an item with %j is labeled "%s"', async (fields, expectedLabel) => {
    await openItemList([fields]);

    expect(getButton(expectedLabel)).toBeOnTheScreen();
  });

  test('prices show after an offline restart', async () => {
    const app = await openItemList([{}]);
    await app.setSwitches({ isOffline: true });

    await app.restart(app.getPathname());

    expect(getButton('Loaf, Product · €5.50')).toBeOnTheScreen();
  });

  test('"Move down" saves the new order', async () => {
    const app = await openItemList([{}, { name: 'Bun' }]);

    await moveRow('Loaf', 'moveDown');

    expect(app.listRequests(/PUT/)[0].body).toEqual({ orderedIds: ['item-1', 'item-0'] });
  });

  test('a full list disables Add item', async () => {
    await openItemList(Array(limits.itemsPerProfile).fill({}));

    expect(screen.getByLabelText('Add item')).toBeDisabled();
  });
});

describe('new item', () => {
  test("the currency defaults to the device's", async () => {
    await openNewItem();

    expect(getButton('Currency, GBP')).toBeOnTheScreen();
  });

  test("the last item's currency takes precedence over the device's", async () => {
    await openNewItem([{ currency: 'USD' }, { currency: 'JPY' }]);

    expect(getButton('Currency, JPY')).toBeOnTheScreen();
  });

  test('the formatted price shows while typing', async () => {
    await openNewItem();

    await enterText('Price (optional)', '3,5');

    expect(screen.getByText('Shown as £3.50')).toBeOnTheScreen();
  });

  test.each([
    ['', null],
    ['0', 0],
    ['25,00', 2500],
  ])('the price "%s" is stored as %s', async (text, priceMinor) => {
    const app = await openNewItem();

    await enterText('Price (optional)', text);
    await pressButton('Save');

    expect(app.state.items).toMatchObject([{ name: 'Class', priceMinor, currency: 'GBP' }]);
  });

  test('an invalid price blocks Save and names the cause', async () => {
    const app = await openNewItem();

    await enterText('Price (optional)', '1.2345');
    await pressButton('Save');

    expect(screen.getByText('GBP prices have at most 2 decimals')).toBeOnTheScreen();
    expect(app.state.items).toEqual([]);
  });

  test('a rejected price saves after a change to a currency that allows it', async () => {
    const app = await openNewItem();
    await enterText('Price (optional)', '0.125');
    await pressButton('Save');

    await selectCurrency('Kuwaiti');
    await pressButton('Save');

    expect(app.state.items).toMatchObject([{ priceMinor: 125, currency: 'KWD' }]);
  });

  test('a blank name asks for one', async () => {
    await openNewItem();

    await enterText('Name', ' ');
    await pressButton('Save');

    expect(screen.getByText('Give this item a name')).toBeOnTheScreen();
  });
});

describe('failed image upload', () => {
  async function saveWithFailedUpload() {
    mockPickedImage();
    const app = await openNewItem();
    const restoreRequests = app.failRequests(/POST .*image/);
    await pressButton('Choose image');
    await pressButton('Save');
    restoreRequests();
    return app;
  }

  test('the item is stored without the image', async () => {
    const app = await saveWithFailedUpload();

    expect(app.state.items).toMatchObject([{ name: 'Class', imageUrl: null }]);
  });

  test('the form shows the item as saved', async () => {
    await saveWithFailedUpload();

    expect(screen.getByRole('heading', { name: 'Edit item' })).toBeOnTheScreen();
    expect(screen.getByText('Item saved, but not its image')).toBeOnTheScreen();
  });

  test('Close returns to the list without a confirmation', async () => {
    const app = await saveWithFailedUpload();

    await pressButton('Close');

    expect(app.getPathname()).toMatch(/items$/);
  });

  test('Retry uploads the image without creating a second item', async () => {
    const app = await saveWithFailedUpload();

    await pressButton('Retry');

    expect(app.state.items).toMatchObject([{ name: 'Class', imageUrl: RESIZED_IMAGE_URI }]);
  });

  test('a later edit that fails is not reported as saved', async () => {
    const app = await saveWithFailedUpload();
    app.failRequests(/PATCH/);
    await enterText('Name', 'Course');

    await pressButton('Retry');

    expect(screen.getByText('Not saved')).toBeOnTheScreen();
  });
});

describe('existing item', () => {
  test('Save sends only the changed field', async () => {
    const app = await openItem();

    await fireEvent.press(screen.getByRole('switch'));
    await pressButton('Save');

    expect(listPatchBodies(app)).toEqual([{ visible: false }]);
  });

  test('a changed price is sent with its currency', async () => {
    const app = await openItem();

    await enterText('Price (optional)', '6');
    await pressButton('Save');

    expect(listPatchBodies(app)).toEqual([{ priceMinor: 600, currency: 'EUR' }]);
  });

  test('a price that is reverted after a timeout is sent again', async () => {
    const app = await openItem();
    const restoreRequests = app.failRequests(/PATCH/, 'ETIMEDOUT');
    await enterText('Price (optional)', '6');
    await pressButton('Save');
    restoreRequests();

    await enterText('Price (optional)', '5.50');
    await pressButton('Save');

    expect(listPatchBodies(app).at(-1)).toEqual({ priceMinor: 550, currency: 'EUR' });
  });

  test('changing the currency keeps the amount, not the minor units', async () => {
    await openItem({ priceMinor: 2500 });

    await selectCurrency('Yen');
    await pressButton('Save');

    expect(getButton('Loaf, Product · ¥25')).toBeOnTheScreen();
  });

  test('a withdrawn currency must be replaced before saving', async () => {
    const app = await openItem({ currency: 'BGN' });

    await pressButton('Save');

    expect(screen.getByText(/no longer in use/)).toBeOnTheScreen();
    expect(listPatchBodies(app)).toEqual([]);
  });

  test('Remove deletes the image on Save', async () => {
    const app = await openItem({ imageUrl: 'https://awning.example/media/loaf.webp' });

    await pressButton('Remove');
    await pressButton('Save');

    expect(app.state.items[0].imageUrl).toBeNull();
  });

  test('deleting names the item and returns to the list', async () => {
    await openItem();

    await pressButton('Delete item');
    expect(screen.getByText('Delete “Loaf”?')).toBeOnTheScreen();
    await pressButton('Delete');
    await advanceTime(1000);

    expect(screen.getByRole('heading', { name: 'Add what you offer' })).toBeOnTheScreen();
  });
});
