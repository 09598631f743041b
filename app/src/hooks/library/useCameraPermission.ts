import { useEffect, useRef, useState } from 'react';
import { usePlatform } from '../../context/PlatformContext';
import { useIsForeground } from '../ui/useIsForeground';

/** Asks once, and reads the permission again on each return to the app. Undefined until answered. */
export function useCameraPermission(): boolean | undefined {
  const { mediaPermissions: permissions } = usePlatform();
  const isForeground = useIsForeground();
  const [isGranted, setIsGranted] = useState<boolean>();
  const requestRef = useRef<Promise<boolean>>(null);

  useEffect(() => {
    if (!isForeground) return;
    requestRef.current = (
      requestRef.current?.then(() => permissions.hasPermission('camera')) ??
      permissions.requestPermission('camera')
    ).catch(() => false);
    void requestRef.current.then(setIsGranted);
  }, [isForeground, permissions]);

  return isGranted;
}
