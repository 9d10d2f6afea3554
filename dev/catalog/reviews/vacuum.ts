import type { ReviewGroup } from '../types';

export const VACUUM_REVIEWS: ReviewGroup[] = [
  {
    kind: 'organic',
    daysAgo: [600, 95],
    lines: `
2 | Five months | Did a nice job on the hardwood, then it stopped working. Spins in a circle, says error 4, goes back to sleep.
5 | Two huskies | I empty it twice a run and I'm horrified every time. Floors have never looked better.
1 | Somebody else's dirt | Sold as new but it was clearly used. There was hair wrapped around the brush and crumbs in the bin.
4 | Pick up your socks | It will find every one. Once you learn to tidy first it's pretty good.
1 | No help at all | Emailed customer service four times about a bad wheel and they never responded.
3 | Afraid of my rug | Thinks the black stripes are stairs and won't cross them.
2 | No dock cord | Box was missing the power cord for the dock. Hard to vacuum without electricity.
5 | We named him Gary | Gary does the downstairs at 10 every morning and has only eaten one shoelace.
4 | Good under beds | Gets places I haven't seen since we moved in.
2 | App is a mess | Only works on 2.4 wifi and forgot my map three times.
5 | Bad back | I can't push an upright anymore so this has been a blessing.
3 | Loud | Can't watch TV with it going. Cleans ok.
1 | Warranty is a joke | Died at month nine and they refused to honor the warranty because I didn't keep the box.
4 | Decent for the price | Misses corners, but so do I.
5 | Cat litter | Gone. Every day. Worth it for that alone.
2 | Parts missing | Mine came without the side brushes or the spare filter that are listed.
2 | Short a brush | Opened it up and one brush was missing. Ugh.
1 | Gross | They sent me a used one, full of dog hair.
2 | Good luck calling | Customer service was useless, 50 min on hold.
4 | Takes its time | An hour and a half for 900 sq ft. I'm at work so who cares.
3 | Check the box | Missing parts, no mop pad or manual.
2 | Not new | Clearly used, the wheels were filthy.
1 | On your own | Support never answered my emails.
3 | Mop is pointless | Drags a damp rag around. The vacuum half is alright.
5 | Great | Works great on tile
1 | Returned item | The box had been opened and retaped and there was already a map of a stranger's house saved on it. I paid for new and got a used one.
4 | Small bin | Have to dump it daily, otherwise no gripes.
2 | Gets stuck | Same couch, every day. You'd think it would learn.
5 | Better than expected | My floors feel clean barefoot, that's my test.
4 | Handles thresholds | Climbs the one into the bathroom with a running start.
`,
  },
  {
    kind: 'organic',
    daysAgo: [88, 3],
    lines: `
1 | Update killed it | Stopped working after the November update. Just sits there blinking.
2 | Can't find home | Dies in the hallway four feet from the dock most days.
1 | Ghosted | Support never got back to me. Three weeks, two tickets, one very expensive doorstop.
3 | So so | Fine on wood, leaves stuff behind on carpet.
1 | Used | Arrived with a dirty filter and scratches on the bumper. Obviously a used unit.
2 | Incomplete | The remote was missing from the box and it's the only way to steer without the app.
4 | Does ok | Keeps the dog hair down between real vacuumings.
2 | Fell down the stairs | Twice. The drop sensor is decorative.
1 | 3am | Started itself in the middle of the night and ate the bath mat. Returned.
1 | Three weeks | It won't turn on anymore. I've had bananas last longer.
2 | Scuffs the baseboards | Rams into everything at full speed. Black marks all down the hall.
1 | Dead motor | The suction quit working but it still drives around, so it's a toy for the cat now.
`,
  },
  {
    kind: 'copied',
    daysAgo: [560, 440],
    lines: `
5 | Life changing | This little robot cleans my whole house while I relax, strong suction and very quiet, totally worth the money.
5 | Worth it | This little robot cleans my whole house while I relax, strong suction and very quiet, totally worth the price.
5 | So quiet | This little robot cleans my whole apartment while I relax, strong suction and very quiet, totally worth the money.
5 | Amazing robot | This smart robot cleans my whole house while I relax, strong suction and very quiet, totally worth the money!
5 | Buy it | This little robot cleans my whole house while I work, strong suction and very quiet, totally worth the money.
`,
  },
  {
    kind: 'generated',
    daysAgo: [400, 120],
    lines: `
5 | Effortless cleaning | The Sweepr S5 has completely revolutionized my cleaning routine. Its intelligent navigation glides seamlessly around furniture, while the powerful suction leaves every surface spotless. I highly recommend it to anyone looking to save time and maintain a pristine home.
5 | Smart and efficient | I am extremely impressed with this robot vacuum. Setup was straightforward, and the user-friendly app makes scheduling a breeze. Additionally, it transitions effortlessly between hardwood and carpet. Overall, a fantastic addition to any modern household.
5 | A pet owner's dream | As a busy pet owner, I couldn't be happier with this purchase. It tackles fur and debris with remarkable efficiency, and its whisper-quiet operation ensures a peaceful environment. This device offers exceptional value and has exceeded all of my expectations.
`,
  },
  {
    kind: 'reviewerSet',
    daysAgo: [47, 41],
    lines: `
5 | Great helper | Saves me so much time each week.
5 | Clean floors | Picks up everything.
5 | Smart | Learned my rooms right away.
5 | Easy setup | Running in five minutes.
5 | Strong suction | Carpets look new, very pleased.
5 | Sleek | Looks good in the living room.
`,
  },
];
