import { zodResolver } from '@hookform/resolvers/zod';
import {
  useForm,
  useWatch,
  type DefaultValues,
  type FieldValues,
  type Path,
} from 'react-hook-form';
import type * as z from 'zod';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAppNavigation } from './useAppNavigation';
import { useDiscardGuard } from './useDiscardGuard';

interface Options<Values extends FieldValues, Input> {
  schema: z.ZodType<Input, Values>;
  initialValues: Values;
  saveInput: (input: Input) => Promise<boolean>;
  /** Replaces going back after a save. */
  onSaved?: () => void;
}

/** An editor's draft, validation and discard guard. It closes only after its write succeeds. */
export function useEditorForm<Values extends FieldValues, Input>({
  schema,
  initialValues,
  saveInput,
  onSaved,
}: Options<Values, Input>) {
  const navigation = useAppNavigation();
  const form = useForm<Values, unknown, Input>({
    resolver: zodResolver(schema),
    defaultValues: initialValues as DefaultValues<Values>,
  });
  const values = useWatch({ control: form.control }) as Values;
  const liftGuard = useDiscardGuard(form.formState.isDirty);

  const writing = useAsyncAction(
    async (writeChange: () => Promise<boolean>, closeEditor?: () => void) => {
      if (!(await writeChange())) return;
      liftGuard();
      (closeEditor ?? navigation.goBack)();
    },
  );

  function setField<Name extends Path<Values>>(name: Name, value: Values[Name]): void {
    form.setValue(name, value, { shouldDirty: true, shouldValidate: true });
  }

  return {
    control: form.control,
    values,
    setField,
    closeAfterWrite: writing.run,
    onSave: form.handleSubmit((input) => writing.run(() => saveInput(input), onSaved)),
    isSaving: form.formState.isSubmitting,
  };
}
