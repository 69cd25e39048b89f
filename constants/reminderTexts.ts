import type { NotificationText } from '@/types/reminders';

/** The count is coprime with 7, so that a weekday gets another text from one week to the next. */
export const REMINDER_TEXTS: [NotificationText, ...NotificationText[]] = [
  { title: 'What went well today?', body: 'Even the smallest thing deserves a line.' },
  { title: 'A moment for you', body: 'Name one thing you are glad you did.' },
  { title: 'Give yourself some credit', body: 'One sentence is a whole entry.' },
  { title: 'Effort counts too', body: 'What did you try today, however it turned out?' },
  { title: 'Be on your own side', body: 'What would a good friend say about your day?' },
  { title: 'Small wins welcome', body: 'A meal made, a message sent, a rest taken.' },
  { title: 'Your page is ready', body: 'Come as you are, whenever it suits you.' },
  { title: 'A kind word for yourself', body: 'What would you like to thank yourself for?' },
  { title: 'Something worth keeping', body: 'Which part of today would you like to remember?' },
  { title: 'You did more than you think', body: 'Take a minute to notice some of it.' },
  { title: 'Ordinary days count', body: 'What did you look after today, yourself included?' },
];
