export const appearance = {
  background: 'Background',
  backgrounds: { sky: 'Sky', lavender: 'Lavender', mint: 'Mint', peach: 'Peach', rose: 'Rose', slate: 'Slate' },
  colorMode: 'Light or dark',
  colorModes: { system: 'System', light: 'Light', dark: 'Dark' },
  deviceNote: 'These choices apply to this device.',
  preview: 'Preview',
  previewOwn: 'Easy on the eyes. I’ll keep it.',
  previewReceived: 'How does this look?',
  title: 'Appearance',
};
