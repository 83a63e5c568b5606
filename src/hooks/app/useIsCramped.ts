import {useWindowDimensions} from 'react-native';

/** True on a narrow phone, or an ordinary one with large text. */
export function useIsCramped(): boolean {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < 350;
}
