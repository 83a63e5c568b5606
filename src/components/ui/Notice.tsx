import {StyleSheet} from 'react-native';
import {colors, radius, space} from '../../styles/tokens';
import {CircleAlert, type Icon} from './icons';
import {Row} from './Layout';
import {Text} from './Text';

interface NoticeProps {
  text: string;
  icon?: Icon;
  /** Runs from edge to edge. */
  banner?: boolean;
}

export function Notice({text, icon: Glyph = CircleAlert, banner}: NoticeProps) {
  return (
    <Row
      role="alert"
      centered={banner}
      style={[styles.notice, !banner && styles.rounded]}>
      <Glyph size={16} color={colors.warning} />
      <Text
        size="caption"
        weight="medium"
        tone="warning"
        lines={5}
        fill={!banner}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
    backgroundColor: colors.warningWash,
  },
  rounded: {borderRadius: radius.tag},
});
