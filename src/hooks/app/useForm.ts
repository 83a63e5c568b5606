import {
  getIn,
  setIn,
  useFormik,
  type FormikErrors,
  type FormikValues,
} from 'formik';
import type {z} from 'zod';
import {failureOf} from '../../services/data/failure';
import {hideToast, mustBeOnline, showRetryToast} from './toast';

interface FormPlan<Values, Parsed> {
  initialValues: Values;
  /** The same schema that the server checks. */
  schema: z.ZodType<Parsed>;
  /** Checks that a schema cannot make, by field. */
  moreErrors?(values: Values): Record<string, string | undefined>;
  submit(parsed: Parsed, values: Values): Promise<unknown>;
}

/** A formik form whose errors, the server's included, land beside their fields. Other failures get the retry toast. */
export function useForm<Values extends FormikValues, Parsed>(
  plan: FormPlan<Values, Parsed>,
) {
  const form = useFormik<Values>({
    initialValues: plan.initialValues,
    validateOnBlur: false,
    validate(values) {
      const issues = plan.schema.safeParse(values).error?.issues ?? [];
      return [
        ...issues.map(({path, message}) => [path.join('.'), message] as const),
        ...Object.entries(plan.moreErrors?.(values) ?? {}),
      ].reduce<FormikErrors<Values>>(
        (errors, [field, message]) =>
          getIn(errors, field) ? errors : setIn(errors, field, message),
        {},
      );
    },
    async onSubmit(values, {setFieldError, submitForm}) {
      try {
        hideToast();
        mustBeOnline();
        await plan.submit(plan.schema.parse(values), values);
      } catch (error) {
        const {reason, field} = failureOf(error);
        if (field && getIn(values, field) !== undefined) {
          setFieldError(field, reason);
        } else {
          showRetryToast(reason, submitForm);
        }
      }
    },
  });
  return form;
}
