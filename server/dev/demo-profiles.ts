import { accentColors } from '../src/modules/appearance/accents.ts';
import type { ItemCreation } from '../src/modules/items/schemas.ts';
import type { LocationUpdate } from '../src/modules/locations/schemas.ts';
import type { PageCreation } from '../src/modules/pages/schemas.ts';
import type { ProfileCreation, ProfileUpdate } from '../src/modules/profiles/schemas.ts';
import type { Audience } from './demo-events.ts';
import { drawings, type Drawing } from './demo-images.ts';

export interface DemoLink {
  title: string;
  url: string;
  starred?: boolean;
  /** Relative to the first run; negative for the past. */
  startsInDays?: number;
  endsInDays?: number;
  /** A deleted link appears only in analytics. */
  deleted?: boolean;
  /** The link's share of clicks while it is live, relative to the other links. */
  clickWeight: number;
}

export interface DemoProfile {
  creation: ProfileCreation;
  update: ProfileUpdate;
  bioVersions: string[];
  logo?: Drawing;
  links: DemoLink[];
  items: (ItemCreation & { image?: Drawing })[];
  pages: PageCreation[];
  location?: LocationUpdate;
  audience?: Audience;
}

const bakery: DemoProfile = {
  creation: { handle: 'rye-and-ember', type: 'business', categoryId: 'bakery' },
  update: {
    displayName: 'Rye & Ember',
    tagline: 'Neighbourhood bakery · Porto',
    accent: accentColors.terracotta,
    status: 'live',
  },
  bioVersions: [
    'A small bakery in Porto. Opening soon!',
    'Sourdough and cardamom buns.\nWed–Sun from 8.',
    'Slow-fermented sourdough and cardamom buns, baked before sunrise 🥐\nTue–Sun, 7 till sold out.',
  ],
  logo: drawings.bakeryLogo,
  links: [
    { title: 'Order for pick-up', url: 'https://shop.example/rye', starred: true, clickWeight: 9 },
    { title: "This week's menu", url: 'https://bakery.example/menu', clickWeight: 6 },
    { title: 'Instagram', url: 'https://social.example/ryeandember', clickWeight: 3 },
    {
      title: 'Evening classes',
      url: 'https://bakery.example/classes',
      startsInDays: 21,
      clickWeight: 4,
    },
    {
      title: 'Holiday boxes',
      url: 'https://shop.example/rye/boxes',
      startsInDays: -45,
      endsInDays: -17,
      clickWeight: 8,
    },
    {
      title: 'Market stall dates',
      url: 'https://bakery.example/market',
      endsInDays: -60,
      deleted: true,
      clickWeight: 2,
    },
  ],
  items: [
    {
      kind: 'product',
      name: 'Country loaf',
      description: 'Stoneground wheat and rye, fermented for 36 hours. 900 g.',
      priceMinor: 550,
      currency: 'EUR',
      image: drawings.loaf,
    },
    {
      kind: 'service',
      name: 'Baking class',
      description: 'Three hours on a Saturday. Take home your loaf and a jar of our starter.',
      priceMinor: 2500,
      currency: 'EUR',
      image: drawings.mixingBowl,
    },
    {
      kind: 'product',
      name: 'Cardamom bun',
      description: 'Freshly ground cardamom and pearl sugar.',
      priceMinor: 280,
      currency: 'EUR',
      image: drawings.bun,
    },
    {
      kind: 'product',
      name: 'Butter croissant',
      description: 'Laminated over three days with Azorean butter.',
      priceMinor: 220,
      currency: 'EUR',
      image: drawings.croissant,
    },
    {
      kind: 'service',
      name: 'Celebration cakes',
      description: 'Made to order for 8 to 80 guests. Ask us for a quote.',
      currency: 'EUR',
      image: drawings.cake,
    },
    {
      kind: 'product',
      name: 'Bolo-rei',
      description: 'Back in December.',
      priceMinor: 1800,
      currency: 'EUR',
      visible: false,
    },
  ],
  pages: [
    {
      title: 'Our story',
      slug: 'our-story',
      body: 'Rye & Ember began as a market stall with twelve loaves and a borrowed oven.\n\nWe now mill our own rye, buy butter from one farm and never rush a loaf. Whatever is left at closing time goes to the food bank on our street.',
    },
    {
      title: 'Wholesale',
      slug: 'wholesale',
      body: 'We deliver to cafés and restaurants in central Porto by 7, Tuesday to Sunday.\n\nThe minimum order is ten loaves or thirty pastries. For a price list and a tasting box, write to wholesale@bakery.example.',
    },
  ],
  location: {
    line1: 'Rua do Exemplo 48',
    city: 'Porto',
    country: 'PT',
    lat: 41.1496,
    lng: -8.6109,
    showPublic: false,
  },
  audience: {
    dailyVisitorCount: 70,
    cities: [
      { country: 'PT', city: 'Porto', weight: 38 },
      { country: 'PT', city: 'Vila Nova de Gaia', weight: 13 },
      { country: 'PT', city: 'Lisbon', weight: 10 },
      { country: 'ES', city: 'Madrid', weight: 8 },
      { country: 'ES', city: 'Vigo', weight: 6 },
      { country: 'DE', city: 'Berlin', weight: 9 },
      { country: 'GB', city: 'London', weight: 7 },
      { country: 'FR', city: 'Paris', weight: 4 },
      { country: 'BR', city: 'São Paulo', weight: 2 },
    ],
  },
};

const studio: DemoProfile = {
  creation: { handle: 'north-light', type: 'freelancer', categoryId: 'photography' },
  update: {
    displayName: 'North Light Studio',
    tagline: 'Photographer',
    theme: 'dark',
    accent: accentColors.teal,
    buttonShape: 'square',
    status: 'live',
  },
  bioVersions: [
    'Portrait and product photography.\nتصوير احترافي للمنتجات!\nPrints at example.com/north.',
  ],
  logo: drawings.studioLogo,
  links: [
    { title: 'Book a session', url: 'https://studio.example/book', starred: true, clickWeight: 4 },
    { title: 'Portfolio', url: 'https://studio.example/work', clickWeight: 7 },
    { title: 'Gift cards', url: 'https://studio.example/gifts', clickWeight: 1 },
  ],
  items: [
    {
      kind: 'service',
      name: 'Portrait session',
      description: 'Ninety minutes in daylight, with ten retouched pictures.',
      priceMinor: 18_000,
      currency: 'GBP',
      image: drawings.portrait,
    },
    {
      kind: 'service',
      name: 'Product shoot',
      description: 'Half a day, for up to twenty products.',
      priceMinor: 35_000,
      currency: 'GBP',
      image: drawings.camera,
    },
    {
      kind: 'product',
      name: 'Framed print',
      description: 'A3 on cotton paper, in a walnut frame.',
      priceMinor: 9500,
      currency: 'GBP',
      image: drawings.landscape,
    },
  ],
  pages: [
    {
      title: 'How a shoot works',
      slug: 'how-a-shoot-works',
      body: 'We start with a short call about what the pictures are for.\n\nOn the day, bring two or three outfits and leave time for a coffee. You choose your favourites from an online gallery, and the finished pictures arrive within a week.',
    },
  ],
  location: { line1: '7 Example Yard', city: 'Manchester', country: 'GB', showPublic: true },
  audience: {
    dailyVisitorCount: 9,
    cities: [
      { country: 'GB', city: 'Manchester', weight: 45 },
      { country: 'GB', city: 'London', weight: 20 },
      { country: 'GB', city: 'Leeds', weight: 12 },
      { country: 'AE', city: 'Dubai', weight: 12 },
      { country: 'IE', city: 'Dublin', weight: 6 },
    ],
  },
};

/** A draft without a logo, bio, items, pages or visits, which shows the empty states. */
const potteryClub: DemoProfile = {
  creation: { handle: 'clay-club', type: 'creator', categoryId: 'ceramics-pottery' },
  update: {
    displayName: 'Clay Club',
    tagline: 'Pottery evenings for beginners',
    theme: 'brand',
    accent: accentColors.violet,
    buttonShape: 'pill',
  },
  bioVersions: [],
  links: [
    { title: 'Reserve a wheel', url: 'https://clay.example/book', starred: true, clickWeight: 0 },
    { title: 'Private parties', url: 'https://clay.example/parties', clickWeight: 0 },
    { title: 'Newsletter', url: 'https://clay.example/news', clickWeight: 0 },
  ],
  items: [],
  pages: [],
  location: { line1: '12 Example Street', city: 'Leeds', country: 'GB', showPublic: true },
};

export const demoProfiles = [bakery, studio, potteryClub];
