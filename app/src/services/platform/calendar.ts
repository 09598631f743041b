import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

/** From this version on, as on Android, the system's dialog needs no access to the calendar. */
const PERMISSIONLESS_IOS_VERSION = 17;

interface CalendarEntry {
  title: string;
  startDate: Date;
  endDate: Date;
  location: string | undefined;
  notes: string;
}

export interface Calendar {
  /** Opens the system's dialog. Resolves to false when the permission for it is refused. */
  addEntry: (entry: CalendarEntry) => Promise<boolean>;
}

export const calendar: Calendar = {
  async addEntry(entry) {
    const needsPermission =
      Platform.OS === 'ios' && parseInt(Platform.Version, 10) < PERMISSIONLESS_IOS_VERSION;
    if (needsPermission && !(await requestCalendarPermissionsAsync()).granted) return false;
    await createEventInCalendarAsync(entry);
    return true;
  },
};
