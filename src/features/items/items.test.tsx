import { fireEvent, screen } from '@testing-library/react-native';
import { limits } from '@/api';
import { mockPickedImage, RESIZED_IMAGE_URI } from '@/test/imagePicker';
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
    [{ priceMinor: 123450 }, 'Loaf, €1,234.50'],
    [{ priceMinor: 0 }, 'Loaf, €0.00'],
    [{ priceMinor: null }, 'Loaf, Product'],
    [{ visible: false }, 'Loaf, €5.50, Hidden'],
  ])('an item with %j is labeled "%s"', async (fields, expectedLabel) => {
    await openItemList([fields]);

    expect(getButton(expectedLabel)).toBeOnTheScreen();
  });

  test('prices show after an offline restart', async () => {
    const app = await openItemList([{}]);
    await app.setSwitches({ isOffline: true });

    await app.restart(app.getPathname());

    expect(getButton('Loaf, €5.50')).toBeOnTheScreen();
  });

  test('"Move down" saves the new order', async () => {
    const app = await openItemList([{}, { name: 'Bun' }]);

    await fireEvent(getButton(/^Loaf/), 'accessibilityAction', {
      nativeEvent: { actionName: 'moveDown' },
    });
    await advanceTime();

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

    await enterText('Price', '3,5');

    expect(screen.getByText('Shown as £3.50')).toBeOnTheScreen();
  });

  test.each([
    ['', null],
    ['0', 0],
    ['25,00', 2500],
  ])('the price "%s" is stored as %s', async (text, priceMinor) => {
    const app = await openNewItem();

    await enterText('Price', text);
    await pressButton('Save');

    expect(app.state.items).toMatchObject([{ name: 'Class', priceMinor, currency: 'GBP' }]);
  });

  test('an invalid price blocks Save and names the cause', async () => {
    const app = await openNewItem();

    await enterText('Price', '1.2345');
    await pressButton('Save');

    expect(screen.getByText('GBP prices have at most 2 decimals')).toBeOnTheScreen();
    expect(app.state.items).toEqual([]);
  });

  test('a rejected price saves after a change to a currency that allows it', async () => {
    const app = await openNewItem();
    await enterText('Price', '0.125');
    await pressButton('Save');

    await selectCurrency('Kuwaiti');
    await pressButton('Save');

    expect(app.state.items).toMatchObject([{ priceMinor: 125, currency: 'KWD' }]);
  });

  test('a failed image upload keeps the item and offers Retry', async () => {
    mockPickedImage();
    const app = await openNewItem();
    app.failRequests(/POST .*image/);

    await pressButton('Choose image');
    await pressButton('Save');

    expect(app.state.items).toMatchObject([{ name: 'Class', imageUrl: null }]);
    expect(getButton('Retry')).toBeEnabled();
  });

  test('Retry uploads the image without creating a second item', async () => {
    mockPickedImage();
    const app = await openNewItem();
    const restoreRequests = app.failRequests(/POST .*image/);
    await pressButton('Choose image');
    await pressButton('Save');
    restoreRequests();

    await pressButton('Retry');

    expect(app.state.items).toMatchObject([{ name: 'Class', imageUrl: RESIZED_IMAGE_URI }]);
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

    await enterText('Price', '6');
    await pressButton('Save');

    expect(listPatchBodies(app)).toEqual([{ priceMinor: 600, currency: 'EUR' }]);
  });

  test('changing the currency keeps the amount, not the minor units', async () => {
    await openItem({ priceMinor: 2500 });

    await selectCurrency('Yen');
    await pressButton('Save');

    expect(getButton('Loaf, ¥25')).toBeOnTheScreen();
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
