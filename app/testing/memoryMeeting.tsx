import type { MeetingCommand, MeetingPageMessage } from '@derkenar/contract';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { useImperativeHandle, type ReactElement } from 'react';
import { View } from 'react-native';
import type { MeetingViewProps } from '../src/services/platform/types';

/** Receives each command that the app posts to the meeting page. */
export const onMeetingCommand = jest.fn<void, [MeetingCommand]>();

export function MemoryMeetingView({ ref }: MeetingViewProps): ReactElement {
  useImperativeHandle(ref, () => ({ postMessage: data => onMeetingCommand(JSON.parse(data)) }));
  return <View testID="meeting-view" />;
}

/** Delivers `message` as if the meeting page had posted it. */
export async function postPageMessage(message: MeetingPageMessage): Promise<void> {
  await fireEventAsync(
    await screen.findByTestId('meeting-view'),
    'message',
    JSON.stringify(message),
  );
}
