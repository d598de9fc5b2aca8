// ─── AppEventsScreen ─────────────────────────────────────────────────────────
// Sets an app's event URL and event types.

import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { APP_EVENT_TYPES, appUrlSchema, type AppDetails, type AppKey } from '@domain/apps/app';
import * as z from '@domain/common/zod';
import { AppScreenFrame } from '@/components/apps/AppScreenFrame';
import { FormCard } from '@/components/ui/FormCard';
import { FormField } from '@/components/ui/FormField';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { showToast } from '@/context/overlayStore';
import { useTranslation } from '@/context/TranslationContext';
import { useSetAppEvents } from '@/hooks/apps/useApps';
import { useDiscardConfirmation } from '@/hooks/common/useDiscardConfirmation';
import { useEditForm } from '@/hooks/common/useEditForm';
import type { ScreenProps } from '@/types/navigation';

const eventFieldsSchema = z.object({
  eventUrl: z
    .string()
    .trim()
    .refine((url) => url === '' || appUrlSchema.safeParse(url).success, 'app-url-invalid'),
  app_mention: z.boolean(),
  message: z.boolean(),
});

function EventsForm({ appKey, app }: { appKey: AppKey; app: AppDetails }): ReactElement {
  const { t } = useTranslation();
  const setAppEvents = useSetAppEvents();
  const form = useEditForm({
    schema: eventFieldsSchema,
    storedValues: {
      eventUrl: app.eventUrl ?? '',
      app_mention: app.eventTypes.includes('app_mention'),
      message: app.eventTypes.includes('message'),
    },
    fieldsByErrorCode: { 'app-url-unverified': 'eventUrl' },
    onSubmit: async (values) => {
      const eventTypes = APP_EVENT_TYPES.filter((eventType) => values[eventType]);
      await setAppEvents({ ...appKey, eventUrl: values.eventUrl || null, eventTypes });
      showToast({ text: t('common.saved') });
      closeScreen();
    },
  });
  const closeScreen: () => void = useDiscardConfirmation(form.formState.isDirty);
  return (
    <FormCard form={form} description={t('apps.eventsHint')} submitLabel={t('common.save')}>
      <FormField
        control={form.control}
        name="eventUrl"
        label={t('apps.requestUrl')}
        hint={t('apps.eventUrlHint')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={form.submitForm}
      />
      {APP_EVENT_TYPES.map((eventType) => (
        <Controller
          key={eventType}
          control={form.control}
          name={eventType}
          render={({ field: { value, onChange } }) => (
            <SwitchRow
              title={t(`apps.eventTypes.${eventType}`)}
              description={eventType}
              value={value}
              onChange={onChange}
            />
          )}
        />
      ))}
    </FormCard>
  );
}

export function AppEventsScreen({ route: { params } }: ScreenProps<'AppEvents'>): ReactElement {
  const { t } = useTranslation();
  return (
    <AppScreenFrame appKey={params} title={t('apps.events')}>
      {(app) => <EventsForm appKey={params} app={app} />}
    </AppScreenFrame>
  );
}
