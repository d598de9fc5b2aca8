import {
  MAX_APP_COMMAND_COUNT,
  MAX_APP_COUNT,
  MAX_COMMAND_DESCRIPTION_LENGTH,
  MAX_COMMAND_NAME_LENGTH,
} from '@domain/apps/app';

export const appErrors = {
  'app-command-description-length': `Use up to ${MAX_COMMAND_DESCRIPTION_LENGTH} characters.`,
  'app-command-failed': '{{name}} didn’t answer. The command may not have run.',
  'app-command-limit': `An app can have up to ${MAX_APP_COMMAND_COUNT} commands.`,
  'app-command-name': `Use up to ${MAX_COMMAND_NAME_LENGTH} letters, digits, hyphens or underscores, such as /deploy.`,
  'app-command-taken': 'That command is already in use. Choose another name.',
  'app-command-unknown': 'No app in this conversation has that command.',
  'app-credentials-required': 'Create the app’s token first. Its signing secret is needed for this.',
  'app-limit': `A workspace can have up to ${MAX_APP_COUNT} apps.`,
  'app-private-channel':
    'This app is in a private channel that you’re not in. Remove it from that channel first, or ask an admin who is in it.',
  'app-url-invalid': 'Enter an address that starts with https://',
  'app-url-unverified':
    'That address didn’t answer the test. Check that the app is running on a public address, with its current signing secret.',
};
