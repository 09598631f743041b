import { createHash } from 'node:crypto';
import { authRoutes, getErrorMessage, socialAuthRoutes, userRoutes } from '@derkenar/contract';
import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { createCurrentUser } from '../../../testing/currentUser';
import { fillField, pressControl } from '../../../testing/interactions';
import { renderApp } from '../../../testing/renderApp';
import { createScriptedApi } from '../../../testing/scriptedApi';

const findFeedTab = () => screen.findByRole('tab', { name: 'Akış' });

describe('email sign-in', () => {
  async function requestCode(resendAfterSeconds = 30) {
    const { api } = await renderApp();
    api.reply(authRoutes.requestSignInCode, { resendAfterSeconds });
    await fillField('E-posta adresin', 'ALI@EXAMPLE.COM ');
    await pressControl('Giriş kodu gönder');
    await screen.findByText('ali@example.com');
    return api;
  }

  test('validates the address, and keeps it after a mail failure and a language change', async () => {
    const { api } = await renderApp();
    api.replyWithError(authRoutes.requestSignInCode, 'mail_unavailable');
    await pressControl('Giriş kodu gönder');
    await screen.findByText('Geçerli bir e-posta adresi yaz.');
    // Android announces the live region itself.
    expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls).toEqual(
      Platform.OS === 'ios' ? [['Geçerli bir e-posta adresi yaz.']] : [],
    );
    expect(api.getRequests(authRoutes.requestSignInCode)).toEqual([]);
    expect(screen.queryByText('ya da')).toBeNull();

    await fillField('E-posta adresin', 'ali@example.com');
    await pressControl('Giriş kodu gönder');
    await screen.findByText(getErrorMessage('mail_unavailable', 'tr'));
    expect(screen.getByLabelText('E-posta adresin')).toHaveDisplayValue('ali@example.com');

    await pressControl('English');
    expect(screen.getByLabelText('Your email address')).toHaveDisplayValue('ali@example.com');
  });

  test('submits a pasted code with the challenge of its request, after a wrong code', async () => {
    const api = await requestCode();
    api.replyWithError(authRoutes.verifySignInCode, 'invalid_code');
    await fillField('Giriş kodu', '000 000');
    await screen.findByText('Kod yanlış ya da süresi dolmuş.');

    api.reply(authRoutes.verifySignInCode, { token: 'token', user: null });
    await fillField('Giriş kodu', '000000Kodun 123456, 10 dakika geçerli.');
    await screen.findByText('Profilini oluştur');
    const { challenge } = api.getRequests(authRoutes.requestSignInCode)[0].body;
    expect(challenge).toHaveLength(36);
    expect(api.getRequests(authRoutes.verifySignInCode)).toMatchObject([
      { body: { code: '000000', challenge } },
      { body: { code: '123456', challenge, email: 'ali@example.com' } },
    ]);
  });

  test('disables resend during the countdown, and reopens code entry after Back', async () => {
    const api = await requestCode();
    expect(screen.getByRole('button', { name: /Kodu yeniden gönder \(\d+ sn\)/ })).toBeDisabled();

    api.replyWithError(authRoutes.requestSignInCode, 'rate_limited');
    await pressControl('Geri');
    await pressControl('Giriş kodu gönder');
    expect(await screen.findByLabelText('Giriş kodu')).toBeOnTheScreen();
  });

  test('resends the code with the same challenge', async () => {
    const api = await requestCode(0);
    await pressControl('Kodu yeniden gönder');
    await screen.findByText('Yeni kodun yolda.');
    const [firstRequest, secondRequest] = api.getRequests(authRoutes.requestSignInCode);
    expect(secondRequest.body).toEqual(firstRequest.body);
  });
});

describe('social sign-in', () => {
  async function signInWithRedirect(redirectUrl) {
    const api = createScriptedApi();
    api.reply(socialAuthRoutes.listIdentityProviders, {
      items: [{ id: 'acme', name: 'Acme' }],
      nextCursor: null,
    });
    api.reply(socialAuthRoutes.startSocialSignIn, {
      authorizationUrl: 'https://acme.test/authorize',
    });
    api.reply(socialAuthRoutes.completeSocialSignIn, { token: 'token', user: createCurrentUser() });
    const { platform } = await renderApp({ api });
    const openAuthSession = jest
      .mocked(platform.authBrowser.openAuthSession)
      .mockResolvedValue(redirectUrl);
    await pressControl('Acme ile devam et');
    await waitFor(() =>
      expect(openAuthSession).toHaveBeenCalledWith('https://acme.test/authorize'),
    );
    return api;
  }

  test('exchanges the code with the verifier of its PKCE challenge', async () => {
    const api = await signInWithRedirect('derkenar://auth?code=single-use');
    await findFeedTab();
    const { code, codeVerifier } = socialAuthRoutes.completeSocialSignIn.body.parse(
      api.getRequests(socialAuthRoutes.completeSocialSignIn)[0].body,
    );
    expect(code).toBe('single-use');
    expect(api.getRequests(socialAuthRoutes.startSocialSignIn)[0].body).toEqual({
      codeChallenge: createHash('sha256').update(codeVerifier).digest('base64url'),
      redirectUri: 'derkenar://auth',
    });
  });

  test.each([
    ['email_not_verified', 'email_not_verified'],
    ['unknown_code', 'social_sign_in_failed'],
  ])('shows redirect error %s as %s', async (error, expectedCode) => {
    await signInWithRedirect(`derkenar://auth?error=${error}`);
    expect(await screen.findByText(getErrorMessage(expectedCode, 'tr'))).toBeOnTheScreen();
  });

  test.each([null, 'derkenar://auth?error=cancelled'])(
    'shows no error for redirect %s',
    async redirectUrl => {
      const api = await signInWithRedirect(redirectUrl);
      await screen.findByRole('button', { name: 'Acme ile devam et', disabled: false });
      expect(screen.queryByText(getErrorMessage('social_sign_in_failed', 'tr'))).toBeNull();
      expect(api.getRequests(socialAuthRoutes.completeSocialSignIn)).toEqual([]);
    },
  );
});

describe('profile setup', () => {
  async function fillProfile() {
    const { api } = await renderApp({ user: null });
    await fillField('Görünen ad', 'Elif Aydın');
    await fillField('Kullanıcı adı', 'KITAP_KURDU');
    await pressControl(/^Şehir/);
    await fillField('Şehir ara', 'igdir');
    await pressControl('Iğdır', 'radio');
    return api;
  }

  test('refuses an age under 15 and unaccepted rules without a request', async () => {
    const api = await fillProfile();
    await pressControl('15 altı', 'radio');
    await pressControl('Okumaya başla');
    await screen.findByText(/topluluk kurallarını kabul etmelisin/);
    expect(screen.getByText(/en az 15 yaşında/)).toBeOnTheScreen();
    expect(api.getRequests(userRoutes.saveProfile)).toEqual([]);
  });

  test('shows handle_taken on the field until it changes, then opens the feed', async () => {
    const api = await fillProfile();
    api.replyWithError(userRoutes.saveProfile, 'handle_taken');
    await pressControl('18 ve üzeri', 'radio');
    await pressControl(/kabul ediyorum/, 'checkbox');
    await pressControl('Okumaya başla');
    expect(await screen.findByHintText('Bu kullanıcı adı alınmış.')).toHaveDisplayValue(
      'KITAP_KURDU',
    );

    api.reply(userRoutes.saveProfile, createCurrentUser());
    await fillField('Kullanıcı adı', 'ELIF');
    expect(screen.queryByText('Bu kullanıcı adı alınmış.')).toBeNull();
    await pressControl('Okumaya başla');
    await findFeedTab();
    expect(api.getRequests(userRoutes.saveProfile)[1].body).toEqual({
      handle: 'elif',
      displayName: 'Elif Aydın',
      city: 'Iğdır',
      ageBand: 'adult',
      acceptsRules: true,
      bio: '',
    });
  });
});
