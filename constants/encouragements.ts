import type { Rating } from '@/types/entry';

interface Encouragement {
  title: string;
  message: string;
}

export const ENCOURAGEMENTS: Record<Rating, [Encouragement, ...Encouragement[]]> = {
  1: [
    { title: 'You showed up for yourself', message: 'A few kind words are all it takes.' },
    { title: 'That counts', message: 'Small things are what days are made of.' },
    { title: 'Well noticed', message: 'You saw something good and kept it.' },
    { title: 'Short and true', message: 'One honest line is a whole entry.' },
    { title: 'Credit where it is due', message: 'This time, it went to you.' },
  ],
  2: [
    { title: 'You took your time', message: 'You are worth a few unhurried minutes.' },
    { title: 'Lovely work', message: 'The details will mean a lot when you reread this.' },
    { title: 'You looked a little closer', message: 'And there was more to be proud of.' },
    { title: 'Kindly said', message: 'This is how a good friend would put it.' },
  ],
  3: [
    { title: 'Full marks', message: 'You gave your day the attention it deserved.' },
    { title: 'What a page', message: 'One day you will be so glad you wrote this.' },
    { title: 'You told the whole story', message: 'Take a moment to enjoy it.' },
  ],
};
