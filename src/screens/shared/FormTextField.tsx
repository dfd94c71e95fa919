import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import type { TextInputProps } from 'react-native';

import { TextField } from '../../components/common/TextField';
import {
  getTextLength,
  MAX_NAME_LENGTH,
  MAX_REWARD_COST,
  MAX_TITLE_LENGTH,
} from '../../domain/inputs';
import { useI18n } from '../../hooks/useI18n';

const FIELDS = {
  name: { label: 'child.name', required: 'inputError.nameRequired', maxLength: MAX_NAME_LENGTH },
  title: {
    label: 'common.title',
    required: 'inputError.titleRequired',
    maxLength: MAX_TITLE_LENGTH,
  },
} as const;

interface Props<Values extends FieldValues, Input, Name> extends Omit<TextInputProps, 'style'> {
  control: Control<Values, unknown, Input>;
  name: Path<Values> & Name;
}

// Passing the ref lets a refused save focus the field, which scrolls its error into view.
function useTextInput<Values extends FieldValues, Input>(
  control: Control<Values, unknown, Input>,
  name: Path<Values>,
) {
  const { field, fieldState } = useController({ control, name });
  const value = String(field.value);
  return {
    inputProps: { ref: field.ref, value, onChangeText: field.onChange },
    error: fieldState.error,
  };
}

export function FormTextField<Values extends FieldValues, Input>({
  control,
  name,
  ...otherProps
}: Props<Values, Input, keyof typeof FIELDS>) {
  const { t } = useI18n();
  const { inputProps, error } = useTextInput(control, name);
  const { label, required, maxLength } = FIELDS[name];
  const errorKey = error?.type === 'too_small' ? required : 'inputError.tooLong';
  return (
    <TextField
      label={t(label)}
      error={error && t(errorKey, { max: maxLength })}
      counter={`${getTextLength(inputProps.value)}/${maxLength}`}
      {...inputProps}
      {...otherProps}
    />
  );
}

export function FormCostField<Values extends FieldValues, Input>({
  control,
  name,
}: Props<Values, Input, 'cost'>) {
  const { t } = useI18n();
  const { inputProps, error } = useTextInput(control, name);
  return (
    <TextField
      label={t('reward.cost')}
      error={error && t('inputError.invalidCost', { max: MAX_REWARD_COST })}
      inputMode="numeric"
      selectTextOnFocus
      {...inputProps}
    />
  );
}
