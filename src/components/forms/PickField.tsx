import {StyleSheet} from 'react-native';
import {colors, radius, space} from '../../styles/tokens';
import {IconButton} from '../ui/Button';
import {ChevronDown, X} from '../ui/icons';
import {Row} from '../ui/Layout';
import {Tap} from '../ui/Tap';
import {Text} from '../ui/Text';
import {Field} from './Field';

interface PickFieldProps {
  name: string;
  label: string;
  picked: string | null | undefined;
  placeholder: string;
  onPress(): void;
  onClear?(): void;
}

/** A field whose value is chosen in a sheet. */
export function PickField({
  name,
  label,
  picked,
  placeholder,
  onPress,
  onClear,
}: PickFieldProps) {
  return (
    <Field name={name} label={label}>
      <Row gap="xs" style={styles.box}>
        <Tap
          row
          label={`${label}: ${picked || placeholder}`}
          onPress={onPress}
          style={styles.opener}>
          <Text fill size="lead" tone={picked ? 'primary' : 'muted'} lines={1}>
            {picked || placeholder}
          </Text>
          <ChevronDown size={18} color={colors.muted} />
        </Tap>
        {picked && onClear ? (
          <IconButton
            icon={X}
            size={18}
            label={`Clear ${label}`}
            onPress={onClear}
          />
        ) : null}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: {
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.raised,
    backgroundColor: colors.card,
  },
  opener: {flex: 1, paddingHorizontal: space.md},
});
