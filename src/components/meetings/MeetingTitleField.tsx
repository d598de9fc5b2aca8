// ─── MeetingTitleField ───────────────────────────────────────────────────────
// The title of a call. It is saved when the field loses the focus or its screen closes.

import { useEffect, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from '@domain/common/zod';
import type { CallKey } from '@domain/calls/call';
import { meetingTitleSchema } from '@domain/meetings/meetingCallables';
import { showErrorToast } from '@/context/overlayStore';
import { useRequest } from '@/hooks/common/useAction';
import { useEditForm } from '@/hooks/common/useEditForm';
import { useStableCallback } from '@/hooks/common/useStableCallback';
import { FieldFrame } from '../ui/FieldFrame';
import { InputBox } from '../ui/InputBox';

export function MeetingTitleField({ callKey, title }: { callKey: CallKey; title: string }): ReactElement {
  const { t } = useTranslation();
  const setMeetingTitle = useRequest('setMeetingTitle');
  const form = useEditForm({
    schema: z.object({ title: meetingTitleSchema }),
    storedValues: { title },
    onSubmit: async (values, changes) => {
      if (changes.title !== undefined) await setMeetingTitle({ ...callKey, ...values });
    },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'title' });
  const saveUnsavedTitle = useStableCallback(() => {
    if (fieldState.isDirty && !form.isSubmitting)
      setMeetingTitle({ ...callKey, title: field.value }).catch(showErrorToast);
  });
  useEffect(() => saveUnsavedTitle, [saveUnsavedTitle]);
  return (
    <FieldFrame label={t('meetings.titleLabel')} errorMessage={fieldState.error?.message ?? form.submissionError}>
      <InputBox
        label={t('meetings.titleLabel')}
        placeholder={t('meetings.titlePlaceholder')}
        returnKeyType="done"
        value={field.value}
        onChangeText={field.onChange}
        onBlur={() => fieldState.isDirty && form.submitForm()}
      />
    </FieldFrame>
  );
}
