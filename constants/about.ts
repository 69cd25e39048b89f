export const LOCAL_DATA_FACTS = [
  {
    icon: 'book',
    label: 'Your diary',
    description:
      'Entries, photos, drafts and settings are stored on this phone. On an iPhone, its own iCloud or computer backup includes them.',
  },
  {
    icon: 'notifications',
    label: 'Reminders',
    description: 'Your phone schedules them itself. They never contain anything you wrote.',
  },
  {
    icon: 'eye-off',
    label: 'No account, no tracking',
    description: 'Hanamaru has no sign-in, no adverts and no analytics.',
  },
] as const;

export const OUTGOING_DATA_FACTS = [
  {
    icon: 'cloud-upload',
    label: 'Backups, if you set them up',
    description:
      'They are encrypted with your passphrase before they leave. The server sees their size, their time and your network address, and cannot read them.',
  },
  {
    icon: 'mic',
    label: 'Your voice, on some phones',
    description:
      'When your phone cannot recognise your language by itself, its speech service sends the audio to its provider, usually Apple or Google. Hanamaru never stores audio.',
  },
  {
    icon: 'share',
    label: 'What you share or export',
    description: 'It goes only where you send it, and is not encrypted.',
  },
] as const;

export const FONT_COPYRIGHTS = [
  '© 2011 The Lora Project Authors, with Reserved Font Name “Lora”',
  '© 2020 The Inter Project Authors',
  '© 2014 The Nunito Project Authors',
  '© 2014 The Caveat Project Authors',
];
