import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { EventLoader } from '../../components/event/EventLoader';
import { MeetingFlow } from '../../components/meeting/MeetingFlow';
import { ConfirmDialogProvider } from '../../context/ConfirmDialogContext';
import { ThemeProvider } from '../../context/ThemeContext';
import type { RootStackScreenProps } from '../../navigation/types';

/** Always dark, as are its sheets and dialogs. */
export function MeetingScreen({ route }: RootStackScreenProps<'Meeting'>): ReactElement {
  const isFocused = useIsFocused();
  return (
    <ThemeProvider preference="dark">
      {isFocused && <StatusBar style="light" />}
      <ConfirmDialogProvider>
        <EventLoader eventId={route.params.eventId} retainsEvent>
          {event => <MeetingFlow event={event} />}
        </EventLoader>
      </ConfirmDialogProvider>
    </ThemeProvider>
  );
}
