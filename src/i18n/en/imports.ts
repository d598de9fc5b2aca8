import { MAX_DM_MEMBER_COUNT } from '@domain/conversations/conversation';
import { MAX_DAY_FILE_SIZE_MB } from '@domain/imports/slackImport';

export const imports = {
  archived: 'Archived',
  choice: {
    firstTitle: 'Bring your history from Slack',
    firstDescription:
      'Channels, DMs, threads, reactions and files come across. You see a preview first, and nobody is notified or invited.',
    nextTitle: 'Import another export',
    nextDescription:
      'New messages, edits, reactions and pins are added, and what you changed here stays. So you can import a last export on the day you switch.',
    instructions:
      'In Slack’s workspace settings, open Import/Export Data and download an export. The ZIP can have up to {{maxSizeGb}} GB.',
    interrupted: 'The upload of {{fileName}} hasn’t finished. Choose the same file to continue it.',
    label: 'Choose ZIP',
  },
  chooseAll: 'Select all',
  chooseNone: 'Select none',
  discard: { label: 'Discard', title: 'Discard this ZIP?', description: 'Nothing has been imported from it.' },
  fileCount_one: '1 file',
  fileCount_other: '{{count, number}} files',
  findChannel: 'Find a channel',
  lists: { channels: 'Choose channels', people: 'Match people' },
  messageCount_one: '1 message',
  messageCount_other: '{{count, number}} messages',
  nothingFound: 'Nothing matches',
  people: {
    leaveUnmatched: 'Leave unmatched',
    matchEffect: 'They become the author for good, but don’t get this person’s DMs or private channels.',
    matched: 'Matched to {{name}}',
    noEmail: 'No email in the export. Keeps their Slack name.',
    question: 'Who is {{name}}?',
    waiting: 'Waiting for {{email}} to join',
  },
  placeholder: 'Imported from Slack, without an account in this workspace.',
  placeholderConversation: 'You can write here once everyone in this conversation has joined Halyard.',
  preparing: 'Preparing…',
  preview: {
    channels_one: 'channel',
    channels_other: 'channels',
    choices: 'What to import',
    chosenChannels: '{{chosenCount, number}} of {{totalCount, number}} selected',
    dates: '{{first}} to {{last}}',
    directCount_one: '1 conversation, visible only to its people',
    directCount_other: '{{count, number}} conversations, each visible only to its people',
    directMessages: 'Direct messages',
    files_one: 'file, {{size}}',
    files_other: 'files, {{size}}',
    matchedPeople:
      '{{matchedCount, number}} of {{totalCount, number}} matched. The others get their history when they join with the same verified email.',
    messages_one: 'message',
    messages_other: 'messages',
    noMessages: 'This export has no messages.',
    omitted: 'What won’t come across',
    people_one: 'person',
    people_other: 'people',
    start: 'Start import',
    unsupportedDescription:
      'Canvases, lists, workflows, apps’ settings, profile photos and the pictures of custom emoji.',
    unsupportedTitle: 'Slack’s own features',
  },
  private: 'Private',
  reading: {
    title: 'Reading {{fileName}}',
    description: 'Nothing is imported yet. You can close Halyard and come back.',
    progress: '{{processedCount, number}} of {{totalCount, number}} days of messages',
  },
  report: {
    added: 'Added {{messages}} and {{files}} from {{fileName}}.',
    cancelled: 'Import stopped',
    completed: 'Import finished',
    expiry: 'This report is kept until {{date}}.',
    others: 'Other reports',
    retryFiles: 'Retry files',
    skipped: 'Skipped or changed',
    updated_one: '1 earlier message got its latest edit, reactions or pin.',
    updated_other: '{{count, number}} earlier messages got their latest edits, reactions or pins.',
  },
  running: {
    title: 'Importing {{fileName}}',
    description: 'The import continues if you close Halyard.',
    progress: '{{processedCount, number}} of {{totalCount, number}} messages and files',
  },
  section: 'Import and export',
  skips: {
    fileDownloadFailed: {
      title_one: '1 file couldn’t be downloaded',
      title_other: '{{count, number}} files couldn’t be downloaded',
      description: 'The names stay in the messages. Slack’s links stop working when the export’s token is revoked.',
    },
    fileQuotaExceeded: {
      title_one: '1 file didn’t fit in your storage',
      title_other: '{{count, number}} files didn’t fit in your storage',
      description: 'The names stay in the messages. Free up or add storage, then retry.',
    },
    fileNotExported: {
      title_one: '1 file isn’t in the export',
      title_other: '{{count, number}} files aren’t in the export',
      description: 'Deleted, hidden by Slack’s plan limit, or damaged in the ZIP. The names stay in the messages.',
    },
    fileTooLarge: {
      title_one: '1 file is too large',
      title_other: '{{count, number}} files are too large',
      description: 'The names stay in the messages.',
    },
    dayUnreadable: {
      title_one: '1 day can’t be read',
      title_other: '{{count, number}} days can’t be read',
      description: 'Its file in the ZIP is damaged. Importing a new export fills the gap.',
    },
    dayTooLarge: {
      title_one: '1 day is too large',
      title_other: '{{count, number}} days are too large',
      description: `One channel’s messages of one day can have up to ${MAX_DAY_FILE_SIZE_MB} MB.`,
    },
    directoryUnlisted: {
      title_one: '1 folder belongs to no channel',
      title_other: '{{count, number}} folders belong to no channel',
      description: 'The export doesn’t say who may read these messages.',
    },
    messageInvalid: {
      title_one: '1 day has empty or invalid messages',
      title_other: '{{count, number}} days have empty or invalid messages',
      description: 'They have no time, a time in the future, or nothing to show.',
    },
    messageExpired: {
      title_one: '1 conversation has messages that are too old',
      title_other: '{{count, number}} conversations have messages that are too old',
      description: 'The workspace’s retention policy deletes messages of that age, or has deleted them.',
    },
    parentMissing: {
      title_one: '1 thread has no first message',
      title_other: '{{count, number}} threads have no first message',
      description: 'It was deleted, or is older than the export. The replies are kept.',
    },
    channelExcluded: {
      title_one: '1 channel wasn’t chosen',
      title_other: '{{count, number}} channels weren’t chosen',
      description: 'Import the ZIP again to add it.',
    },
    channelLimit: {
      title_one: '1 channel didn’t fit',
      title_other: '{{count, number}} channels didn’t fit',
      description: 'The workspace has reached its limit of channels.',
    },
    channelRenamed: {
      title_one: '1 channel has a new name',
      title_other: '{{count, number}} channels have new names',
      description: 'Merging with the channel of the same name would have shown private messages to more people.',
    },
    membersDiffer: {
      title_one: '1 private channel wasn’t updated',
      title_other: '{{count, number}} private channels weren’t updated',
      description:
        'It has members here who aren’t in it in Slack. One of its members can remove them and import again.',
    },
    membersWithheld: {
      title_one: '1 private channel has new members to add',
      title_other: '{{count, number}} private channels have new members to add',
      description: 'You aren’t in the channel, so one of its members has to add them.',
    },
    directMembersInvalid: {
      title_one: '1 DM has no usable member list',
      title_other: '{{count, number}} DMs have no usable member list',
      description: `A DM needs 1 to ${MAX_DM_MEMBER_COUNT} people.`,
    },
    notice: {
      title_one: '1 channel notice',
      title_other: '{{count, number}} channel notices',
      description: 'Lines such as “joined the channel” and “pinned a message”.',
    },
  },
  stop: {
    label: 'Stop import',
    title: 'Stop this import?',
    description: 'What has been imported stays. Importing the same ZIP again adds the rest.',
  },
  title: 'Import from Slack',
  uploading: {
    title: 'Uploading {{fileName}}',
    description: 'Keep Halyard open until the upload has finished.',
    progress: '{{sent}} of {{total}}',
  },
};
