import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../context/PlatformContext';
import { reportError } from '../../services/errorReporting';
import { MEDIA_DEVICES, type MediaDevice } from '../../services/platform/mediaPermissions';
import { useErrorToast } from '../network/useErrorToast';
import { useIsForeground } from '../ui/useIsForeground';
import { useToast } from '../ui/useToast';

export interface DevicePermissions {
  /** Undefined until the system's prompts are answered. */
  deniedDevices: MediaDevice[] | undefined;
  /** Resolves to whether `device` may be turned on. A refusal offers the system settings. */
  requestDevice: (device: MediaDevice) => Promise<boolean>;
  settingsAction: { label: string; onPress: () => void };
}

type PermissionCheck = (device: MediaDevice) => Promise<boolean>;

/** A failed check counts as a refusal, so the member can still join and listen. */
async function runCheck(check: PermissionCheck, device: MediaDevice): Promise<boolean> {
  return (await check(device).catch(reportError)) === true;
}

async function listDeniedDevices(check: PermissionCheck): Promise<MediaDevice[]> {
  const deniedDevices: MediaDevice[] = [];
  // Android shows one prompt at a time.
  for (const device of MEDIA_DEVICES)
    if (!(await runCheck(check, device))) deniedDevices.push(device);
  return deniedDevices;
}

/** Asks for the microphone and camera on mount, and reads both again on each return to the app. */
export function useDevicePermissions(): DevicePermissions {
  const { t } = useTranslation();
  const { mediaPermissions } = usePlatform();
  const { showInfo } = useToast();
  const showError = useErrorToast();
  const isForeground = useIsForeground();
  const [deniedDevices, setDeniedDevices] = useState<MediaDevice[]>();
  const lastCheckRef = useRef<Promise<void>>(null);

  useEffect(() => {
    if (!isForeground) return;
    const check =
      lastCheckRef.current?.then(() => listDeniedDevices(mediaPermissions.hasPermission)) ??
      listDeniedDevices(mediaPermissions.requestPermission);
    lastCheckRef.current = check.then(setDeniedDevices);
  }, [isForeground, mediaPermissions]);

  const settingsAction = {
    label: t('meeting.openSettings'),
    onPress: (): void => void mediaPermissions.openSystemSettings().catch(showError),
  };

  async function requestDevice(device: MediaDevice): Promise<boolean> {
    if (!deniedDevices?.includes(device)) return true;
    const isGranted = await runCheck(mediaPermissions.requestPermission, device);
    if (isGranted) setDeniedDevices(devices => devices?.filter(name => name !== device));
    else showInfo(t(`meeting.denied.${device}`), settingsAction);
    return isGranted;
  }

  return { deniedDevices, requestDevice, settingsAction };
}
