// Review incentive: a reward is offered for a review, or the reviewer got the product for one.

<money>: dollars # | # (dollars | dollar | bucks | usd | pounds | euros) | <count> (dollars | bucks)
<gift>: gift (card | cards | certificate) | giftcard | voucher | vouchers | coupon | coupons
  | rebate | freebie | freebies | paypal | cashback | cash back | (discount | promo) code
  | store credit | free !(shipping | delivery | returns | to | of | from) | bribe+ | reimburse+
  | incentive
<reward>: <gift> | <money> | cash | money | refund+ | discount | credit | reward | bonus | gift
  | compensation | extended warranty
<five-stars>: (five | #) (star | stars)
<review>: review | reviews | reviewing | feedback | rating | ratings
<good-review>: <five-stars> <review>? | nice things
  | (positive | good | glowing | favorable | favourable | great | perfect | top) <review>
<post>: leave+ | left | write+ | wrote | post+ | <give> | submit | submitting | rate+ | say
<retract>: change+ | remove+ | delete+ | update+ | revise+ | edit+ | raise+ | (take+ | took) down
<retraction>: <retract> ~3 <review> | (take+ | took) ~3 <review> down
<offer>: offer+ | promise+ | bribe+ | pay | pays | paying | paid <me> | hand+ out
<in-exchange>: in (exchange | return) (for | of)
<provided>: free | provided | no (cost | charge) | discount | discounted
  | reduced (price | cost | rate) | complimentary | sample | promotional

// Offers

clear: <reward> ~4 (for | <in-exchange>) <post>? <determiner>? <good-review>
  | <good-review> ~1 <in-exchange> ~2 <reward>
  example: The card in the box offers $10 for five stars.
clear: <offer> *7 (for | <in-exchange>) <post>? <determiner>? (<review> | <good-review>)
  example: They offer a second bottle for a review.
clear: <reward> ~4 (for | <in-exchange>) (<post> ~2 | a) <review>
  | <gift> ~3 for (writing this | posting)
  example: There is a coupon for leaving a review.
<provided-that>: if | when | once | after | provided | as long as
<condition>: only? <provided-that> (<reviewer> | you)? <do>? just?
<inducement>: <gift> | <offer> | refund
clear: <inducement> *8 <condition> (<post> | <send> | show+ | email+) ~5 (<review> | <five-stars>)
  | <money> *4 if (<reviewer> | you) <post> ~3 (<review> | <five-stars>)
  example: You get a gift card if you leave a review.
clear: <inducement> *8 (<condition> | to) (<retraction> | <post> ~2 (<good-review> | <review>))
  example: The seller offered a refund if I deleted my review.
<customers>: people | customers | buyers | anyone
clear: (<offer> | reward+ | reimburses) ~1 <customers> (who | to) <post> ~2 <review>
  | <review> *6 (pay | pays | paying | bribe+) (people | customers | buyers)
  example: They reward people who leave a review.
<claim-reward>: get | receive | claim | earn | <send> ~1 | <give> ~1 | refund ~1
<write-review>: <post> ~3 (<good-review> | <review>) | <retraction> | (review | rate) (us | <it>)
clear: <write-review> *6 <claim-reward> ~2 (<money> | <gift>)
  | <post> ~1 <good-review> ~2 to <claim-reward> ~2 <reward>
  | <offer> ~3 <reward> *8 (<good-review> | <retraction>)
  example: Leave five stars and get a free case.
<to-obtain>: for | to (get | receive | claim) | <send> ~1
clear: (<good-review> | this review) *6 <to-obtain> <determiner> <gift>
  example: I am posting this review for the free refill.
<leaflet>: card | note | insert | flyer | leaflet | postcard | slip
<insert>: <leaflet> ~3 (<offer> | ask+ | say+ | says)
clear: <insert> *10 (<reward> @10 (<review> | <five-stars>))
  example: A note asks for a review and mentions a voucher.
clear: (pay+ | buys | buying | bribe+ | rewards) (<customers> | you)? for? ~2 reviews
  | (buy | buying | purchase) (a | my)? <good-review> ~2 with
  | (paid | incentivized | bribed) for? <five-stars>? (reviews | reviewers)
  | reviews <is> ~1 (paid | bought | incentivized | purchased)
  example: This company pays for reviews.
weak: (ask+ | beg | begging | pressure+ | harass+ | pester+ | <contact>) ~4 to <retraction>
  | (gift (card | cards) | voucher | vouchers | bribe+ | bribery) @10 (<review> | <five-stars>)
  example: They keep asking me to remove my review.

// Disclosures

<opinion>: <review> | opinion | opinions | thoughts | evaluation | assessment
<given>: <be> (sent | given | provided | offered | supplied | gifted)
  | (sent | gave | offered) ~2 <me> | <seller> (provided | supplied | sent) | receive+ | provided by
clear: <in-exchange> *7 <opinion>
  example: The mug was mine in exchange for a few thoughts.
<assess>: <opinion> | evaluate | test+
clear: (<receive> | <given> | purchased) *6 <provided> *5 (for | to | so) *7 <assess>
  example: I received it at a discount to test and review.
<for-review>: to (test and | try and)? review !<owner> | for (review | evaluation)
  | for *3 honest *2 <opinion>
clear: <given> *9 <for-review>
  example: The maker sent me this unit to review.
clear: <provided> *5 (for | to) ~5 (honest | unbiased | fair | candid) *3 <opinion>
  | (sample | discount) ~4 for (review | evaluation | testing)
  | <review> <in-exchange> ~2 <provided>
  example: Free sample for review.
<advance>: free | complimentary | advance | advanced
clear: <advance> (review | reader | readers) (copy | sample | unit)
  | <given> ~2 review (copy | sample | unit)
  | vine (program | programme | review | voice)
  | amazon vine
  example: I was sent a review copy.

// Denials and unrelated rewards

<rewarded>: <get> | <receive> | given | offered | paid | compensated | sponsored | asked
<object>: <it> | <a> | any | anything | for | to | or | in
ignore-following: (not | never) (been | being)? <rewarded> <object>
  | (nobody | no one | nor <auxiliary> i) <rewarded>
  | <receive> (no | nothing)
  example: I did not get a discount for a review.
ignore-overlap: (reason | reasons | enough | credit | deserves) ~1 for ~2 <five-stars>
  | (paid | pay) (full price | my own) *8 <review>
  | pay+ attention
  example: Pay attention to reviews.
