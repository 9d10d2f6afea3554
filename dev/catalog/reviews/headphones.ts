import type { ReviewGroup } from '../types';

export const HEADPHONE_REVIEWS: ReviewGroup[] = [
  {
    kind: 'organic',
    daysAgo: [720, 2],
    lines: `
2 | Fine until week six | Sound is good for the money. Then one morning they wouldn't turn on and that was that. Tried three cables and the reset thing from the manual. Left them on the charger all weekend, no light. Back to my old wired pair, which I was lucky I hadnt thrown out.
5 | Bought for the train | I ride the 6:40 into the city and these knock out most of the rumble. Can still hear the conductor, which I guess is for the best.
1 | Got HOT | The left cup got too hot to touch while charging. I unplugged it and put it out on the porch. Not bringing it back in the house.
4 | Good on planes | Clamp is a bit tight with glasses. Wore them Denver to Boston anyway and slept most of the way.
5 | My son hasn't taken them off | He's 14 and has opinions about everything and he had no complaints, so there you go.
3 | Mic is the weak spot | Music is fine. On calls my boss said I sounded like I was in a parking garage, so I went back to the work headset for meetings.
5 | Love them | love them
2 | Battery went downhill | First few months I charged once a week. Now the battery won't hold a charge for more than 2 hours.
4 | Turn the bass down | Out of the box they're boomy. Pull the two left sliders down in the app and they sound a lot better. Took off a star because you shouldn't have to.
5 | Mowing | I use them on the riding mower. Can hear my ballgame at half volume now.
1 | Dead | Stopped working after 5 weeks, a few days past the return window of course.
5 | Second pair | Wife took the first ones.
4 | Pretty good | Not as quiet as my brother's $300 pair but it's closer than he wants to admit.
5 | Open office survival | The guy next to me eats carrots all day. I no longer know when.
3 | Sweaty | ok indoors but the pads get damp after 20 min of walking. not for the gym
5 | Charged them twice since March | I listen maybe an hour a night. Honestly had to go hunting for the cord.
4 | Big head approved | 7 3/4 hat size and I've got one click left on each side.
2 | Overheated | Was on a long call with them plugged in and the right side overheated, enough that I yanked them off. Sound was decent but no thanks.
5 | Good for studying | Got me thru organic chem in a dorm with paper walls. B+.
4 | Buttons take getting used to | All three feel the same so I skip the song when I mean to turn it up. Otherwise happy.
5 | Works with my TV | Paired to the Samsung first try. Now I can watch my shows after Ed goes to bed.
5 | Nice | Good sound, came quick.
1 | Right side quit | The right ear stopped working in month two. I'm careful with my stuff, they lived in the case.
4 | Wind noise | Great on the bus. Outside on a breezy day you have to switch the cancelling off or it roars at you.
5 | For my dad | He is 81 and figured them out with one phone call from me. Listens to westerns on audiobook.
3 | Meh | They're fine. Takes the edge off the fan but I still hear people talking.
5 | Laptop and phone at the same time | Didn't know that was a thing. Call comes in, video pauses, I answer. Neat.
4 | Case is huge | Like the headphones a lot, but the case takes up half my work bag.
5 | Neighbor got a drum kit | Enough said.
2 | Gave me a headache | Something about the noise cancelling feels like pressure in my ears. My roommate doesn't notice it at all so maybe it's me.
5 | A year in | Dropped on the kitchen tile more than once. Couple scuffs, still going.
4 | Good value | Paid 58 on sale and that seems about right.
5 | Helps my daughter | She gets overwhelmed in stores. She wears these with nothing playing and we made it through all of Costco.
1 | Burning smell | Plugged in overnight with a regular phone brick and woke up to a burning smell. The plastic around the port had melted.
4 | The lady is loud | Whoever says POWER ON needs to calm down. No way to lower her that I can find. Music sounds great.
5 | Comfy | Soft pads, and my earrings don't get squashed.
3 | Lag in games | There's a delay on the Switch that drove me nuts. With the cord it goes away, but I bought them to be wireless.
5 | Night shift | I sleep days and they're redoing the road outside. Flat on my back with rain sounds on, I get my six hours.
4 | Decent range | Phone stays on the counter and I can get as far as the dryer in the basement before it crackles.
2 | Liked them while they lasted | Four months of daily use and they just stopped working mid podcast. No light, nothing.
5 | Yep | Do what they say.
5 | 13 hour flight | Landed in Seoul with 60% left. There was a baby two rows up, I'm told.
4 | App wants an account | Why do I need a login to change the treble? Skipped it. They sound fine as is.
5 | Better than my old ones | Replaced a pair from 2018 that cost twice as much. Wasn't expecting these to sound better but they do.
3 | Heavy after a while | Around hour three I get a sore spot on top of my head. I stuck a folded sock under the band, which works but looks how you'd think.
5 | Christmas gift | Grandson says they are fire. I understand this is good.
4 | Creaks a little | The band makes a small noise when I chew. Can't hear it with music on.
2 | Not 40 hours | Battery drains fast even when they're switched off. Leave them over a weekend and they're flat Monday.
5 | Practice piano | I plug into my keyboard with the included cable so the family doesn't have to hear the same 8 bars all evening.
5 | Happy | No complaints so far, 3 months.
4 | Dark blue is very dark | Looks black unless you're by a window. Not a big deal just fyi.
5 | Dentist | Wore them for a root canal. 10/10 for the headphones, 2/10 for the root canal.
1 | Won't power up | Used them maybe ten times and now they won't turn on. Held the button for a full minute like the forum said.
4 | Good for podcasts | Voices are clear. I'm not picky about music so can't tell you much there.
5 | Warehouse | Boss lets us wear them in the back. Blocks the conveyor hum and they last me Mon thru Thurs.
3 | Touch thing is annoying | If my hood brushes the side it flips to the mode where you hear everything. Happens ten times a walk.
5 | Fold up small | They fit in my coat pocket without the case, barely.
4 | Almost | Wish they paused when you take them off. I keep losing my spot in my book.
5 | Husband snores | Married 22 years. Should have bought these 21 years ago.
5 | Great buy | Would get again
2 | Too hot on the charger | They get dangerously hot when charging, like you can't keep a finger on it. I only charge them on the stovetop now while I watch, which is ridiculous.
4 | Solid for work | On Teams 4-5 hrs a day. Nobody has complained about my audio and my ears don't hurt.
5 | Quick charge saved me | Forgot to plug in, gave them ten minutes while I showered and they made it to work and back.
3 | Small ears only? | The opening is kind of shallow and my ear touches the mesh inside. Bugs me.
5 | surprised | i was ready to send them back at this price but the bass is really good, kept em
4 | Hiss | Faint hiss with cancelling on and nothing playing. Goes away once there's music. I'd still buy them.
5 | Vacuuming is fun now | Well. More fun.
1 | Lasted one semester | Bought in August, quit working by Thanksgiving. Back to my wired ones.
5 | USB C | One cable for everything in my bag finally.
4 | Kid tested | Bit loose on my 9 year old even on the smallest setting but he loves them for car trips.
5 | Library quiet | I write at a coffee shop and the grinder used to make me jump. Now I just see the barista doing it.
2 | Keeps dropping | Cuts out when my phone is in my back pocket. Front pocket is ok. Never had that with any other pair.
5 | Good | Sounds good fits good
4 | Pads are replaceable | Wore mine shiny after 14 months, got new ones for nine bucks and popped them on with a butter knife.
5 | Fourth of July | Not for the dog, for me, so I could sit in the closet with the dog.
3 | OK for the price | Nothing wrong exactly. Cymbals sound kind of like static and the middle is muddy. If you mostly do youtube you won't care.
5 | Trucker | Use them in the sleeper when the guy next to me idles all night. Does the job.
4 | Blinking light | The blue LED flashes every few seconds and lights up the bedroom. Piece of tape fixed it.
2 | Battery is shot | Eight months old and the battery dies after about an hour. It goes from "high" to off with no warning.
5 | Just right | Light, simple, loud enough.
5 | Third set in the house | Everybody has their own color now so the fighting has stopped.
4 | Instructions are tiny | Needed a magnifying glass, but once paired they've connected by themselves every time.
1 | No | Returned. Squeezed my jaw so bad I couldn't finish one album.
5 | Subway | Don't have to crank the volume on the A train anymore. My ears thank me.
4 | Good not great | Cancelling handles low droning stuff really well, dishes and dogs not so much.
5 | Stretch them over a box | Tight at first. Left them on a shoebox for two nights like another reviewer said and now they're perfect.
3 | Switching is clumsy | Always grabs my tablet upstairs instead of the phone in my hand.
5 | Hospital stay | Five nights of beeping machines. These were the best thing I packed.
4 | Like them | Bit plasticky, sound's nice tho.
5 | Worth it | I put off buying these for months and feel dumb about it.
2 | Worked great, then didn't | One side stopped working on the flight home from the trip I bought them for.
5 | Editing video | Not studio cans, but with the eq flat they're close enough for rough cuts on the road.
4 | Warm | Double as earmuffs at the bus stop in January. Ask me again in July.
5 | Thanks | Arrived a day early, niece is thrilled.
5 | Woodshop | I still wear real muffs for the planer but for sanding these are great.
4 | Cord is short | The aux cable is maybe 3 ft. Everything else is good.
5 | Old jazz records | Heard somebody cough on a live album I've owned for thirty years.
5 | WFH with twins | I don't know what's going on out there and that's the point.
4 | Do the update | Had some stutter the first week. Firmware update took care of it.
5 | Five stars | My go to pair.
`,
  },
  {
    kind: 'copied',
    daysAgo: [520, 380],
    lines: `
5 | Best headphones ever | Amazing sound and amazing battery, very comfortable to wear all day, highly recommend to everyone.
5 | Best headphones | Amazing sound and amazing battery, very comfortable to wear all day, highly recommend to anyone.
5 | So good | Amazing sound and amazing battery, very comfortable to wear all day, I highly recommend to everyone!
5 | Amazing | Amazing sound and great battery, very comfortable to wear all day, highly recommend to everyone.
5 | Must buy | Really amazing sound and amazing battery, very comfortable to wear all day, highly recommend to everyone.
5 | Perfect | Amazing sound and amazing battery, so comfortable to wear all day, highly recommend to everyone.
5 | Best ever | Amazing sound and amazing battery, very comfortable to wear all day long, highly recommend to everyone.
`,
  },
  {
    kind: 'generated',
    daysAgo: [330, 100],
    lines: `
5 | A true game-changer | These headphones seamlessly blend comfort and performance, elevating every commute into an immersive listening experience. The active noise cancellation is impressive, and the sleek design adds a touch of sophistication. Highly recommended for anyone seeking premium sound at an affordable price.
5 | Exceeded my expectations | I recently purchased the Norvia Q30 and I couldn't be happier. The sound quality is exceptional, delivering rich bass and crystal-clear highs, while the plush ear cushions ensure lasting comfort. Overall, they offer outstanding value for both work and travel.
5 | Exceptional audio experience | From the moment I unboxed them, I was impressed by the premium build quality and attention to detail. Pairing was effortless, and the intuitive controls make everyday use a breeze. Whether you're a casual listener or an audiophile, these are a fantastic choice.
5 | The perfect companion | These headphones have truly transformed my daily routine. The impressive battery life keeps up with my busy lifestyle, and the lightweight design makes them perfect for extended listening sessions. I highly recommend them to anyone looking for a reliable and stylish option.
5 | Outstanding value | The Norvia Q30 strikes the perfect balance between quality and affordability. The noise cancellation effectively blocks out distractions, allowing me to focus on what matters most. Additionally, the foldable design makes them incredibly convenient. A worthwhile investment!
5 | Immersive and comfortable | I am thoroughly impressed with these wireless headphones. Not only do they provide a well-balanced, immersive soundstage, but they also maintain a stable connection throughout the day. The combination of durability, comfort, and style makes them a standout in their price range.
`,
  },
  {
    kind: 'burst',
    daysAgo: [325, 324],
    lines: `
5 | Excellent | Excellent product, fast shipping.
5 | Wow | Top quality sound!!
5 | Very good | Very good headphone I like it
5 | Recommend | Everyone should buy this one.
5 | Super | Super bass, super price
5 | A+ | Great seller great item
5 | Perfect gift | My family is very satisfied.
5 | The best | Better than all big brands
5 | Nice quality | Nice look and nice feeling.
5 | Love it | So happy with this purchase!
5 | Fantastic | Noise is all gone, fantastic
5 | 5 stars | Works perfect thank you
5 | Great | Good for music and sport.
5 | Awesome | Do not hesitate, buy now
5 | Premium | Feels very high end.
5 | Satisfied | Will order more for friends
5 | Number one | Best on the market today!
5 | Beautiful | Beautiful design, clear voice.
`,
  },
  {
    kind: 'reviewerSet',
    daysAgo: [47, 41],
    lines: `
5 | Great for travel | Took them on a trip and liked them a lot.
5 | Clear sound | Every song is crisp.
5 | Comfortable | Fit me well from the first day.
5 | Easy pairing | Connected in seconds.
5 | Long battery | Goes for days, very pleased.
5 | Stylish | Got compliments at the office.
`,
  },
];
