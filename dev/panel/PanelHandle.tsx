import {Pressable, StyleSheet, View} from 'react-native';
import {closeSheet, showSheet} from '../../src/components/sheets/sheet';
import {colors} from '../../src/styles/tokens';
import {DevPanel, type DevPanelProps} from './DevPanel';

/** The folded panel: a sliver in the page's left margin. */
export function PanelHandle({openPath, ...props}: DevPanelProps) {
  const closeAndOpen = (path: string) => {
    closeSheet();
    openPath(path);
  };
  const open = () =>
    showSheet({
      title: 'Dev panel',
      tall: true,
      body: <DevPanel {...props} openPath={closeAndOpen} />,
    });
  return (
    <Pressable
      role="button"
      aria-label="Dev panel"
      onPress={open}
      hitSlop={8}
      style={styles.handle}>
      <View style={styles.grip} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    left: 0,
    top: '60%',
    width: 12,
    paddingVertical: 12,
  },
  grip: {
    width: 3,
    height: 40,
    borderTopRightRadius: 3,
    borderBottomRightRadius: 3,
    backgroundColor: colors.selected,
  },
});
