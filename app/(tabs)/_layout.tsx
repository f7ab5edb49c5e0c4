import { router } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { Fragment, type ReactNode } from 'react';

import { useStoreValue } from '@/hooks/data/useStoreValue';
import { strings } from '@/i18n/strings';
import { useStocktake } from '@/providers/StocktakeProvider';
import { Header } from '@/ui/components/Page';
import { TabBar, type Tab } from '@/ui/components/TabBar';

const TABS: (Tab & { route: string })[] = [
  { route: 'index', title: strings.tab.count, icon: 'scan' },
  { route: 'review', title: strings.tab.review, icon: 'list' },
  { route: 'share', title: strings.tab.share, icon: 'share' },
];

export default function TabsLayout(): ReactNode {
  const clearings = useStoreValue(useStocktake().clearings, (n) => n);
  return (
    <Tabs
      // A Clear starts each tab afresh, with no search, filter or message from the last stocktake.
      screenLayout={({ children }) => <Fragment key={clearings}>{children}</Fragment>}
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
