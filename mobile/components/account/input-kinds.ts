import { limits } from '@docflow/domain';
import type { FieldPath, FieldValues, UseFormSetFocus } from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import { i18n } from '@/lib/i18n';

export const verbatimInput = {
  autoCapitalize: 'none',
  autoCorrect: false,
  autoComplete: 'off',
} satisfies TextInputProps;
export const emailInput = { ...verbatimInput, inputMode: 'email' } satisfies TextInputProps;
export const codeInput = { ...verbatimInput, autoCapitalize: 'characters' } satisfies TextInputProps;
export const nameInput = { autoCapitalize: 'words', autoComplete: 'name' } satisfies TextInputProps;
export const passwordInput = {
  ...verbatimInput,
  secureTextEntry: true,
  autoComplete: 'current-password',
} satisfies TextInputProps;

export const newPasswordInput = (): Pick<TextInputProps, 'autoComplete'> & { hint: string } => ({
  ...passwordInput,
  autoComplete: 'new-password',
  hint: i18n.t('account:passwordHint', { count: limits.passwordMin }),
});

/** The return key moves on to the next field, and the keyboard stays open. */
export const leadsTo = <Values extends FieldValues>(
  form: { setFocus: UseFormSetFocus<Values> },
  next: FieldPath<Values>,
): Pick<TextInputProps, 'enterKeyHint' | 'submitBehavior' | 'onSubmitEditing'> => ({
  enterKeyHint: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: () => form.setFocus(next),
});
