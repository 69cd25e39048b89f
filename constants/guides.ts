interface GuideStep {
  question: string;
  example: string;
  /** Offered as chips that add themselves to the answer. */
  phrases?: string[];
}

export interface Guide {
  title: string;
  icon: 'footsteps-outline' | 'rainy-outline';
  steps: [GuideStep, GuideStep, GuideStep];
}

export const GUIDES: Guide[] = [
  {
    title: 'Guide me',
    icon: 'footsteps-outline',
    steps: [
      {
        question: 'What did you do today, however small?',
        example: 'I answered a message I had been avoiding.',
      },
      {
        question: 'What did it take?',
        example: 'I had to get past feeling awkward about the delay.',
      },
      {
        question: 'What would you say to a friend who did that?',
        example: 'That was not easy, and you did it.',
        phrases: ['Well done.', 'I am proud of you.', 'That took courage.', 'That counts.'],
      },
    ],
  },
  {
    title: 'I had a hard day',
    icon: 'rainy-outline',
    steps: [
      {
        question: 'What happened, and what are you telling yourself?',
        example: 'I froze in the meeting. I keep thinking I am no good at this.',
      },
      {
        question: 'Others struggle too. Is there another way to see it?',
        example: 'Most people freeze sometimes. It shows that I care.',
      },
      {
        question: 'What did you still manage? Say it kindly.',
        example: 'I stayed until the end, and I made myself dinner.',
        phrases: ['I got through it.', 'I did what I could.', 'That was enough for today.'],
      },
    ],
  },
];
