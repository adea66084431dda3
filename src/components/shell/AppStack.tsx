import { DarkTheme, DefaultTheme, ThemeProvider } from '@react-navigation/native';
import { Stack } from 'expo-router';
import { useEffect, type ReactElement } from 'react';

import { AwardNews } from '@/components/points/AwardNews';
import { dismissQuestion } from '@/components/ui/ask';
import { hideToast } from '@/components/ui/toast';
import { useReducedMotion } from '@/components/ui/useReducedMotion';
import { DOORS, useAccount } from '@/store/account';
import { useAppMeta } from '@/store/appMeta';
import { palettes, useColors } from '@/theme';

import { homeFirst } from './WithHistory';

/** Full screen rather than a sheet, so that a swipe cannot drop a form and the keyboard's offset holds. */
const MODAL = { presentation: 'fullScreenModal', gestureEnabled: false } as const;

export function AppStack(): ReactElement {
  const stage = useAccount((account) => account.stage);
  const usualDoor = useAppMeta((meta) => (meta.isNewInstall ? 'sign-up' : 'sign-in'));
  // The app opens on the first.
  const doors = [...new Set([useAccount((account) => account.door) ?? usualDoor, ...DOORS])];
  const colors = useColors();
  const reducedMotion = useReducedMotion();

  // What was said to one member must not wait for the next.
  useEffect(
    () => () => {
      dismissQuestion();
      hideToast();
    },
    [],
  );

  const base = colors === palettes.dark ? DarkTheme : DefaultTheme;
  const { primary, background, card, text, border } = colors;
  return (
    <ThemeProvider value={{ ...base, colors: { ...base.colors, primary, background, card, text, border } }}>
      <Stack
        screenLayout={homeFirst}
        screenOptions={{ headerShown: false, animation: reducedMotion ? 'none' : 'default' }}
      >
        <Stack.Protected guard={stage === 'member'}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="profile-setup" options={{ gestureEnabled: false }} />
          <Stack.Screen name="edit-profile/[topic]" options={MODAL} />
          <Stack.Screen name="edit-username" options={MODAL} />
          <Stack.Screen name="change-password" options={MODAL} />
          <Stack.Screen name="edit-picture" options={MODAL} />
          <Stack.Screen name="self-check" options={MODAL} />
          <Stack.Screen name="noticed" options={MODAL} />
          <Stack.Screen name="day/[date]" options={MODAL} />
          <Stack.Screen name="log-period" options={MODAL} />
          <Stack.Screen name="points" />
          <Stack.Screen name="rewards" />
          <Stack.Screen name="redemption/[id]" />
          <Stack.Screen name="quizzes" />
          <Stack.Screen name="quiz/[id]" />
          <Stack.Screen name="report/[id]" />
          <Stack.Screen name="summary" />
          <Stack.Screen name="concern/[id]" />
          <Stack.Screen name="past-concerns" />
          <Stack.Screen name="care-step" options={MODAL} />
          <Stack.Screen name="education" />
        </Stack.Protected>
        <Stack.Protected guard={stage === 'signedOut'}>
          {doors.map((door) => (
            <Stack.Screen key={door} name={`(auth)/${door}`} />
          ))}
        </Stack.Protected>
        <Stack.Protected guard={stage === 'unverified'}>
          <Stack.Screen name="(auth)/confirm-code" />
        </Stack.Protected>
      </Stack>
      <AwardNews />
    </ThemeProvider>
  );
}
