// What composed letters are made of. `{friend}` and the like are filled in from
// DETAILS, once for each letter.
import type { Category } from '~/app/lib/capsules/categories';

export const DETAILS: Record<string, string[]> = {
  friend: 'Inés Theo Priya Jonas Mei Sam Zoë Amara Luis Noor'.split(' '),
  relative: ['Mom', 'Dad', 'Grandma Rosa', 'Uncle Ben', 'Aunt Lucía', 'Nico'],
  place: 'Lisbon Oaxaca Kyoto Montréal Reykjavík Porto Tromsø Maine'.split(' '),
  pastime: 'piano pottery Spanish swimming drawing chess climbing'.split(' '),
  dish: [
    'dumplings',
    'lentil soup',
    'peach pie',
    'pancakes',
    'paella',
    'ramen'
  ],
  day: 'Monday Tuesday Wednesday Thursday Friday Saturday Sunday'.split(' ')
};

export const SUBJECTS: Record<Category, { titles: string[]; news: string[] }> =
  {
    personal: {
      titles: [
        'A quiet {day}',
        'What {friend} said',
        'Notes from a long {day}',
        'On being bad at {pastime}',
        'Read this on a hard {day}'
      ],
      news: [
        'I walked home the long way with no headphones, and it was the best hour of the week.',
        '{friend} asked what I would do if nobody were watching. I had no answer, and it has bothered me since.',
        'I said no to something and did not explain why. The sky stayed up.',
        'I am sleeping better since the phone moved to the kitchen.'
      ]
    },
    goals: {
      titles: [
        'Ninety days of {pastime}',
        'Saving for {place}',
        'The bet with {friend}',
        'Every {day}, no excuses',
        'Did I keep up the {pastime}?'
      ],
      news: [
        'The plan is small on purpose: twenty minutes of {pastime}, four days a week.',
        'The jar marked {place} is a third full. It is mostly coins, but it is heavy.',
        'I missed two days and came back on the third, which is new for me.',
        'If I give up, I owe {friend} dinner and a speech.'
      ]
    },
    memories: {
      titles: [
        'Midnight {dish} with {friend}',
        'The {day} it snowed',
        'That night in {place}',
        '{friend}’s birthday',
        'Three good things, {day}'
      ],
      news: [
        'The power went out, so we ate {dish} on the floor by the light of one candle.',
        '{friend} laughed so hard that the next table started laughing too.',
        'The whole street smelled of rain and someone was practicing a trumpet, badly.',
        'Nobody took a picture, so this letter will have to do.'
      ]
    },
    achievements: {
      titles: [
        'One year of {pastime}',
        'I finally told {friend}',
        'First try at {dish}',
        'A small win on a {day}',
        'Made it to {place}'
      ],
      news: [
        'A year ago I could not have done this, and I want that on record before it starts to feel normal.',
        'My hands shook the whole time. {friend} says nobody could tell.',
        'The {pastime} teacher said “not bad”, which from her is a parade.',
        'I called {relative} first, and we both pretended not to cry.'
      ]
    },
    work: {
      titles: [
        'Before {day}’s meeting',
        'The offer from {place}',
        'What {friend} taught me',
        'Launch {day}',
        '{friend}’s last day'
      ],
      news: [
        'I asked the question I was afraid was stupid, and half the room thanked me afterwards.',
        'We are three weeks late and I have never liked a team more.',
        'They would move me to {place}. I made a list of reasons and it came out even.',
        '{friend} read my draft, crossed out the first page, and was right.'
      ]
    },
    travel: {
      titles: [
        'Postcard from {place}',
        'Last night in {place}',
        'Lost in {place} with {friend}',
        'The slow train to {place}',
        '{place} in the rain'
      ],
      news: [
        'We missed the last bus in {place} and walked back under more stars than I knew there were.',
        'The café by the station has four tables and no menu. Go back.',
        '{friend} held the map upside down for an hour, and it was the best part of the day.',
        'I packed too much again. You need half the clothes and twice the socks.'
      ]
    },
    family: {
      titles: [
        '{relative}’s {dish}',
        '{day} dinner, everyone home',
        'A story {relative} told',
        'For {relative}, some day',
        'With {relative} in {place}'
      ],
      news: [
        '{relative} made {dish} and refused, again, to write down the recipe.',
        'There were nine of us at a table for six, and nobody wanted to leave it.',
        '{relative} told the story about the boat. The boat is bigger every year.',
        'I caught myself humming over the dishes exactly as {relative} does.'
      ]
    },
    other: {
      titles: [
        'The price of {dish}',
        'A dream about {place}',
        'Songs from {friend}',
        'In my pockets on a {day}',
        'An idea about {pastime}'
      ],
      news: [
        'For the record: coffee is four dollars, and everyone is arguing about the new bridge.',
        'I dreamed that {place} was at the end of our street and always had been.',
        '{friend} sent me one song and I have played it forty times.',
        'On the desk: two library books, a dying fern and a key to something.'
      ]
    }
  };

export const GREETINGS = [
  'Dear me,',
  'Hello, you.',
  'Dear future me,',
  'Hi from back here.',
  'To whoever I have become,'
];

export const ASIDES = [
  'It is {day} night and the radiator is ticking.',
  'I am writing this at the kitchen table, next to what is left of the {dish}.',
  'The neighbor’s cat has decided that our windowsill is hers.',
  'I keep thinking about {place}, and how long the evenings were there.',
  'Most of what I worried about last month never happened.',
  'I owe {relative} a call, and I expect you do too.',
  'The tree outside has changed again without my noticing.',
  'I have started {pastime}, mostly because {friend} would not stop asking.',
  'Nothing about this week was important, and I would like to keep all of it.',
  'I am tired in the good way.'
];

export const CLOSINGS = [
  'Do you still see {friend}? If not, today is a good day to write.',
  'Be kind about how little I knew.',
  'Tell me it worked out. If it did not, tell me what did.',
  'Go and make {dish}. You always feel better afterwards.',
  'I hope you are reading this somewhere with a view.',
  'Whatever you are dreading this week, I got through mine.'
];
