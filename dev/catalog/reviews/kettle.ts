import type { ReviewGroup } from '../types';

export const KETTLE_REVIEWS: ReviewGroup[] = [
  {
    kind: 'organic',
    daysAgo: [540, 1],
    lines: `
5 | Pours where you point it | I'd been doing pour over with a saucepan like an animal. This goes from a drip to a steady stream and never runs down the spout.
5 | Green tea isn't bitter anymore | Turns out I was scalding it for 20 years. 175 and it tastes like the restaurant's.
4 | Smaller than I pictured | Two big mugs and it's empty. Fine for me, slow when my sister visits.
5 | Every morning for a year | Still looks new. I boil some vinegar in it once a month because our water is basically rocks.
3 | Slow for filling a pot | The skinny spout is the whole point, I know, but filling a french press takes forever.
5 | Quiet | One soft beep. Doesn't wake the baby, whose room shares a wall with the kitchen.
5 | Love it | So pretty on the counter
4 | Lid is snug | Takes a good tug to get it off and you get a few drips on your hand. Otherwise no notes.
5 | Checked it with my thermometer | Set to 200, read 199. Close enough for me.
5 | Keep warm is the best part | I turn it on, get distracted by the kids for half an hour, and it's still ready.
2 | Not for me | Wanted to use it for ramen and oatmeal and it just dribbles. My fault for not knowing what gooseneck meant.
5 | Arthritis friendly | Light even when full and the handle is fat enough to hold without pinching.
4 | Short cord | Had to move the toaster. Works great.
5 | Office kettle | Six of us use it all day long and it's held up since spring.
5 | Fast | About 4 min from cold.
5 | No plastic inside | That's why I picked it. Steel all the way, no funny taste even the first time.
4 | Fingerprints | The matte finish shows every one. Wipes off.
5 | Gift for my son in law | He is very serious about coffee and said it was a good one.
5 | Why did I pay for the fancy one | Have the $165 kettle at home, got this for the cabin. I can't tell the coffee apart.
3 | Forgets my setting | Goes back to 212 if you unplug it. I unplug everything so that's every day.
5 | Great | great little kettle
5 | Formula | Didn't buy it for this but being able to set 160 at 3am has been a lifesaver.
4 | Fill line is hard to see | It's stamped on the inside and I need the light on. Would like a window.
5 | Dorm legal | Auto shutoff so the RA was ok with it.
5 | Timer on the base | Starts counting when you lift it. I quit using my phone for the bloom.
5 | Replaced a whistler | Don't miss the screaming one bit.
4 | Good kettle | Display is a bit dim in the sun. Heats quick, pours nice.
5 | Also waters my succulents | Cold, obviously.
5 | Mom approved | She's been drinking oolong for sixty years and now wants one for her place.
1 | Too fiddly | I just want hot water. Didn't need a dial and four buttons before I've had caffeine.
5 | Well balanced | Doesn't tip forward at the end of the pour like my last one did.
5 | Perfect | Exactly what I wanted.
4 | Celsius | Came set to F. Hold the dial 3 secs to switch, it's not in the booklet.
5 | Saves me five bucks a day | Haven't been to the drive thru since October.
5 | Tiny kitchen | Base is about the size of a paperback. Fits behind the sink in my studio.
4 | Ticks as it cools | Little metal noises for a few minutes after. Cat is suspicious. Good otherwise.
5 | They picked up the phone | Had a question about descaling and a real person answered it in two minutes.
5 | matcha | no more clumps or burnt taste, wish i got it sooner
5 | RV | Runs off our inverter with no drama.
4 | Spots on the bottom | Thought it was rust but it's only minerals. Lemon juice took them right off.
5 | Happy | Bought one for work too.
5 | The green is lovely | More sage than the picture, goes with my tile.
3 | It's a kettle | Does the job. Not sure my coffee is any better for it.
5 | Steady | I have a bit of a tremor and this is the first one I can pour without a puddle.
5 | Good buy on sale | Watched it for a while and jumped when it dropped under 45.
4 | Nice | Wish the hold went longer than an hour but that's being picky.
5 | Eighteen months | Twice a day, zero problems.
5 | Wedding registry win | The one gift we actually use.
`,
  },
];
