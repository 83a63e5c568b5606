import {useState, type ReactNode} from 'react';
import {
  Image,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {paletteOf} from '../../styles/teamColors';
import {colors, radius} from '../../styles/tokens';
import {Gradient} from './Gradient';
import type {Icon} from './icons';

interface PictureProps {
  uri: string | null | undefined;
  fit?: 'cover' | 'contain';
  style: StyleProp<ViewStyle>;
  /** Shown while the picture is missing, loading or broken. */
  children: ReactNode;
}

export function Picture({uri, fit = 'cover', style, children}: PictureProps) {
  const [loadedUri, setLoadedUri] = useState<string>();
  return (
    <View aria-hidden style={[styles.frame, style]}>
      {(!uri || loadedUri !== uri) && children}
      {uri ? (
        <Image
          source={{uri}}
          resizeMode={fit}
          onLoad={() => setLoadedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

interface ArtworkProps extends Pick<PictureProps, 'uri' | 'style'> {
  color: string;
  icon: Icon;
}

export function Artwork({uri, color, icon: Glyph, style}: ArtworkProps) {
  const {deep, wash} = paletteOf(color);
  return (
    <Picture uri={uri} style={[styles.artwork, style]}>
      <Gradient from={deep} to={wash} />
      <View>
        <Glyph size={32} color={colors.body} strokeWidth={1.5} />
      </View>
    </Picture>
  );
}

const styles = StyleSheet.create({
  frame: {alignItems: 'center', justifyContent: 'center', overflow: 'hidden'},
  artwork: {borderRadius: radius.tag},
});
