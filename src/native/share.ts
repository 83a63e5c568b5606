import {Platform, Share} from 'react-native';

export async function shareLink(title: string, url: string): Promise<void> {
  // Android's share sheet drops `url`, so there the link travels in the message.
  const content =
    Platform.OS === 'ios'
      ? {message: title, url}
      : {title, message: `${title}\n${url}`};
  await Share.share(content, {subject: title});
}
