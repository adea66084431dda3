import { Redirect, Tabs } from 'expo-router';
import type { ReactElement } from 'react';

import { TAB_ICONS, TabBar } from '@/components/shell/TabBar';
import { homeFirst } from '@/components/shell/WithHistory';
import { useAccount } from '@/store/account';

export default function TabsLayout(): ReactElement {
  const offerSetup = useAccount((account) => account.offerSetup);
  if (offerSetup) return <Redirect href="/profile-setup" />;

  return (
    <Tabs screenLayout={homeFirst} screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {Object.keys(TAB_ICONS).map((name) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
