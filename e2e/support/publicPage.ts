import { createOwner } from './accounts';

export const themeSamples = [
  { theme: 'light', accent: '#B4491F' },
  { theme: 'dark', accent: '#0F766E' },
  { theme: 'brand', accent: '#5B2BB5' },
];

/** A live profile with every section of the public page; its custom page is `/our-story`. */
export async function createOwnerWithContent(fields: Record<string, string> = {}) {
  const owner = await createOwner({
    tagline: 'Neighbourhood bakery · Porto',
    bio: 'Slow-fermented sourdough, baked before sunrise 🥐\nBig orders: hello@bakery.example',
    ...fields,
  });
  const { api, profilePath } = owner;
  for (const [index, title] of ['Order for pick-up', "This week's menu", 'Gift cards'].entries()) {
    const url = `https://bakery.example/${index}`;
    await api.post(`${profilePath}/links`, { title, url, starred: index === 0 });
  }
  await api.post(`${profilePath}/items`, {
    kind: 'service',
    name: 'Baking class',
    description: 'Three hours at the bench, and two loaves to take home. Aprons are provided.',
    priceMinor: 2500,
    currency: 'EUR',
  });
  await api.post(`${profilePath}/pages`, {
    title: 'Our story',
    slug: 'our-story',
    body: 'We opened in 2019 with one oven.\n\nRead more at https://bakery.example/story',
  });
  await api.patch(`${profilePath}/location`, {
    line1: '12 Example Street',
    city: 'Porto',
    country: 'PT',
    showPublic: true,
  });
  return owner;
}
