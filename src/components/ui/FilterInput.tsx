// ─── FilterInput ─────────────────────────────────────────────────────────────
// The input above a list that filters it.

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '@/theme/tokens';
import { Icon } from './Icon';
import { InputBox, type InputBoxProps } from './InputBox';

export function FilterInput(props: InputBoxProps): ReactElement {
  const icon = (
    <View style={styles.icon}>
      <Icon name="search-outline" size={18} tone="secondaryText" />
    </View>
  );
  return (
    <InputBox
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      leading={icon}
      boxStyle={styles.box}
      style={styles.input}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  box: { borderRadius: radii.full },
  icon: { paddingStart: spacing.screenEdge },
  input: { paddingStart: spacing.small },
});
