import { useFormState } from 'react-hook-form';
import { Notice } from '../Notice.jsx';

/** Shows why the last submit failed, unless a field shows it already. */
export function FormError({ control }) {
  const message = useFormState({ control }).errors.root?.server?.message;
  return message ? <Notice tone="bad">{message}</Notice> : null;
}
