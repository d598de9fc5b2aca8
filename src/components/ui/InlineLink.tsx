// ─── InlineLink ──────────────────────────────────────────────────────────────
// A pressable run inside a text. In a browser it is an anchor, which the keyboard reaches and hover explains.

import { use, type ReactElement } from 'react';
import { Platform, Text, type TextProps } from 'react-native';
import { LongPressContext } from '@/context/LongPressContext';
import { getGuardedPressProps } from './secondTapGuard';

interface InlineLinkProps extends TextProps {
  href: string | undefined;
  onPress: () => void;
}

export function InlineLink({ href, onPress, ...props }: InlineLinkProps): ReactElement {
  const anchorProps = Platform.select({ web: { href, hrefAttrs: { rel: 'noreferrer' } } });
  const pressProps = getGuardedPressProps((event) => {
    event.preventDefault();
    onPress();
  });
  return <Text {...props} {...anchorProps} role="link" onLongPress={use(LongPressContext)} {...pressProps} />;
}
