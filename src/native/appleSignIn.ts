import {appleAuth} from '@invertase/react-native-apple-authentication';
import type {AppleAuthorization, Device} from '../services/platform/device';

function nullIfCancelled(error: {code?: string}): null {
  if (error.code === appleAuth.Error.CANCELED) {
    return null;
  }
  throw error;
}

async function authorize(): Promise<AppleAuthorization | null> {
  const response = await appleAuth
    .performRequest({
      requestedOperation: appleAuth.Operation.LOGIN,
      requestedScopes: [appleAuth.Scope.EMAIL],
    })
    .catch(nullIfCancelled);
  if (!response) {
    return null;
  }
  const {identityToken, authorizationCode, nonce} = response;
  if (!identityToken || !authorizationCode) {
    throw new Error('Apple answered without a token.');
  }
  // The library makes the nonce, sends Apple its hash and returns the original.
  return {identityToken, authorizationCode, rawNonce: nonce};
}

export function appleSignInIfSupported(): Device['apple'] {
  return appleAuth.isSupported ? {authorize} : undefined;
}
