import { useEffect, useState, type ReactElement } from 'react';
import { DeviceEventEmitter } from 'react-native';

import { App } from '@/App';
import type { AppDependencies } from '@/config/dependencies';

import { GoogleAccountChooser } from './standIns/googleSignIn';

export const UNMOUNT_APP_EVENT = 'unmountApp';

export function DevRoot({ dependencies }: { dependencies: AppDependencies }): ReactElement | null {
  const [isMounted, setIsMounted] = useState(true);
  useEffect(() => {
    const listener = DeviceEventEmitter.addListener(UNMOUNT_APP_EVENT, () => setIsMounted(false));
    return () => listener.remove();
  }, []);

  if (!isMounted) return null;
  return (
    <>
      <App dependencies={dependencies} />
      <GoogleAccountChooser />
    </>
  );
}
