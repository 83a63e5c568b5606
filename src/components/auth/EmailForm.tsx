import type {ReactNode} from 'react';
import {emailForm} from '../../../domain/account/signIn';
import {useForm} from '../../hooks/app/useForm';
import {TextField} from '../forms/Field';
import {FormScreen} from '../forms/FormScreen';
import {Notice} from '../ui/Notice';
import {Welcome} from './Welcome';

interface EmailFormProps {
  title: string;
  text: string;
  email?: string;
  problem?: string;
  submitLabel: string;
  onSubmit(email: string): Promise<unknown>;
  children?: ReactNode;
}

export function EmailForm({
  title,
  text,
  email = '',
  problem,
  submitLabel,
  onSubmit,
  children,
}: EmailFormProps) {
  const form = useForm({
    initialValues: {email},
    schema: emailForm,
    submit: typed => onSubmit(typed.email),
  });
  return (
    <FormScreen
      form={form}
      leavesFreely
      submitLabel={submitLabel}
      alternative={children}>
      <Welcome title={title} text={text} />
      {problem ? <Notice text={problem} /> : null}
      <TextField
        name="email"
        label="E-mail"
        placeholder="you@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={form.submitForm}
      />
    </FormScreen>
  );
}
