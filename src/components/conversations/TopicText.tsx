// ─── TopicText ───────────────────────────────────────────────────────────────
// A channel's topic with its marks and links, as runs of an enclosing text.

import { Fragment, type ReactNode } from 'react';
import { listSpans } from '@domain/messages/textBlocks';
import { useTextBlocks } from '@/hooks/messages/useTextParser';
import { MessageTextSpan } from '../messages/MessageTextSpan';
import { useBubbleColors } from '../messages/useBubbleColors';

export function TopicText({ topic }: { topic: string }): ReactNode {
  const colors = useBubbleColors(false);
  return useTextBlocks(topic).map((block, blockIndex) => (
    <Fragment key={blockIndex}>
      {blockIndex > 0 && ' '}
      {block.type === 'code' && block.text}
      {listSpans([block]).map((span, index) => (
        <MessageTextSpan key={index} span={span} mentions={[]} colors={colors} isRightToLeft={false} />
      ))}
    </Fragment>
  ));
}
