import { appendFakeRevision } from '../../dev/fakeApi/routes/bio';

/** Gives `profile` a bio, a location, and the rows link-1, item-1 and page-1. */
export function addSampleContent(state, profile) {
  const row = { profileId: profile.id, position: 0 };
  appendFakeRevision(state, profile, 'Fresh bread 🥐\nexample.com/rye', 'Pixel 9');
  state.links.push({
    ...row,
    id: 'link-1',
    title: 'Menu',
    url: 'https://bakery.example/menu',
    starred: true,
    startsAt: null,
    endsAt: null,
  });
  state.items.push({
    ...row,
    id: 'item-1',
    kind: 'product',
    name: 'Country loaf',
    description: '',
    priceMinor: 550,
    currency: 'EUR',
    imageUrl: null,
    visible: true,
  });
  state.pages.push({
    ...row,
    id: 'page-1',
    title: 'Our story',
    slug: 'our-story',
    body: 'Since 2019.',
  });
  state.locations.push({
    profileId: profile.id,
    line1: '12 Example Street',
    city: 'Porto',
    country: 'PT',
    lat: null,
    lng: null,
    showPublic: true,
  });
}
