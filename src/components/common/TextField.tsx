import { useState, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { radius, sizes, spacing } from '../../theme/spacing';
import { fontFamilies, fontScaleLimits, typography } from '../../theme/typography';
import { createThemedStyles, useTheme } from '../../theme/useTheme';
import { AppText } from './AppText';
import { Row } from './Layout';
import { Section } from './Section';

interface Props extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  error?: string;
  /** Shown instead of setting `maxLength`, which counts UTF-16 units and can cut an emoji. */
  counter?: string;
  ref?: Ref<TextInput>;
}

export function TextField({ label, error, counter, ...inputProps }: Props) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Section label={label} error={error}>
      <Row gap="sm" style={[styles.box, isFocused && styles.focused, !!error && styles.invalid]}>
        <TextInput
          aria-label={label}
          returnKeyType="done"
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={fontScaleLimits.body}
          placeholderTextColor={colors.textSecondary}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
          {...inputProps}
        />
        {counter !== undefined && (
          <AppText variant="captionStrong" color={error ? 'danger' : 'textSecondary'} isFixedSize>
            {counter}
          </AppText>
        )}
      </Row>
    </Section>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    paddingHorizontal: spacing.lg,
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: radius.input,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.button - 4,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: colors.text,
    fontFamily: fontFamilies.bold,
    fontSize: typography.cardTitle.fontSize,
  },
}));
