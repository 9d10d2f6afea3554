import type { ReviewGroup } from '../types';

// These products have no imported history: their pages show every review.

export const LAMP_REVIEWS: ReviewGroup[] = [
  {
    kind: 'organic',
    daysAgo: [260, 6],
    lines: `
5 | Stays where you put it | My last lamp slowly bowed its head all day. This one hasn't drooped in five months.
4 | Good light, touchy button | The warm setting is lovely at night. The cat has learned to turn it on.
5 | Cross stitch | I can finally tell navy from black after dinner.
5 | No flicker on camera | I teach online and my old one made stripes on the video.
3 | Base is big | Takes up more desk than I figured. Bright enough.
5 | Homework lamp | Got two, one for each kid. No assembly besides one screw.
4 | Nice | Wish the cord was longer.
2 | Faint whine | There's a high pitched noise on the dimmest level. My husband can't hear it but I sure can.
5 | Looks expensive | The yellow is really cheerful and it's metal, not plastic.
4 | Remembers the brightness | Small thing but I appreciate it at 6am.
`,
  },
];

export const PLANTER_REVIEWS: ReviewGroup[] = [
  {
    kind: 'organic',
    daysAgo: [70, 5],
    lines: `
5 | Basil survived vacation | Ten days away and it looked better than when I left.
5 | Cute | Nice glaze, fits my windowsill.
4 | Hard to see the water level | I stick a chopstick in to check. Pothos is happy.
5 | Packed well | Came in molded cardboard, not a mark on it.
`,
  },
];

export const CAMERA_REVIEWS: ReviewGroup[] = [
  {
    kind: 'organic',
    daysAgo: [900, 40],
    lines: `
5 | Wish they still made it | Fits in a jacket pocket and the colors need no editing. I take it instead of my big camera nine times out of ten.
4 | Slow to focus indoors | Forget about toddlers. For streets and landscapes it's lovely.
5 | Real dials | I learned on film and felt at home in five minutes.
3 | No zoom | I knew that going in and still miss it.
5 | Japan trip | 2,000 photos and I printed forty, which never happens with my phone.
4 | Screen washes out | Hard to see at the beach. Use the viewfinder.
5 | Silent | Shot my sister's ceremony from the second row and no one noticed.
2 | Wifi transfer is hopeless | Gave up and bought a card reader.
4 | Get a thumb grip | A bit slippery without one. Sharp lens.
5 | Teen loves it | Apparently these are cool again.
`,
  },
];

export const RICE_COOKER_REVIEWS: ReviewGroup[] = [
  {
    kind: 'organic',
    daysAgo: [420, 8],
    lines: `
5 | 一人暮らしにちょうどいい | 狭いキッチンにも置けるサイズです。安いお米でもふっくら炊けて、自炊の回数が増えました。
4 | 早炊きが便利 | 帰宅してから25分ほどで炊けます。少し硬めになりますが、カレーにはむしろ合います。
5 | 母へのプレゼント | ボタンが少なく文字も大きいので、80歳の母でも説明書なしで使えています。
3 | 保温はいまひとつ | 炊きたては美味しいです。ただ半日置くと端が乾くので、残りは冷凍しています。
5 | 洗いやすい | 内ぶたがワンタッチで外れます。毎日のことなので助かります。
4 | デザインが好き | 丸くてかわいいです。コードがもう少し長ければ満点でした。
5 | 玄米もおいしい | 浸水なしでももちもちに仕上がって驚きました。
2 | 蒸気が多い | 棚の中で使うと天板がびしょびしょになります。置き場所を選びます。
5 | 買い替えて正解 | 十年使った炊飯器から乗り換え。お弁当のご飯が冷めても甘いと子どもに好評です。
4 | 満足 | 予約が二つ登録できるので平日と休日で使い分けています。
`,
  },
];

export const LAPTOP_REVIEWS: ReviewGroup[] = [
  {
    kind: 'organic',
    daysAgo: [200, 3],
    lines: `
5 | Display is superb | Using since 2 months for wedding video editing. 4K timeline runs smooth and colours match my studio monitor.
4 | Good but fans are audible | In Chennai summer without AC you will hear them. Performance no issues.
5 | Worth it with card offer | Got it in the Diwali sale. Android Studio and two emulators together, no lag.
3 | Charger is bulky | Laptop is slim but the adapter is like a brick, defeats the purpose.
5 | For my daughter's B.Arch | She says all her software is running nicely. Delivery was on time.
4 | Backup around 7 hrs | For office work. Gaming only when plugged in.
2 | Too much bloatware | Spent one full evening uninstalling trial antivirus and such. At this price not expected.
5 | Keyboard | Very comfortable for long typing, backlight is even.
4 | Webcam average | Rest all is top class.
5 | Mast laptop | Boots in 8 seconds. Fully satisfied.
`,
  },
];
