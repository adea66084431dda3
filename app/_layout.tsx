import { QueryClientProvider } from '@tanstack/react-query';
import type { ErrorBoundaryProps } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement, type ReactNode } from 'react';

import { useColorScheme } from 'react-native';
import { queryClient, watchConnection } from '@/api/connection';
import { AfterLaunch } from '@/components/shell/AfterLaunch';
import { BetaNotice } from '@/components/notices/BetaNotice';
import { MoveOffer } from '@/components/privacy/MoveOffer';
import { AppStack } from '@/components/shell/AppStack';
import { Services } from '@/components/shell/onDemand';
import { Standalone } from '@/components/shell/Standalone';
import { StartFailure } from '@/components/shell/StartFailure';
import { SwitcherCover } from '@/components/shell/SwitcherCover';
import { WithHistory } from '@/components/shell/WithHistory';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Spinner } from '@/components/ui/Spinner';
import { watchReducedMotion } from '@/components/ui/useReducedMotion';
import { t } from '@/i18n';
import { reportCrash } from '@/platform/crashReports';
import { useFontsSettled } from '@/platform/fonts';
import { useAccount } from '@/store/account';
import { askForHistory } from '@/store/preview';
import { watchToday } from '@/store/today';
import { PaletteContext, palettes } from '@/theme';

export const unstable_settings = { anchor: '(tabs)' };

/** Follows the system's appearance once for the whole app, which costs far less than once for each text. */
function SystemColors({ children }: { children: ReactNode }): ReactElement {
  return <PaletteContext value={palettes[useColorScheme() ?? 'light']}>{children}</PaletteContext>;
}

function StartUpGate(): ReactElement {
  const stage = useAccount((account) => account.stage);
  const fontsSettled = useFontsSettled();

  useEffect(() => watchConnection(), []);
  useEffect(() => watchToday(), []);
  useEffect(() => watchReducedMotion(), []);

  if (stage === 'starting' || !fontsSettled) {
    return (
      <Standalone>
        <AfterLaunch>
          <Spinner />
        </AfterLaunch>
      </Standalone>
    );
  }
  if (stage === 'failed') return <StartFailure />;
  if (stage === 'offeringMove') return <MoveOffer />;

  return (
    <QueryClientProvider client={queryClient}>
      <AppStack />
      <BetaNotice />
      <WithHistory>
        <AfterLaunch>
          <Services />
        </AfterLaunch>
      </WithHistory>
      <StatusBar style="auto" />
    </QueryClientProvider>
  );
}

export default function RootLayout(): ReactElement {
  return (
    <SystemColors>
      <StartUpGate />
      <SwitcherCover />
    </SystemColors>
  );
}

export function ErrorBoundary({ error, retry }: ErrorBoundaryProps): ReactElement {
  useEffect(() => reportCrash(error), [error]);
  // If a preview was the cause, her history replaces it.
  useEffect(() => askForHistory(), []);
  return (
    <SystemColors>
      <Standalone>
        <EmptyState icon="alert-circle-outline" title={t('shell.crashed.title')} text={t('shell.crashed.message')}>
          <Button icon="refresh" label={t('common.retry')} onPress={retry} />
        </EmptyState>
      </Standalone>
    </SystemColors>
  );
}
