import {
  MAX_ARCHIVE_ENTRY_COUNT,
  MAX_ARCHIVE_EXPANSION,
  MAX_ARCHIVE_SIZE_GB,
  MAX_LIST_FILE_SIZE_MB,
} from '@domain/imports/slackImport';

const SPLIT_ADVICE = 'Export a shorter date range from Slack, and import the parts one after another.';

/** The operator's commands print them too. */
export const importErrors = {
  'import-not-zip': 'This isn’t a ZIP file. Choose the ZIP that Slack gave you.',
  'import-damaged': 'This ZIP is damaged or incomplete. Download it from Slack again.',
  'import-encrypted': 'This ZIP has a password. Zip the export again without one.',
  'import-compression': 'This ZIP uses a compression method other than Deflate. Choose the ZIP that Slack gave you.',
  'import-not-export':
    'This ZIP has no channels.json, so it isn’t a Slack export. If it holds another ZIP, choose that one.',
  'import-several-exports': 'This ZIP holds several Slack exports. Zip and import them one at a time.',
  'import-list-invalid': '{{name}} in this ZIP can’t be read. Download the export from Slack again.',
  'import-list-too-large': `{{name}} in this ZIP is larger than ${MAX_LIST_FILE_SIZE_MB} MB.`,
  'import-too-large': `A ZIP can have up to ${MAX_ARCHIVE_SIZE_GB} GB. ${SPLIT_ADVICE}`,
  'import-too-many-entries': `A ZIP can hold up to ${MAX_ARCHIVE_ENTRY_COUNT.toLocaleString('en')} files. ${SPLIT_ADVICE}`,
  'import-expansion': `This ZIP unpacks to more than ${MAX_ARCHIVE_EXPANSION} times its size, which a Slack export doesn’t.`,
  'import-running': 'Another import is running in this workspace. Start this one when it has finished.',
};
