import { router } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { Fragment, type ReactNode } from 'react';

import { useUtcOffset } from '@/hooks/data/useUtcOffset';
import { strings } from '@/i18n/strings';
import { useStocktake } from '@/providers/StocktakeProvider';
import { Header } from '@/ui/components/Page';
import { TabBar, type Tab } from '@/ui/components/TabBar';
import { useWatchable } from '@/ui/useWatchable';

const TABS: (Tab & { route: string })[] = [
  { route: 'index', title: strings.tab.count, icon: 'scan' },
  { route: 'review', title: strings.tab.review, icon: 'list' },
  { route: 'share', title: strings.tab.share, icon: 'share' },
];

export default function TabsLayout(): ReactNode {
  const clearings = useWatchable(useStocktake().clearings);
  const utcOffset = useUtcOffset();
  return (
    <Tabs
      // A Clear starts each tab afresh, with no search, filter or message from the last stocktake.
      // So does a new time zone, which has every time drawn again.
      screenLayout={({ children }) => (
        <Fragment key={`${clearings} ${utcOffset}`}>{children}</Fragment>
      )}
      tabBar={({ state, navigation }) => (
        <TabBar
          tabs={TABS}
          current={state.index}
          onChoose={({ route }) => navigation.navigate(route)}
        />
      )}
    >
      {TABS.map(({ route, title }) => (
        <Tabs.Screen
          key={route}
          name={route}
          options={{
            header: () => <Header title={title} onMenu={() => router.navigate('/menu')} />,
          }}
        />
      ))}
    </Tabs>
  );
}
