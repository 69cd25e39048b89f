export const SAMPLE_THEMES = ['Work', 'Health', 'Relationships', 'Small habits'] as const;
export type SampleTheme = (typeof SAMPLE_THEMES)[number];

interface SampleEntry {
  id: string;
  theme: SampleTheme;
  text: string;
}

const SAMPLE_TEXTS: Record<SampleTheme, string[]> = {
  Work: [
    'I asked for help before I got stuck for hours. That took some courage.',
    'I closed my laptop on time and let the evening be mine.',
    'I spoke up in the meeting, even though my idea was not polished yet.',
    'I started the task I was dreading. Ten minutes is still a start.',
    'A customer shouted at me at the till. I stayed polite, and I did not take it home with me.',
    'Another rejection today. I let myself feel it, made some toast, and sent the next application anyway.',
    'I failed the practice paper, then went through every wrong answer instead of hiding it in my bag. I understand two things tonight that I did not understand this morning.',
    'Eleven hours on my feet, and I was as gentle with the last patient as with the first.',
  ],
  Health: [
    'I went for a walk instead of scrolling. Twenty minutes, in the drizzle.',
    'I was tired, so I rested. No earning it first.',
    'I booked the appointment I have been putting off since spring. My heart was pounding while I waited on hold, and I stayed on the line.',
    'It was a bad pain day. I cancelled what I had to and still did my stretches.',
    'I wanted a cigarette at lunch. I waited five minutes, then five more, and it passed.',
    'I came last in the swimming lesson and loved it. At sixty-four I am learning something I was always afraid of.',
    'I felt the panic rising on the bus and breathed through it, one stop at a time.',
    'I ate a proper breakfast, sitting down.',
  ],
  Relationships: [
    'I said sorry without adding a “but”.',
    'I listened to my friend for an hour and did not try to fix anything.',
    'My toddler threw dinner on the floor. I counted to five and used my quiet voice. Nobody saw it, so I am writing it here.',
    'I said no to plans I had no energy for, kindly and without inventing an excuse.',
    'Dad asked me the same question six times today, and I answered each time as if it were the first. I miss who he was, and I am still showing up for who he is.',
    'I messaged someone I had lost touch with. Whether or not they reply, I reached out.',
    'I told my partner what I needed instead of hoping they would guess.',
  ],
  'Small habits': [
    'I made my bed. The room looks as if someone cares about me.',
    'I washed the dishes tonight so that tomorrow starts with a clear sink.',
    'Five minutes of Spanish on the train. Small, and it is the ninth day running.',
    'I missed three days of practice, and today I simply began again.',
    'I left my phone in the kitchen overnight and read four pages of a real book.',
    'I opened the letters I had been piling up. Two were nothing, one needs a phone call, and all of them were smaller than my worry about them.',
    'I got up, opened the curtains and had a shower. Today, that was a lot.',
  ],
};

export const SAMPLES: SampleEntry[] = SAMPLE_THEMES.flatMap((theme) =>
  SAMPLE_TEXTS[theme].map((text, index) => ({ id: `${theme}-${index}`, theme, text })),
);
