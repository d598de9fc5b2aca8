export const composer = {
  formatLetters: { bold: 'B', italic: 'I', strikethrough: 'S' },
  formatting: 'Formatting',
  hideFormatting: 'Hide formatting',
  longTextFileName: 'message.txt',
  longTextSummary_one: '{{name}} · 1 line',
  longTextSummary_other: '{{name}} · {{count, number}} lines',
  mention: 'Mention someone',
  sendAsFile: 'Send as a text file',
  suggestions: { mention: 'People to mention', channel: 'Channels', emoji: 'Emoji', command: 'Commands' },
};
