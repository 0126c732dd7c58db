import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { createPublicProfile } from '../../test/public-profile.ts';
import { startTestServer } from '../../test/test-server.ts';
import { appearanceOptions, resolvePageColors } from '../appearance/service.ts';

const server = await startTestServer();

async function uploadImage(owner, path, background = 'red') {
  const image = sharp({ create: { width: 8, height: 8, channels: 4, background } });
  const request = owner.api.post(path).attach('file', await image.png().toBuffer(), 'image.png');
  return (await request.expect(200)).body;
}

describe('the header', () => {
  test('uses the logo as image, icon and Open Graph image', async () => {
    const owner = await createPublicProfile(server);
    const { logoUrl } = await uploadImage(owner, `${owner.profilePath}/logo`);

    const html = await owner.fetchHtml();

    expect(html).toContain(`<img class="logo" src="${logoUrl}"`);
    expect(html).toContain(`<link rel="icon" type="image/webp" href="${logoUrl}">`);
    expect(html).toContain(`<meta property="og:image" content="${logoUrl}">`);
  });

  test.each([
    ['red', 'url(data:image/webp;base64,'],
    ['transparent', 'none'],
  ])('with a %s logo has the placeholder %s', async (background, expectedValue) => {
    const owner = await createPublicProfile(server);
    await uploadImage(owner, `${owner.profilePath}/logo`, background);

    expect(await owner.fetchHtml()).toContain(`--logoPlaceholder:${expectedValue}`);
  });

  test('shows the whole first grapheme without a logo', async () => {
    const owner = await createPublicProfile(server, { displayName: '👩🏽‍🍳 Kitchen' });

    expect(await owner.fetchHtml()).toContain('<div class="logo" aria-hidden="true">👩🏽‍🍳</div>');
  });
});

describe('items', () => {
  test('appear in order, without the hidden ones', async () => {
    const owner = await createPublicProfile(server);
    await owner.addItem({ name: 'Rye' });
    await owner.addItem({ name: 'Secret bun', description: 'Secret recipe', visible: false });
    await owner.addItem({ name: 'Baguette' });

    const html = await owner.fetchHtml();

    expect(html.match(/(?<=<h3 dir="auto">)[^<]+/g)).toEqual(['Rye', 'Baguette']);
    expect(html).not.toContain('Secret');
  });

  test.each([
    [2500, '€25.00'],
    [0, '€0.00'],
    [null, undefined],
  ])('with priceMinor %s show the price %s', async (priceMinor, expectedPrice) => {
    const owner = await createPublicProfile(server);
    await owner.addItem({ priceMinor });

    expect((await owner.fetchHtml()).match(/class="price">([^<]*)/)?.[1]).toBe(expectedPrice);
  });

  test('carry their whole description', async () => {
    const owner = await createPublicProfile(server);
    const description = 'Slow rye. '.repeat(100).trim();
    await owner.addItem({ description });

    expect(await owner.fetchHtml()).toContain(`<p dir="auto">${description}</p>`);
  });

  test('have lazy images of a fixed size', async () => {
    const owner = await createPublicProfile(server);
    const { imageUrl } = await uploadImage(owner, `/items/${(await owner.addItem()).id}/image`);

    expect(await owner.fetchHtml()).toContain(
      `src="${imageUrl}" alt="" width="512" height="512" loading="lazy"`,
    );
  });
});

describe('a custom page', () => {
  test('is linked from the profile page', async () => {
    const owner = await createPublicProfile(server);
    await owner.addPage();

    expect(await owner.fetchHtml()).toContain(`href="${owner.path}/our-story"`);
  });

  test('links back to the profile page', async () => {
    const owner = await createPublicProfile(server);
    await owner.addPage();

    const { text } = await server.site.get(`${owner.path}/our-story`);

    expect(text).toContain(`<a class="back" href="${owner.path}"`);
  });

  test('follows the text rules of the bio', async () => {
    const owner = await createPublicProfile(server);
    await owner.addPage({ body: 'خبز طازج!\nSee https://bakery.example/menu.' });

    const { text } = await server.site.get(`${owner.path}/our-story`);

    expect(text).toContain('<p dir="auto">خبز طازج!</p>');
    expect(text).toContain('<a href="https://bakery.example/menu" rel="nofollow ugc noopener">');
  });

  test('shows an edit on the next request', async () => {
    const owner = await createPublicProfile(server);
    const page = await owner.addPage();
    await server.site.get(`${owner.path}/our-story`).expect(200);

    await owner.api.patch(`/pages/${page.id}`).send({ body: 'We have moved.' }).expect(200);

    expect((await server.site.get(`${owner.path}/our-story`)).text).toContain('We have moved.');
  });

  test('is 404 once its profile is a draft', async () => {
    const owner = await createPublicProfile(server);
    await owner.addPage();
    await server.site.get(`${owner.path}/our-story`).expect(200);

    await owner.unpublish();

    expect((await server.site.get(`${owner.path}/our-story`)).status).toBe(404);
  });

  test("is 404 under another profile's handle", async () => {
    await (await createPublicProfile(server)).addPage();
    const otherOwner = await createPublicProfile(server);

    expect((await server.site.get(`${otherOwner.path}/our-story`)).status).toBe(404);
  });
});

describe('the location', () => {
  const location = { line1: '12 Mill Lane', city: 'Leeds', country: 'GB', showPublic: true };

  test('shows the typed parts of the address', async () => {
    const owner = await createPublicProfile(server);
    await owner.updateLocation({ ...location, line1: '' });

    expect(await owner.fetchHtml()).toContain('>Leeds, United Kingdom<');
  });

  test('never includes the coordinates', async () => {
    const owner = await createPublicProfile(server);
    await owner.updateLocation({ ...location, lat: 53.7997, lng: -1.5492 });

    expect(await owner.fetchHtml()).not.toMatch(/53\.79|1\.549/);
  });

  test('disappears on the next request after showPublic is turned off', async () => {
    const owner = await createPublicProfile(server);
    await owner.updateLocation(location);
    await owner.fetchHtml();

    await owner.updateLocation({ showPublic: false });

    expect(await owner.fetchHtml()).not.toMatch(/Mill Lane|Leeds|United Kingdom/);
  });
});

describe('the profile page and its custom pages', () => {
  async function fetchBothPages(owner) {
    const customPage = await server.site.get(`${owner.path}/our-story`).expect(200);
    return [await owner.fetchHtml(), customPage.text];
  }

  test("use the profile's theme, accent and button shape", async () => {
    const appearance = { theme: 'brand', accent: '#5B2BB5', buttonShape: 'pill' };
    const owner = await createPublicProfile(server, appearance);
    await owner.addPage();

    const { backgroundTop } = resolvePageColors('brand', appearance.accent);
    for (const html of await fetchBothPages(owner)) {
      expect(html).toContain(`--backgroundTop:${backgroundTop}`);
      expect(html).toContain(`--radius:${appearanceOptions.buttonRadii.pill}px`);
    }
  });

  test('escape markup in all content', async () => {
    const markup = '"><b>Hi</b>';
    const owner = await createPublicProfile(server, { displayName: markup });
    await owner.addLink({ title: markup });
    await owner.addItem({ name: markup, description: markup });
    await owner.addPage({ title: markup, body: markup });
    await owner.updateLocation({ line1: markup, city: markup, showPublic: true });

    for (const html of await fetchBothPages(owner)) expect(html).not.toContain('<b>');
  });

  test('link to the privacy policy and to a report mail that names the profile', async () => {
    const owner = await createPublicProfile(server);
    await owner.addPage();

    const subject = encodeURIComponent(`Report: ${owner.profile.publicUrl}`);
    for (const html of await fetchBothPages(owner)) {
      expect(html).toContain('href="https://awning.example/policies/privacy"');
      expect(html).toContain(`href="mailto:support@awning.example?subject=${subject}`);
    }
  });
});
