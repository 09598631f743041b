import { render } from '@testing-library/react-native';
import { WebView } from 'react-native-webview';
import { MeetingWebView } from './MeetingWebView';

jest.mock('react-native-webview', () => ({ WebView: jest.fn(() => null) }));
jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

test.each([
  ['https://derkenar.test/meeting/#token=a', true],
  ['https://derkenar.test.example/meeting/', false],
  ['https://derkenar.test:8443/meeting/', false],
  ['http://derkenar.test/meeting/', false],
])('answers a navigation to %s with %s', (url, expectedResult) => {
  render(
    <MeetingWebView
      ref={null}
      url="https://derkenar.test/meeting/#token=a"
      label="Toplantı"
      backgroundColor="black"
      onMessage={jest.fn()}
      onFailure={jest.fn()}
    />,
  );
  const [{ onShouldStartLoadWithRequest }] = jest.mocked(WebView).mock.lastCall;
  expect(onShouldStartLoadWithRequest({ url })).toBe(expectedResult);
});
