import { Tabs } from 'expo-router/js-tabs';
import { StorefrontIcon } from 'phosphor-react-native/src/icons/Storefront';
import { UserCircleIcon } from 'phosphor-react-native/src/icons/UserCircle';
import { useTranslation } from 'react-i18next';
import { NewProfileButton } from '@/features/profiles/components/NewProfileButton';
import { TabBar } from '@/ui';

const tabs = [
  { name: 'index', labelKey: 'common.profilesTab', icon: StorefrontIcon },
  { name: 'account', labelKey: 'common.accountTab', icon: UserCircleIcon },
] as const;

export default function TabsLayout() {
  const { t } = useTranslation();
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={({ state, navigation }) => (
        <TabBar
          tabs={tabs.map(({ name, labelKey, icon }, index) => ({
            icon,
            label: t(labelKey),
            isSelected: state.index === index,
            onPress: () => navigation.navigate(name),
          }))}
          action={state.index === 0 && <NewProfileButton />}
        />
      )}
    >
      {tabs.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
