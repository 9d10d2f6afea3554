// Review incentive: a reward is offered for a review, or the reviewer got the product for one.

<money>: dollars # | # (dollars | dollar | bucks | usd | pounds | euros) | <count> (dollars | bucks)
<reward>: <money> | gift (card | cards | certificate | voucher) | giftcard | voucher | coupon | cash | money
  | refund | rebate | discount | credit | reward | freebie | bonus | paypal | compensation | incentive
  | free !(shipping | delivery | returns | to) | cashback | extended warranty | gift
<five-stars>: (five | #) (star | stars)
<review>: review | reviews | reviewing | feedback | rating | ratings
<good-review>: <five-stars> <review>? | (positive | good | glowing | favorable | favourable | great | perfect | top) <review>
<post>: leave | leaves | leaving | left | write | writing | wrote | post+ | give | giving | gave | submit | submitting | rate+
<retract>: change+ | remove+ | delete+ | update+ | revise+ | edit+ | raise+ | (take | taking | took) down
<offer>: offer+ | promise+ | bribe+ | pay | pays | paying | paid
<discounted>: free | no (cost | charge) | discount | discounted | reduced (price | cost | rate) | complimentary | sample | promotional

// Offers

clear: <reward> ~4 (for | in (exchange | return) for) (<post>)? (a | an | my | your | the)? <good-review>
  example: The card in the box offers $10 for five stars.
clear: <offer> *7 (for | in (exchange | return) for) (<post>)? (a | an | my | your)? (<review> | <good-review>)
  example: They offer a second bottle for a review.
clear: <reward> ~4 (for | in (exchange | return) for) (<post> ~2 | a) <review>
  example: There is a coupon for leaving a review.
clear: (<reward> | <offer>) *7 (if | when | once | after | provided) (i | you | we)? (would | will | just)? <post> ~3 (<review> | <five-stars>)
  example: You get a gift card if you leave a review.
clear: (<reward> | <offer> | bribe+) *7 (if (i | you | we) (would | will)? | to) (<retract> ~3 <review> | take ~3 <review> down | <post> ~2 (<good-review> | <review>))
  example: The seller offered a refund if I deleted my review.
clear: (<post> | <retract>) ~3 (<good-review> | <review>) *4 (to | and | for | in (exchange | return) for) ~3 (get | receive | claim | earn | send ~1 | give ~1 | for)? ~1 (<money> | gift card | free ~1 | voucher | rebate | coupon)
  example: Leave five stars and get a free case.
clear: (pay | pays | paying | buy | buys | buying | bribe+ | reward+ | compensate+) (people | customers | buyers | you | reviewers)? for? (<good-review> | reviews) | (paid | incentivized | bought | bribed) (for)? (<five-stars>)? (reviews | reviewers) | reviews (are | were) ~1 (paid | bought | incentivized)
  example: This company pays for reviews.
weak: (ask+ | beg | begging | pressure+ | harass+ | pester+ | email+ | contact+) ~4 to <retract> ~3 <review> | (bribe+ | bribery) *8 (<review> | stars)
  example: They keep asking me to remove my review.

// Disclosures

clear: in (exchange | return) for *7 (<review> | opinion | opinions | thoughts | evaluation | assessment)
  example: I got this in exchange for my honest opinion.
clear: (<receive> | given | provided | offered | supplied | gifted | purchased) *6 <discounted> *5 (for | to) *7 (<review> | (honest | unbiased) opinion | evaluation | evaluate | testing | test)
  example: I received it at a discount to test and review.
clear: (<be> (sent | given | provided | offered | supplied | gifted) | (sent | gave | provided | offered) (me | us) | received | provided by) *9 (to (test and | try and)? review | for ((a | an | my) (honest | unbiased | fair) | the (purpose | purposes) of ~3)? (<review> | evaluation)) !(my | the | of)
  example: The maker sent me this unit to review.
clear: (free | complimentary | advance | advanced) (review | reader | readers) (copy | sample | unit) | (received | given | sent | provided) ~2 review (copy | sample | unit) | (amazon | amazons | through | from | via | the | of) vine (program | programme | review | voice) | amazon vine
  example: I was sent a review copy.

// Denials and unrelated rewards

ignore-following: (not | never) (been | being)? (get | got | receive | received | given | offered | paid | compensated | sponsored | asked) (this | these | it | a | an | any | anything | for | to | or | in) | (nobody | no one) (paid | offered | gave | asked) | (received | got) (no | nothing)
  example: I did not get a discount for a review.
ignore-overlap: (reason | reasons | enough | credit | deserves) ~1 for ~2 <five-stars> | (paid | pay) (full price | my own) *8 <review> | (money | <money>) ,? (i | id) ~2 <post>
  example: I paid full price for my review unit.
