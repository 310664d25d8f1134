import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { useCallback, useEffect, useState } from 'react';
import { useServices } from '../context/ServicesContext';
import { fontAssets } from '../styles/typography';
import CrashView from './CrashView';

/** Keeps the splash screen up until the fonts, the language and the stored session are loaded. */
const StartupGate = ({ children }) => {
  const services = useServices();
  const [areFontsLoaded, fontError] = useFonts({ ...fontAssets, ...Ionicons.font });
  const [status, setStatus] = useState('loading');
  const isSettled = status !== 'loading' && (areFontsLoaded || Boolean(fontError));

  const restore = useCallback(
    () =>
      services.restore().then(
        () => setStatus('ready'),
        () => setStatus('failed'),
      ),
    [services],
  );

  useEffect(() => {
    const stop = services.start();
    restore();
    return stop;
  }, [services, restore]);

  useEffect(() => {
    if (isSettled) services.device.hideSplashScreen();
  }, [services, isSettled]);

  if (!isSettled) return null;
  return status === 'ready' ? children : <CrashView onRetry={restore} />;
};

export default StartupGate;
