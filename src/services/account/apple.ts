import {OAuthProvider, signInWithCredential, type Auth} from 'firebase/auth';
import {APP_ID} from '../platform/appServices';
import type {AppleAuthorization} from '../platform/device';

const APPLE = 'apple.com';

export const signInWithApple = (
  auth: Auth,
  {identityToken, rawNonce}: AppleAuthorization,
) =>
  signInWithCredential(
    auth,
    new OAuthProvider(APPLE).credential({idToken: identityToken, rawNonce}),
  );

export const usesApple = (auth: Auth) =>
  auth.currentUser?.providerData.some(({providerId}) => providerId === APPLE) ??
  false;

/** The SDK's `revokeAccessToken` cannot send a code, which is all that Apple gives a phone. */
export async function revokeAppleCode(
  auth: Auth,
  authorizationCode: string,
): Promise<void> {
  const {apiScheme, apiHost, apiKey} = auth.config;
  await fetch(
    `${apiScheme}://${apiHost}/v2/accounts:revokeToken?key=${apiKey}`,
    {
      method: 'POST',
      headers: {
        'Content-Type': 'application/json',
        'X-Ios-Bundle-Identifier': APP_ID,
      },
      body: JSON.stringify({
        providerId: APPLE,
        tokenType: 'CODE',
        token: authorizationCode,
        idToken: await auth.currentUser?.getIdToken(),
      }),
    },
  );
}
