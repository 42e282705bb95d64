import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';

import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { loadData } from '@/store/startup';
import { FONT_SOURCES } from '@/theme/fonts';

import { BackgroundTasks } from './BackgroundTasks';

void SplashScreen.preventAutoHideAsync();

type StartupGateProps = {
  /** Replaces `children` while the stored data cannot be read. */
  recovery: ReactNode;
  children: ReactNode;
};

/** Keeps the splash screen up until the fonts and all stored data have loaded. */
export function StartupGate({ recovery, children }: StartupGateProps) {
  const dispatch = useAppDispatch();
  const loadStatus = useAppSelector((state) => state.session.loadStatus);
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const isLoading = loadStatus === 'loading' || (!areFontsLoaded && !fontError);

  useEffect(() => void dispatch(loadData()), [dispatch]);
  useEffect(() => {
    if (!isLoading) void SplashScreen.hideAsync();
  }, [isLoading]);

  if (isLoading) return null;
  if (loadStatus !== 'ready') return recovery;
  return (
    <>
      {children}
      <BackgroundTasks />
    </>
  );
}
