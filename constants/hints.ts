interface Hint {
  id: string;
  text: string;
  example: string;
}

export const HINTS: Hint[] = [
  {
    id: 'effort',
    text: 'Praise effort, not only results',
    example: 'I did not get the part, and I prepared with all my heart.',
  },
  {
    id: 'specific',
    text: 'Be specific about what you did',
    example: 'I rewrote the email until it was both honest and kind.',
  },
  {
    id: 'small',
    text: 'Go smaller than feels reasonable',
    example: 'I drank a glass of water before my coffee.',
  },
  {
    id: 'friend',
    text: 'Write as you would to a friend',
    example: 'You had so much on, and you handled it well.',
  },
  {
    id: 'cost',
    text: 'Say what it took',
    example: 'I was nervous all morning, and I still knocked on the door.',
  },
  {
    id: 'restraint',
    text: 'Count what you chose not to do',
    example: 'I did not send the angry reply.',
  },
  { id: 'but', text: 'Stop before the “but”', example: 'I cleaned the kitchen. Full stop.' },
  {
    id: 'compare',
    text: 'Compare only with your earlier self',
    example: 'Last year I would have stayed home. Today I went.',
  },
  {
    id: 'quality',
    text: 'Name the quality it shows',
    example: 'I went back to check on her. I am someone who notices.',
  },
  {
    id: 'hardDays',
    text: 'On hard days, getting through counts',
    example: 'Today was heavy, and I carried it all the way to bedtime.',
  },
];
