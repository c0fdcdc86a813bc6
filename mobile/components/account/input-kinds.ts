import { limits } from '@docflow/domain';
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
