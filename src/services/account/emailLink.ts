import {sendSignInLinkToEmail, signInWithEmailLink} from 'firebase/auth';
import {APP_ID, type AppServices} from '../platform/appServices';

export const SIGN_IN_PATH = 'sign-in';

/** True also for a mangled one, so that its failure is explained. It may come wrapped in another link. */
export const isSignInLink = (url: string) =>
  /\/__\/auth\/|[?&]oobCode=/.test(url);

export async function sendSignInLink(
  {auth, device, linkOrigin}: AppServices,
  email: string,
) {
  const {hostname, protocol} = new URL(linkOrigin);
  // Firebase refuses its own default domains as a link domain.
  const isCustomDomain =
    protocol === 'https:' && !/\.(firebaseapp\.com|web\.app)$/.test(hostname);
  await device.signInEmail.save(email);
  await sendSignInLinkToEmail(auth, email, {
    url: `${linkOrigin}/${SIGN_IN_PATH}`,
    handleCodeInApp: true,
    iOS: {bundleId: APP_ID},
    android: {packageName: APP_ID},
    ...(isCustomDomain && {linkDomain: hostname}),
  });
}

export async function finishSignIn(
  {auth, device}: AppServices,
  email: string,
  link: string,
) {
  await signInWithEmailLink(auth, email, link);
  await device.signInEmail.clear();
}
