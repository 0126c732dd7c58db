import { DesktopIcon } from 'phosphor-react-native/src/icons/Desktop';
import { DeviceMobileIcon } from 'phosphor-react-native/src/icons/DeviceMobile';
import { DevicesIcon } from 'phosphor-react-native/src/icons/Devices';
import { DeviceTabletIcon } from 'phosphor-react-native/src/icons/DeviceTablet';
import { GlobeIcon } from 'phosphor-react-native/src/icons/Globe';
import { useTranslation } from 'react-i18next';
import type { Analytics } from '@/api';
import { Icon, Text } from '@/ui';
import { formatFlag } from '../format';
import { BarList } from './BarList';
import { GeolocationCredit } from './GeolocationCredit';

const ICON_SIZE = 18;

const deviceIcons = {
  mobile: DeviceMobileIcon,
  desktop: DesktopIcon,
  tablet: DeviceTabletIcon,
  other: DevicesIcon,
};

function Flag({ countryCode }: { countryCode: string | null }) {
  if (!countryCode) return <Icon source={GlobeIcon} size={ICON_SIZE} color="textMuted" />;
  return <Text variant="secondary">{formatFlag(countryCode)}</Text>;
}

export function Breakdowns({ analytics }: { analytics: Analytics }) {
  const { t } = useTranslation();
  const { metric, topCountries, topCities, topDevices, linkClicks } = analytics;
  return (
    <>
      <BarList
        title={t('analytics.topCountries')}
        metric={metric}
        rows={topCountries.map(({ name, code, count }) => ({
          key: code ?? name,
          name,
          count,
          leading: <Flag countryCode={code} />,
        }))}
      />
      <BarList
        title={t('analytics.topCities')}
        metric={metric}
        rows={topCities.map(({ name, countryCode, count }) => ({
          key: `${countryCode}:${name}`,
          name,
          count,
          leading: <Flag countryCode={countryCode} />,
        }))}
      />
      <BarList
        title={t('analytics.topDevices')}
        metric={metric}
        rows={topDevices.map(({ name, count }) => ({
          key: name,
          name: t(`analytics.deviceNames.${name}`),
          count,
          leading: <Icon source={deviceIcons[name]} size={ICON_SIZE} color="primaryText" />,
        }))}
      />
      <BarList
        title={t('analytics.linkClicks')}
        metric="clicks"
        rows={linkClicks.map(({ linkId, title, deleted, count }) => ({
          key: linkId,
          name: title,
          count,
          note: deleted ? t('analytics.deletedLink') : undefined,
        }))}
      />
      {topCountries.length > 0 && <GeolocationCredit />}
    </>
  );
}
