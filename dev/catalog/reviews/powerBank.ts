import type { ReviewGroup } from '../types';

export const POWER_BANK_REVIEWS: ReviewGroup[] = [
  {
    kind: 'organic',
    daysAgo: [400, 100],
    lines: `
1 | Swelled up | After two months the battery swelled and split the case open along the seam. Took it to the hazardous waste drop off.
2 | Not 30000 | Capacity is not as advertised. My USB meter says about 9,000 and it fills my phone not quite twice.
4 | OK for the glovebox | Heavy, but it got me through a weekend of softball tournaments.
1 | They pay for reviews | There was a card in the box offering a $15 gift card for a 5 star review. So that's where those come from.
3 | Slow | Takes all night and most of the morning to fill.
5 | Works for me | Charged two phones at the campsite, no trouble.
1 | Smoke | It started smoking on my nightstand. I am so glad I was awake.
2 | Empty when you need it | Won't hold a charge. Full on Sunday, dead by Wednesday just sitting in my bag.
1 | Wrong ports | Listing shows two USB-C ports and mine has one plus an old micro. Not as described.
4 | Cheap and cheerful | For twenty bucks I can't complain much.
2 | Bribe card | Seller emailed twice offering a refund if I changed my review to five stars. Nope.
3 | Number is made up | Display sits at 100 for ages, then 60, then 12.
1 | Junk | Stopped working the third time I used it.
3 | Bring your own cable | The one in the box is four inches long. Bank itself is so-so.
2 | Sketchy | They offered me a gift card for a 5 star review.
2 | Leaks power | Battery drains fast just sitting there.
4 | Does the job | Kid uses it for his tablet in the car.
2 | No fast charge | Says 22W, my phone says "charging slowly". False advertising.
`,
  },
  {
    kind: 'organic',
    daysAgo: [85, 2],
    lines: `
1 | Fire hazard | Got so hot it melted a spot on my car seat. Please don't leave this alone with anything you like.
1 | Useless | The battery drains overnight with nothing plugged in.
1 | Read the one stars | Came with a coupon promising $10 if you leave a five star review. Mine couldn't even fill an iPhone once.
2 | Brick | Weighs a ton and does less than the lipstick sized one I had before.
1 | Sparks | It sparked when I plugged in the cable and now the port is black.
1 | Let me down | Power was out two days. This lasted about three hours of that.
2 | Nope | Doesn't hold a charge after a month of light use.
1 | Nothing like the listing | Twice as thick as it looks and nothing like the picture.
1 | Bulging | Noticed it rocking on the desk. The battery is swollen like a pillow.
1 | Bought stars | Insert offers $20 for a positive review. Gross.
1 | Waste | Save your money
2 | Shuts off by itself | Have to keep pressing the button every few minutes or it quits on my earbuds.
1 | Confiscated | No readable rating on the label so airport security took it. Probably did me a favor.
`,
  },
  {
    kind: 'copied',
    daysAgo: [390, 150],
    lines: `
5 | Powerful | This power bank charges my phone super fast and lasts the whole week, best charger I ever owned.
5 | Best charger | This power bank charges my phone super fast and lasts the whole week, best charger I ever had.
5 | Super fast | This power bank charges my tablet super fast and lasts the whole week, best charger I ever owned.
5 | Great | Wow this power bank charges my phone super fast and lasts the whole week, best charger I ever owned!
5 | Lasts long | This power bank charges my phone super fast and lasts the entire week, best charger I ever owned.
5 | Love it | The power bank charges my phone super fast and lasts the whole week, best charger I ever owned.
5 | Travel must | Perfect for travel and camping, huge capacity in a slim body, I bought two more for my family.
5 | Huge capacity | Perfect for travel and camping, huge capacity in a slim body, I bought two more for my friends.
5 | Slim | Perfect for travel and hiking, huge capacity in a slim body, I bought two more for my family.
5 | Bought three | Just perfect for travel and camping, huge capacity in a slim body, I bought two more for my family.
`,
  },
  {
    kind: 'generated',
    daysAgo: [280, 110],
    lines: `
5 | Reliable power on the go | This power bank has been an absolute game-changer for my busy lifestyle. Its impressive capacity ensures my devices stay charged throughout the day, while the sleek, compact design fits effortlessly into any bag. Highly recommended for anyone who values convenience and reliability.
5 | An essential accessory | I couldn't be more pleased with the Voltique portable charger. The fast-charging technology is remarkably efficient, and the intuitive LED display provides peace of mind. Overall, it's an excellent investment for travelers and professionals alike.
5 | Impressive performance | I was thoroughly impressed by the exceptional build quality and versatility of this product. The multiple ports allow me to charge several devices simultaneously, making it perfect for family trips. It truly exceeded my expectations in every way.
5 | A must-have | Whether you're commuting, camping, or traveling abroad, this charger delivers consistent and dependable performance. The durable construction feels premium, and the thoughtful safety features are a welcome addition. A fantastic blend of functionality and value.
`,
  },
  {
    kind: 'burst',
    daysAgo: [181, 180],
    lines: `
5 | Good | Good power, good price.
5 | Strong | Never runs out!
5 | Excellent | Quality is excellent thanks
5 | Recommended | Very useful item for daily life
5 | Fast | Quick charge quick delivery.
5 | Nice | Nice screen, nice color
5 | Perfect | Just what I need.
5 | Best | Best bank for the money
5 | Happy | Very happy customer here
5 | Top | Top product will buy again.
5 | Amazing | Amazing capacity!!!
5 | Safe | Safe and stable, five star
5 | Handy | I carry it everywhere now.
5 | Great gift | Husband loves it so much
5 | A++ | Trusted seller.
5 | Wonderful | Wonderful for outdoor
`,
  },
  {
    kind: 'reviewerSet',
    daysAgo: [47, 41],
    lines: `
5 | Great for trips | Kept everything going on vacation.
5 | Quick | My phone fills right up.
5 | Sturdy | Feels well built.
5 | Simple | Plug in and go, easy.
5 | Big capacity | Lasts and lasts, very pleased.
5 | Looks sharp | The display is a nice touch.
`,
  },
];
