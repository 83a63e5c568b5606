import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {FormikProvider, type FormikContextType} from 'formik';
import type {ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {PAGE_EDGE, space} from '../../styles/tokens';
import {Footer, Screen} from '../page/Screen';
import {askFirst} from '../sheets/menus';
import {Button} from '../ui/Button';
import {Caption} from '../ui/Text';

interface FormScreenProps<Values> {
  form: FormikContextType<Values>;
  title?: string;
  submitLabel: string;
  /** For a form whose draft is saved, or too short to matter. Others ask before leaving. */
  leavesFreely?: boolean;
  action?: ReactNode;
  /** For a form that destroys something: what to ask before it is submitted. */
  warning?: {title: string; text: string; confirmLabel: string};
  /** Another way forward, under the main button. */
  alternative?: ReactNode;
  children: ReactNode;
}

export function FormScreen<Values>({
  form,
  title,
  submitLabel,
  leavesFreely,
  action,
  warning,
  alternative,
  children,
}: FormScreenProps<Values>) {
  const navigation = useNavigation();
  usePreventRemove(
    !leavesFreely && form.dirty && !form.isSubmitting,
    ({data}) =>
      askFirst({
        title: 'Leave without saving?',
        text: 'What you typed here will be lost.',
        confirmLabel: 'Discard',
        onConfirm: () => navigation.dispatch(data.action),
      }),
  );
  const footer = (
    <Footer>
      {form.submitCount > 0 && !form.isValid && (
        <Caption tone="danger" align="center">
          A field above needs fixing.
        </Caption>
      )}
      <Button
        label={submitLabel}
        busy={form.isSubmitting}
        kind={warning ? 'danger' : 'primary'}
        onPress={() =>
          warning
            ? askFirst({...warning, onConfirm: form.submitForm})
            : form.submitForm()
        }
      />
      {alternative}
    </Footer>
  );
  return (
    <FormikProvider value={form}>
      <Screen title={title} action={action} footer={footer}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.fields}>
          {children}
        </ScrollView>
      </Screen>
    </FormikProvider>
  );
}

export function SheetForm<Values>({
  form,
  submitLabel,
  children,
}: FormScreenProps<Values>) {
  return (
    <FormikProvider value={form}>
      {children}
      <Button
        label={submitLabel}
        busy={form.isSubmitting}
        onPress={form.submitForm}
      />
    </FormikProvider>
  );
}

const styles = StyleSheet.create({
  fields: {gap: space.lg, padding: PAGE_EDGE, paddingTop: space.xs},
});
