import type { Mood } from '@grief/shared/records/writing';

/** `day` counts from the day that Tom died. */
interface Entry {
  day: number;
  title?: string;
  promptId?: string;
  mood?: Mood;
  tags: string[];
  text: string;
}

export const ENTRIES: Entry[] = [
  {
    day: 4,
    mood: 1,
    tags: ['Sleep'],
    text: `Anna has put this on my phone and says I might write things down. It is ten past three.
I don't know what to put. His glasses are on the arm of the settee.`,
  },
  {
    day: 11,
    title: 'Two cups',
    mood: 1,
    tags: ['Firsts'],
    text: `Made two cups of tea again. I had got as far as the sugar.
Everyone says how well I am doing. I am not doing anything. I go where Anna points me and sign where there is a pencil cross.`,
  },
  {
    day: 19,
    title: 'The account holder',
    mood: 2,
    tags: ['Paperwork'],
    text: `Fifty minutes on the telephone to the gas people, and then the lad asked if he could speak to the account holder. I said I would like to as well.
I was very sharp with him and it was not his fault. Afterwards I cleaned the oven, which did not need it.`,
  },
  {
    day: 21,
    promptId: 'knew-then',
    mood: 2,
    tags: ['Sleep'],
    text: `What I knew was that he had eaten late and was a bit uncomfortable, and that it had happened dozens of times. He said not to fuss.
Everything else I learned afterwards. I can see that when it is written down. I can't see it at three in the morning.`,
  },
  {
    day: 27,
    title: 'David',
    tags: ['Family'],
    text: `David came and did the gutters, the gate and the tap in the downstairs toilet. He has not said the word Dad once. I was cross about that until I saw him in the shed, just standing there holding the spirit level.
I took him a sandwich and neither of us mentioned it.`,
  },
  {
    day: 37,
    title: 'Rhubarb, June',
    mood: 1,
    tags: ['Garden', 'Memories'],
    text: `I was only looking for peas. RHUBARB JUNE, in his capitals, on a margarine tub.
I sat on the kitchen floor with the freezer door open until it started beeping. I had thought I was getting on a bit better. I can't eat it and I can't throw it out, so it has gone back behind the peas.`,
  },
  {
    day: 44,
    title: 'Petrol',
    mood: 4,
    tags: ['Firsts'],
    text: `Seventy-one years old and I have put petrol in the car. I parked on the wrong side of the pump and had to go round again.
I was so pleased with myself that I came in and called up the stairs to tell him.`,
  },
  {
    day: 53,
    promptId: 'left-out',
    mood: 3,
    tags: ['Memories', 'Family'],
    text: `That he could sulk for England. Four days, once, over a caravan.
The cards all say he never had a cross word for anyone, and I think, who is this man? I miss the real one. I said so to Anna and she laughed until she cried, and then did his face when he was not speaking to you.`,
  },
  {
    day: 60,
    title: 'The seed tin',
    mood: 3,
    tags: ['Garden', 'Firsts'],
    text: `Went down the garden for the first time properly. He had already saved next year's sweet peas, in a wage envelope, in the shortbread tin.
I don't know when they go in. Pauline's husband will know. I had a cry and then I swept the path.`,
  },
];

export const LETTERS = [
  {
    day: 18,
    title: 'Where is the stopcock',
    text: `Dear Tom,
I feel daft doing this. Anna has gone home and the house is making noises I never noticed when you were here to blame.
Where is the stopcock? What is the little key on the blue string for? You might have said.
I am still on my own side of the bed.
Margaret`,
  },
  {
    day: 55,
    title: 'Things you have missed',
    text: `Dear Tom,
I keep wanting to tell you things, so here they are all together. Number twelve have finally cut that hedge. I have found the stopcock. David is not all right, but he comes on Saturdays.
I walked round the lake yesterday and sat on our bench, and it was bearable. I had your half of the flapjack.
I never thanked you for warming the car up. All those winters. I did notice.
All my love,
Margaret`,
  },
];
