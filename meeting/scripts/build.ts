import { buildMeetingPage } from './buildPage';

await buildMeetingPage();
