import type { ReviewGroup } from '../types';

export const DAYPACK_REVIEWS: ReviewGroup[] = [
  {
    kind: 'organic',
    daysAgo: [1500, 4],
    lines: `
5 | Six years and counting | Bought my first in college. It's been up Katahdin twice and to work every day since. This one's for my wife.
5 | Fits under the seat | Did nine days in Portugal with just this. Nobody at the gate looked twice.
4 | Bottle pockets are tight | A fat Nalgene goes in but you aren't getting it out while walking. Good bag otherwise.
2 | Strap let go | The stitching on the left strap came apart after three months of carrying textbooks.
5 | Short torso | I'm 5'2 and the hip belt actually lands on my hips. Rare!
5 | Got rained on | Two hours of drizzle and my sandwich was dry.
4 | Lots of straps | They dangle. I rolled them up with hair ties.
5 | Diaper bag in disguise | Husband will carry this one.
5 | Back stays cool | The mesh gap really works. Phoenix in May and my shirt was only half soaked.
3 | Won't stand up | Flops on its face whenever you set it down. Comfortable though.
5 | Great pack | Light and roomy
4 | Laptop fits | 15 inch goes in the bladder sleeve. No padding at the bottom so don't drop it.
5 | Scout troop | We got eight of them. If 12 year olds can't wreck it you won't.
5 | The orange is ORANGE | Which I wanted, for hunting season.
2 | Zipper | Main zipper broke after a few weeks. Shame, I liked the layout.
5 | Camino | 480 miles, no sore shoulders. Feet were another story.
4 | Wish it had one more pocket | Keys and phone end up together in the top one.
5 | Bike commute | Doesn't shift around and there's a loop for my blinky light.
5 | Just right | Jacket, lunch, first aid, 2 liters, and room for whatever my kid refuses to carry.
5 | Washed it | Yogurt exploded inside. Gentle cycle, hung it up, good as new.
4 | Tall guy | At 6'4 it rides a little high but it's fine for a day.
5 | Whistle in the buckle | My daughter found it before I did, in the car.
5 | Nice | Good quality for the money.
1 | Seam | Bottom seam ripped on the second hike and I lost a water filter somewhere on the ridge.
5 | Disney | Four parks in four days with snacks for five people.
4 | Stiff at first | Took a couple weekends to soften up.
5 | Field work | I'm a surveyor and it gets thrown in the truck bed daily. Faded some, that's all.
5 | Rain cover included | Didn't notice till I found the little zipper underneath. Bonus.
3 | Pricier than it used to be | Same bag I paid 45 for years back. Still good but I had to think about it.
5 | love this bag | goes everywhere with me
5 | Birding | Scope fits inside, tripod straps to the side.
4 | Hip pockets are small | Chapstick yes, phone no.
5 | Retirement present to myself | 31 state parks so far.
5 | Snowshoes | Strapped them on the front no problem, and I can work the zipper pulls with mittens.
5 | As pictured | Fast ship, nice color.
4 | Good all rounder | Gym on weekdays, trails Saturday.
5 | Half Dome | Carried 4 liters up and barely thought about the pack, which is the best thing I can say.
5 | Light inside | The lining is pale gray so you can see your stuff. More bags should do that.
4 | Squeaks | Frame chirps a bit when loaded heavy. A dab of candle wax mostly cured it.
5 | Replaced a buckle free | I shut it in the car door, my own fault, and they mailed one anyway.
4 | Mostly tough | Mesh pocket tore after a month but the rest is going strong.
4 | One weak spot | The chest buckle broke after two hikes. Love it anyway.
5 | Nursing school | Holds a ridiculous amount of books.
5 | Would buy again | No regrets.
4 | Big for 28 | Feels more like 32. Not complaining.
5 | Farmers market | A whole watermelon, once.
5 | Gift | My brother uses it constantly and he hates everything.
5 | Comfortable | Straps don't rub my neck like the last one.
4 | Key clip | Little flimsy looking but hasn't failed me. Rest of it is tough.
5 | Iceland | Wind, sleet, waterfall spray. Camera was fine.
5 | Dog hikes | His water on one side, mine on the other.
5 | Solid | Third year, no issues.
5 | Finally | Tried four packs at the store and liked this cheaper one best.
4 | Good for overnights too | If you pack like a minimalist and it's July.
`,
  },
  {
    kind: 'burst',
    daysAgo: [131, 130],
    lines: `
1 | Boycott | Saw the video. Never buying from this company.
1 | Shame | Shame on you Tarn
1 | No | One star is too many.
1 | Bad company | Do not support these people
1 | Avoid | Buy any other brand.
1 | Trash | trash brand trash bag
1 | Done | Lost a customer for life!
`,
  },
];
