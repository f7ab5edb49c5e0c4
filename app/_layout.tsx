import { router, Stack, ThemeProvider, type ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';

import { useNavigationLook } from '@/hooks/navigation/useNavigationLook';
import { USUAL_STATUS_BAR } from '@/hooks/navigation/useStatusBar';
import { StocktakeProvider } from '@/providers/StocktakeProvider';
import { SystemLook } from '@/ui/components/SystemLook';
import { Crash } from '@/ui/screens/Crash';

/** A route that is opened cold has the tabs behind it. */
export const unstable_settings = { anchor: '(tabs)' };

const OVERLAYS = ['menu', 'clear'];

/** The screen behind stays in view, and no animation holds up input. */
const OVERLAY = {
  presentation: 'transparentModal',
  animation: 'none',
  contentStyle: { backgroundColor: 'transparent' },
} as const;

function Routes(): ReactNode {
  const { theme, animation } = useNavigationLook();
  return (
    <ThemeProvider value={theme}>
      <Stack screenOptions={{ headerShown: false, animation }}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="(count)" options={{ animation: 'none', gestureEnabled: false }} />
        {OVERLAYS.map((name) => (
          <Stack.Screen key={name} name={name} options={OVERLAY} />
        ))}
      </Stack>
    </ThemeProvider>
  );
}

export default function RootLayout(): ReactNode {
  return (
    <SystemLook>
      {USUAL_STATUS_BAR}
      <StocktakeProvider>
        <Routes />
      </StocktakeProvider>
    </SystemLook>
  );
}

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactNode {
  return <Crash onRestart={() => void retry().then(() => router.dismissTo('/'))} />;
}
