import { zodResolver } from '@hookform/resolvers/zod';
import { get, useForm } from 'react-hook-form';
import { showError } from '../../services/toasts';

export const useZodForm = (schema, defaultValues) =>
  useForm({ resolver: zodResolver(schema), defaultValues });

/** Validates, then calls `save(values)`. A Refusal is shown beside its fields, or else as a toast. */
export const submitWith = (form, save) =>
  form.handleSubmit(async (values) => {
    try {
      await save(values);
    } catch (error) {
      const shown = (error.fields ?? []).filter(({ path }) => get(form.getValues(), path) !== undefined);
      shown.forEach(({ path, code }) => form.setError(path, { message: code }, { shouldFocus: true }));
      if (shown.length === 0) showError(error);
    }
  });
