// The story's capsules. Between them they fill every section of the Timeline.
import type { Category } from '~/app/lib/capsules/categories';
import type { TemplateId } from '~/app/lib/capsules/templates';
import type { Scene } from './scenes';

export interface StoryLetter {
  title: string;
  category: Category;
  templateId?: TemplateId;
  /** When it was sealed and when it unlocks, in days from today. */
  days: [sealed: number, unlocks: number];
  opened?: true;
  photos?: Scene[];
  voice?: true;
  body: string;
}

export const LETTERS: StoryLetter[] = [
  {
    title: 'To me, one year from now',
    category: 'personal',
    templateId: 'futureLetter',
    days: [0, 365],
    body: 'Dear me,\n\nThe boxes are finally unpacked, and for the first time this place sounds like home.\n\nI hope you still take the long way through the park. I hope you asked.'
  },
  {
    title: 'This week, honestly',
    category: 'personal',
    templateId: 'weeklyReflection',
    days: [-1, 6],
    body: 'Best: dinner on the roof with Inés.\nWorst: the email I answered while angry.\nLearned: it can always wait until morning.'
  },
  {
    title: 'Half marathon, or bust',
    category: 'goals',
    templateId: 'goalCheckpoint',
    days: [-2, 88],
    photos: ['lakeAtDawn'],
    body: 'Today I ran six kilometers around the lake and had to sit on a bench afterwards. By the time you read this it should be twenty-one.\n\nIf it is, buy the good shoes. If not, go for a walk and be nice about it.'
  },
  {
    title: 'For Nico, when he turns ten',
    category: 'family',
    templateId: 'familyMemory',
    days: [-3, 1823],
    photos: ['cake'],
    voice: true,
    body: 'You are five today. You want to be a bus driver on the moon, and you blew out the candles before we had finished singing.\n\nThis is the tune you ask for every night.'
  },
  {
    title: 'Before the big interview',
    category: 'work',
    days: [-4, 0],
    body: 'You know by now how it went. I only know that I have ironed the same shirt twice.\n\nEither way you were ready, and either way there is ramen tonight.'
  },
  {
    title: 'Three good things',
    category: 'memories',
    templateId: 'gratitudeSnapshot',
    days: [-7, 23],
    photos: ['city'],
    body: 'The stranger who ran half a block with my scarf.\nDad learning to send voice messages.\nThe view from the roof at nine in the evening.'
  },
  {
    title: 'A slow week',
    category: 'personal',
    templateId: 'weeklyReflection',
    days: [-8, -1],
    opened: true,
    body: 'Nothing happened, and I needed it. I finished a book, fixed the drawer and slept until nine on Sunday.\n\nNext week: call Grandma Rosa before she calls you.'
  },
  {
    title: 'Our weekend at the lake',
    category: 'travel',
    days: [-10, -1],
    photos: ['lakeAtDawn', 'camp', 'balloons'],
    voice: true,
    body: 'Dear me,\n\nWe got up at five to see the mist lift, and for once nobody complained. The water was so still that the mountains seemed to hang in it.\n\nTheo burned the pancakes. Inés hummed the same tune all weekend, so I recorded it as evidence.\n\nYou are probably busy again by now. Go back anyway.'
  },
  {
    title: 'I paid off the loan',
    category: 'achievements',
    days: [-14, 351],
    body: 'Eighty-four payments. The website said “Thank you”, and that was all, so I am throwing the parade here.\n\nWhat did you do with the first free month?'
  },
  {
    title: 'Where I hid the spare key',
    category: 'other',
    days: [-15, 350],
    opened: true,
    body: 'In the blue teapot. You will have opened this early, because you are locked out.'
  },
  {
    title: 'Grandma Rosa’s lentil soup',
    category: 'family',
    days: [-21, -14],
    opened: true,
    body: 'One onion, cooked for longer than you think. Two carrots, a bay leaf, pimentón. A spoonful of vinegar at the very end, when nobody is looking.\n\nShe says the secret is to make too much, so that you have to invite someone.'
  },
  {
    title: 'A month without the snooze button',
    category: 'goals',
    days: [-27, 3],
    body: 'Day one went well, in that I am awake. The alarm now lives across the room.\n\nAre you a morning person yet, or only a person who is up in the morning?'
  },
  {
    title: 'My first capsule',
    category: 'memories',
    days: [-29, -22],
    opened: true,
    photos: ['beach'],
    body: 'Hello from a week ago. I am on the beach with cold feet and a warm coffee, and I want to see what it is like to get a letter from myself.\n\nWell? What is it like?'
  },
  {
    title: 'Kyoto, under the maples 🍁',
    category: 'travel',
    days: [-540, -175],
    opened: true,
    photos: ['lakeInAutumn'],
    body: 'The woman at the tea house wrote 一期一会 on my receipt: one time, one meeting. This afternoon will not come again, she said, so drink slowly.\n\nI drank slowly. Do you?'
  },
  {
    title: 'The night before the new job',
    category: 'work',
    days: [-728, 2],
    body: 'I am sure they have hired the wrong person and will notice by Thursday.\n\nIf you are still there, find whoever started this week and take them to lunch.'
  },
  {
    title: 'Open when you are thirty',
    category: 'personal',
    templateId: 'futureLetter',
    days: [-1098, -2],
    photos: ['balloons', 'beach', 'city', 'cake'],
    voice: true,
    body: 'Dear thirty,\n\nI am twenty-seven, on the floor of an apartment with no furniture, and I have just eaten birthday cake with a measuring spoon.\n\nI used to think you would have everything worked out. Now I only hope that you still call Mom on Sundays, still stop for every dog, and have forgiven me for the haircut.\n\nThank you for carrying on from here.\n\nWith love,\nMe'
  },
  {
    title: 'Five years from this beach',
    category: 'memories',
    days: [-1790, 36],
    photos: ['beach'],
    body: 'We each said where we would be in five years. Theo said “on a boat”, Inés said “anywhere with a garden”, and I said that I would write it down.\n\nWho was right?'
  }
];
