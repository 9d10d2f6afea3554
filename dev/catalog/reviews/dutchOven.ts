import type { ReviewGroup } from '../types';

export const DUTCH_OVEN_REVIEWS: ReviewGroup[] = [
  {
    kind: 'organic',
    daysAgo: [480, 25],
    lines: `
1 | Not the real thing | I own two from the store and this one is a counterfeit. A pound lighter, and the name on the lid is spelled with one R.
5 | Bread | Best crust I've ever gotten at home. Preheat it empty, lid on for 25.
2 | In pieces | The lid arrived broken. Twelve pounds of iron in a box with one sheet of paper.
4 | Heavy but good | Need both hands to get it out of the oven. Makes a great pot roast.
1 | Check the seller | Maker confirmed from my photos that it's a fake. Mine came from a third party with a name like a cat walked on the keyboard.
5 | Sunday sauce | Four hours on low and nothing stuck.
2 | Chipped | Arrived chipped on the rim and one handle. Kept it since returning it meant carrying it.
3 | Stains | Cooks fine but the inside went brown after one chili.
5 | Gorgeous red | Lives on the stove because I like looking at it.
1 | Knockoff | This is a knockoff. No stamp on the bottom and the enamel is full of pinholes.
1 | Ugh | Arrived damaged, handle snapped clean off.
1 | Beware | Counterfeit!! Logo rubbed off with dish soap.
4 | Good size | Feeds four with leftovers.
1 | Cracked | It came cracked right down the side. The replacement was damaged in shipping too.
5 | Soup season | Use it three nights a week from October on.
3 | Second try was ok | First one arrived cracked.
2 | Compared to mom's | Pretty sure mine is a fake.
5 | No knead loaf | Fits a 2 lb boule just right.
4 | Nice pot | Cleans up with a soak.
3 | Knob gets loose | I tighten it about once a month. Otherwise alright.
4 | Works on induction | Heats evenly, takes a while to get going.
2 | Lid rocks | Doesn't sit flat so the steam gets out and my rice dries up.
5 | Like my grandmother's | Made her short ribs in it and had a little cry.
`,
  },
];
