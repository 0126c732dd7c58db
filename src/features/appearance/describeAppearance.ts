import type { AppearanceOptions, Profile } from '@/api';
import { i18n } from '@/i18n';

export type Appearance = Pick<Profile, 'theme' | 'accent' | 'buttonShape'>;

export function findAccentLabel(accent: string, options?: AppearanceOptions): string | undefined {
  const name = options?.accents.find(({ color }) => color === accent)?.name;
  return name && i18n.t(`appearance.accents.${name}`);
}

/** Such as "Light, terracotta, rounded". The accent is omitted until `options` has loaded. */
export function describeAppearance(appearance: Appearance, options?: AppearanceOptions): string {
  return [
    i18n.t(`appearance.themes.${appearance.theme}`),
    findAccentLabel(appearance.accent, options)?.toLowerCase(),
    i18n.t(`appearance.buttonShapes.${appearance.buttonShape}`).toLowerCase(),
  ]
    .filter(Boolean)
    .join(', ');
}
