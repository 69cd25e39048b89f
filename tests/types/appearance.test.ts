import { appearanceSchema, DEFAULT_APPEARANCE } from '@/types/appearance';

function isAccepted(backgroundRef) {
  return appearanceSchema.safeParse({ ...DEFAULT_APPEARANCE, backgroundRef }).success;
}

it.each([null, 'Forest', '0b9f6c1e-5a3d-4c7b-8e2f-1a2b3c4d5e6f.jpg'])(
  'accepts backgroundRef %j',
  (backgroundRef) => {
    expect(isAccepted(backgroundRef)).toBe(true);
  },
);

it.each([
  '',
  'constructor',
  '../SQLite/diary.db',
  '../0b9f6c1e-5a3d-4c7b-8e2f-1a2b3c4d5e6f.jpg',
  '0b9f6c1e-5a3d-4c7b-8e2f-1a2b3c4d5e6f.jpg\n',
])('rejects backgroundRef %j', (backgroundRef) => {
  expect(isAccepted(backgroundRef)).toBe(false);
});
