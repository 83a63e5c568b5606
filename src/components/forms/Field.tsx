import {useField, useFormikContext} from 'formik';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {characterCount, withCommas} from '../../../domain/text';
import {colors} from '../../styles/tokens';
import type {Choice} from '../sheets/Picker';
import {ChipChoices} from '../ui/Chip';
import {Input, type InputProps} from '../ui/Input';
import {Row, Stack} from '../ui/Layout';
import {CheckRow} from '../ui/ListRow';
import {Caption, Text} from '../ui/Text';

interface FieldProps {
  name: string;
  label?: string;
  note?: ReactNode;
  children: ReactNode;
}

/** Shown once she has tried to submit, and gone as soon as it is fixed. */
function useFieldError(name: string) {
  const {submitCount, getFieldMeta} = useFormikContext();
  const {error} = getFieldMeta(name);
  return submitCount > 0 ? error : undefined;
}

export function useFieldValue<Value>(name: string) {
  const [{value}, , {setValue}] = useField<Value>(name);
  return [value, setValue] as const;
}

export const Problem = ({text}: {text: string | undefined}) =>
  text ? (
    <Text role="alert" size="caption" tone="danger">
      {text}
    </Text>
  ) : null;

/** A label above a control, and its error below. */
export function Field({name, label, note, children}: FieldProps) {
  return (
    <Stack gap="xs">
      {label ? (
        <Row>
          <Caption fill weight="medium">
            {label}
          </Caption>
          {note}
        </Row>
      ) : null}
      {children}
      <Problem text={useFieldError(name)} />
    </Stack>
  );
}

/** Appears near the limit. Text past it is kept, so that a long paste loses nothing. */
export function CharactersLeft({text, most}: {text: string; most: number}) {
  const left = most - characterCount(text);
  return left <= most / 10 ? (
    <Caption tabular tone={left < 0 ? 'danger' : 'muted'}>
      {left < 0 ? `${withCommas(-left)} over` : `${left} left`}
    </Caption>
  ) : null;
}

interface TextFieldProps extends InputProps {
  name: string;
  label: string;
  most?: number;
}

export function TextField({
  name,
  label,
  most,
  multiline,
  ...rest
}: TextFieldProps) {
  const [value, setValue] = useFieldValue<string>(name);
  const isWrong = Boolean(useFieldError(name));
  return (
    <Field
      name={name}
      label={label}
      note={most && <CharactersLeft text={value} most={most} />}>
      <Input
        aria-label={label}
        value={value}
        onChangeText={text => setValue(text)}
        multiline={multiline}
        style={[
          styles.input,
          multiline && styles.paragraph,
          isWrong && styles.wrong,
        ]}
        {...rest}
      />
    </Field>
  );
}

export const LinkField = (props: TextFieldProps) => (
  <TextField
    inputMode="url"
    autoCapitalize="none"
    autoCorrect={false}
    placeholder="shop.example.com"
    {...props}
  />
);

export function ChoiceField({
  name,
  label,
  choices,
}: {
  name: string;
  label: string;
  choices: readonly Choice<string>[];
}) {
  const [value, setValue] = useFieldValue<string>(name);
  return (
    <Field name={name} label={label}>
      <Row wrap role="radiogroup" aria-label={label}>
        <ChipChoices choices={choices} value={value} onChange={setValue} />
      </Row>
    </Field>
  );
}

export function CheckField({name, title}: {name: string; title: string}) {
  const [value, setValue] = useFieldValue<boolean>(name);
  return (
    <Field name={name}>
      <CheckRow
        title={title}
        checked={value}
        onPress={() => setValue(!value)}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    borderWidth: 1,
    borderColor: colors.raised,
    backgroundColor: colors.card,
  },
  paragraph: {minHeight: 112, textAlignVertical: 'top'},
  wrong: {borderColor: colors.danger},
});
