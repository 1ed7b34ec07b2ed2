import type { FieldError } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { FailureCode } from '../lib/failure';

/** Words a form's error, whose message is a failure code. */
export function useFieldError(): (error?: FieldError) => string | undefined {
  const { t } = useTranslation();
  return error => error && t(`failures.${error.message as FailureCode}`);
}
