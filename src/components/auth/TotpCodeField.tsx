// ─── TotpCodeField ───────────────────────────────────────────────────────────
// Six boxes for an authenticator code. One transparent input covers them, so paste and autofill work.

import { range } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, TextInput, View } from 'react-native';
import { TOTP_CODE_LENGTH } from '@domain/auth/twoStep';
import { useTranslation } from '@/context/TranslationContext';
import { FieldFrame } from '../ui/FieldFrame';
import { InputSurface } from '../ui/InputSurface';
import { ThemedText } from '../ui/ThemedText';

interface TotpCodeFieldProps {
  control: Control<{ code: string }, unknown, { code: string }>;
  autoFocus?: boolean;
  /** Called when the last digit is entered, and by the return key. */
  onComplete: () => void;
}

export function TotpCodeField({ control, autoFocus, onComplete }: TotpCodeFieldProps): ReactElement {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: 'code' });
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = Math.min(value.length, TOTP_CODE_LENGTH - 1);

  const handleTextChange = (text: string): void => {
    // Typing after a complete code starts a new one.
    const isRestart = value.length === TOTP_CODE_LENGTH && text.startsWith(value);
    const digits = text
      .slice(isRestart ? TOTP_CODE_LENGTH : 0)
      .normalize('NFKC')
      .replace(/\D/g, '')
      .slice(0, TOTP_CODE_LENGTH);
    onChange(digits);
    if (digits.length === TOTP_CODE_LENGTH) onComplete();
  };

  return (
    <FieldFrame label={t('security.totpCode')} errorMessage={fieldState.error?.message}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {range(TOTP_CODE_LENGTH).map((index) => (
            <InputSurface key={index} isFocused={isFocused && index === activeIndex} style={styles.box}>
              <ThemedText variant="title" maxFontSizeMultiplier={1.4}>
                {value[index]}
              </ThemedText>
            </InputSurface>
          ))}
        </View>
        <TextInput
          ref={ref}
          aria-label={t('security.totpCode')}
          value={value}
          autoFocus={autoFocus}
          autoComplete="one-time-code"
          inputMode="numeric"
          caretHidden
          onChangeText={handleTextChange}
          onSubmitEditing={onComplete}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: 6 },
  box: { flex: 1, minHeight: 54, justifyContent: 'center' },
  // iOS delivers no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: 'transparent', fontSize: 16 },
});
