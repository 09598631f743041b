import qrCode from 'qrcode-terminal';
import type { TestLogin } from './devTools/testLogins';

interface Summary {
  appUrl: string;
  devToolsUrl: string;
  apiUrl: string;
  /** Null without `--lan`. */
  expoGoUrl: string | null;
  testLogins: TestLogin[];
}

export function printSummary({
  appUrl,
  devToolsUrl,
  apiUrl,
  expoGoUrl,
  testLogins,
}: Summary): void {
  console.log(`
Derkenar is running. Ctrl-C stops it.

  App    ${appUrl}  (the first load builds it, which can take a minute)
  Inbox  ${devToolsUrl}  (sign-in codes for any address arrive here)
  API    ${apiUrl}
`);
  console.log(
    testLogins.length > 0
      ? 'Test logins, one tap each on the Welcome screen:'
      : 'No test logins: this database has data of its own and was not seeded.',
  );
  for (const { displayName, handle, email } of testLogins) {
    console.log(`  ${displayName.padEnd(14)} @${handle.padEnd(14)} ${email}`);
  }
  if (expoGoUrl) {
    console.log(`\nOn a phone in this network, open ${expoGoUrl} in Expo Go:`);
    qrCode.generate(expoGoUrl, { small: true });
    console.log('Anyone in this network can open the inbox and sign in to this database.\n');
  } else {
    console.log('\nFor a phone: npm run dev -- --lan\n');
  }
}
