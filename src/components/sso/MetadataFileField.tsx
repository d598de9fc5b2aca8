// ─── MetadataFileField ───────────────────────────────────────────────────────
// Chooses or removes the SAML metadata file, for a provider that has no metadata URL.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SsoConnectionInput } from '@domain/sso/ssoConnection';
import { useAction } from '@/hooks/common/useAction';
import { pickMetadataFile } from '@/services/sso/pickMetadataFile';
import { Button } from '../ui/Button';
import { FieldFrame } from '../ui/FieldFrame';
import { NoticeBanner } from '../ui/NoticeBanner';

interface MetadataFileFieldProps {
  fileName: string | undefined;
  errorMessage: string | undefined;
  onChange: (file: SsoConnectionInput['metadataFile']) => void;
}

export function MetadataFileField({ fileName, errorMessage, onChange }: MetadataFileFieldProps): ReactElement {
  const { t } = useTranslation();
  const pickFileMutation = useAction(pickMetadataFile, onChange);
  if (fileName === undefined) {
    return (
      <Button
        variant="secondary"
        icon="document-outline"
        label={t('sso.chooseFile')}
        onPress={pickFileMutation.mutate}
      />
    );
  }
  return (
    <FieldFrame label={t('sso.metadataFile')} hint={t('sso.metadataFileHint')} errorMessage={errorMessage}>
      <NoticeBanner icon="document-outline" text={fileName}>
        <Button isCompact variant="text" label={t('sso.removeFile')} onPress={() => onChange(null)} />
      </NoticeBanner>
    </FieldFrame>
  );
}
