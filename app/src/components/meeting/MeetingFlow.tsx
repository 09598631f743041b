import type { ClubEvent } from '@derkenar/contract';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useAccount } from '../../context/AccountContext';
import { useDevicePermissions } from '../../hooks/meeting/useDevicePermissions';
import { fetchMeetingToken } from '../../services/meeting/meetingToken';
import type { EntryChoices, MeetingEnding } from '../../services/meeting/types';
import { Screen } from '../layouts/Screen';
import { MeetingEndNotice } from './MeetingEndNotice';
import { MeetingEntry } from './MeetingEntry';
import { MeetingRoom } from './MeetingRoom';

type Step =
  | { name: 'entry' | 'joining' | 'left' }
  | { name: 'room'; url: string; choices: EntryChoices }
  | { name: 'ended'; ending: MeetingEnding };

/** Leads from the entry step to the room, and from there back or to the reason that it ended. */
export function MeetingFlow({ event }: { event: ClubEvent }): ReactElement {
  const { apiClient } = useAccount();
  const navigation = useNavigation();
  const permissions = useDevicePermissions();
  const [step, setStep] = useState<Step>({ name: 'entry' });

  function showEnding(ending: MeetingEnding): void {
    setStep({ name: 'ended', ending });
  }

  async function joinMeeting(choices: EntryChoices): Promise<void> {
    setStep({ name: 'joining' });
    try {
      const { url } = await fetchMeetingToken(apiClient, event.id);
      setStep({ name: 'room', url, choices });
    } catch (error) {
      showEnding({ reason: 'token_failed', error });
    }
  }

  useEffect(() => {
    if (step.name === 'left') navigation.goBack();
  }, [navigation, step.name]);

  if (step.name === 'left') return <Screen>{null}</Screen>;
  if (step.name === 'ended') {
    return (
      <MeetingEndNotice
        ending={step.ending}
        onRejoin={() => setStep({ name: 'entry' })}
        onClose={navigation.goBack}
      />
    );
  }
  if (step.name === 'room') {
    return (
      <MeetingRoom
        event={event}
        url={step.url}
        choices={step.choices}
        permissions={permissions}
        onEnd={showEnding}
        onLeft={() => setStep({ name: 'left' })}
      />
    );
  }
  return (
    <MeetingEntry
      event={event}
      permissions={permissions}
      isJoining={step.name === 'joining'}
      onJoin={choices => void joinMeeting(choices)}
      onCancel={navigation.goBack}
    />
  );
}
