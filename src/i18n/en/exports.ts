export const dataExports = {
  delete: 'Delete export',
  deleteDescription: 'Only the ZIP is deleted. Nothing in the workspace changes.',
  deleteTitle: 'Delete this export?',
  download: 'Download ZIP',
  failed: 'The last export stopped because your access changed. You can start a new one.',
  newTitle: 'Create an export',
  personal: {
    title: 'Export my data',
    description:
      'A ZIP of your profile, tasks and saved list, and of the messages, files and notes that you wrote in conversations you can read. Only you can download it, for {{dayCount}} days.',
  },
  readyDescription: '{{size}}, made {{created}}. You can download it until {{expiry}}.',
  readyTitle: 'Your export is ready',
  replaceTitle: 'Replace it with a new export',
  runningDescription: 'You can close Halyard and come back here for the download.',
  runningTitle: 'Preparing your export',
  start: 'Start export',
  workspace: {
    title: 'Export workspace',
    description:
      'A ZIP in Slack’s layout with the conversations, files, notes and tasks that you can read. Other people’s DMs and private channels aren’t in it. Only you can download it, for {{dayCount}} days.',
  },
};
