// Used item: sold as new, but opened, returned or worn before.

<second-hand>: refurbished | refurb | repackaged | resealed | preowned | pre owned | secondhand
  | (second | # nd) hand | open box | reused | previously (owned | used)
<pre-owned>: <second-hand> | used | opened | worn | returned
<seal>: seal | seals | (shrink | plastic) (wrap | wrapping) | shrinkwrap | cellophane | foil
  | safety (tab | ring | band) | protective (film | plastic)
<breached>: broken | open | opened | torn | cut | removed | missing | punctured | peeled | ripped
  | slit | gone | pierced
<traces>: hair | hairs | fingerprints | finger (prints | mark | marks) | crumbs | food | grease
  | residue | stains | stain | dirt | earwax | ear wax | makeup | lipstick | smudges | grounds
  | lint | deodorant | sweat | mud | fur | gunk | grime
<newness>: <on-arrival> | arrived | (my | brand | supposedly | as | a) new | unboxed | already
  | <unpack> ~2 <container>
<stranger>: (someone | somebody) (elses | else)? | someones | somebodys | strangers
  | (another | previous | last | prior) (persons | person | customer | customers | buyer | buyers)
  | (another | previous | last | prior) (owner | owners | user | users)
<personal-data>: name | account | data | photos | pictures | files | contacts | receipt | profile

clear: <seal> (~4 (<is> | (had | has) ~1 been | <arrive>))? (<adverb> | half)? <breached>
  example: The seal was already open.
clear: <container> <was> <adverb>? (open | opened | unsealed) <on-arrival>
  example: The bag was open on arrival.
clear: <breached> (safety | security | factory | tamper | inner) <seal>
  | <be> tampered with | <arrive> unsealed
  example: The bottle had been tampered with.
weak: (<was> | <arrive>) not (even | factory)? sealed
  | <be> unsealed
  | (no | without a | broken) (safety | security | inner | protective)? seal
  example: The jar was not sealed.
<earlier-use>: $ | before | already | previously | by <stranger> | <on-arrival>
<used-before>: (used | opened | worn) <earlier-use>
clear: (<be> | <arrive> | <have> | <seem>) (already | previously) been? (<used-before> | open $)
  | <evidently> (<used-before> | been (used | opened | worn))
  | had been <used-before>
  example: This had clearly been used before.
weak: (has | have | its | theyve) been <used-before> !until
  | <was> (used | worn) before
  | (think | sure | believe | suspect | swear) <product> <was> used $
  | ^ (already | previously) <used-before>
  | <evidently> <a>? <second-hand>
  example: I think it was used.
<supplied>: <receive> | <arrive> | selling | sells
clear: <supplied> <a>? (<evidently> | previously)? used (<product> | copy | $)
  | (sent | sold | shipped) <me> <a>? <pre-owned>
  example: They sent me a used unit.
clear: (<seem> like | think | suspect) <reviewer> ~1 <receive> <a> <pre-owned>
  example: I think I got a refurbished one.
weak: <receive> <a> <pre-owned>
  | <arrive> <adverb>? (open | opened | dirty | filthy | stained)
  | <container> <was> <adverb>? (open | opened)
  example: The package was open.
<as-if>: <adverb> | like (it | they | its) ~2 | as (if | though) (it | they) ~2
  | to (be | have been)
clear: <product> (looked | seemed | appeared) <as-if>? (used | <second-hand>) $
  example: It looked secondhand.
weak: <seem> <as-if>? (used | <second-hand>) ($ | before | already)
  | <seem> like (it | they) ~2 (worn | returned)
  example: It looks like it was used.
clear: (<be> | <evidently>) <a> <evidently>? (returned | repackaged) (<product> | copy)
  | customer return
  example: It seems to be a returned unit.
<tried-out>: tried | burned | lit | written in | filled | tested | washed | sampled | swatched
weak: (<be> | <evidently>) <a>? <evidently>? <pre-owned> (<product> | copy)
  | (had | has) been <tried-out> ($ | before | already)
  | (<was> already | <have> already been) <tried-out> !out
  | (<be> | <evidently>) a (return | refurb) $
  | ^ (used | opened) (item | product | unit) $
  example: This is a returned item.
<bought-as>: paid for | ordered | (bought | sold | listed) ~1 as | supposed to be
clear: <pre-owned> ~3 (sold | passed off | selling ~1 | advertised | listed) as brand? new
  | <bought-as> ~1 new *6 (<a> | <be>) <pre-owned>
  example: I paid for new and got a refurbished one.
clear: <evidently> not brand? new $
  example: It was obviously not new.
weak: <be> not brand? new $ | <pre-owned> ,? not new | retaped
  | re (taped | sealed | packaged)
  | (<be> | and) (resealed | repackaged)
  | <container> <was> (torn | ripped | cut) open
  | <container> *5 taped (back | shut)
  example: This was not new.
<handled>: used | opened | worn | wore | returned | tried
clear: <stranger> !who ~3 (<traces> | <personal-data> | return | returned | used)
  | <stranger> <have>? (already | <evidently>)? <handled> <it>
  | <stranger> <have>? already
  example: It had someone else's photos on it.
<soiled-with>: with | covered in | full of | had | has
weak: (<traces> (in | on | inside | all over | stuck)) @8 <newness>
  | <on-arrival> *4 there <is> ~2 <traces>
  | already ~2 <personal-data>
  | <personal-data> ~2 already (on | saved | in)
  | (<newness> | came) *3 <soiled-with> ~2 <traces> !(tray | bowl | grade)
  example: It came with crumbs in the basket.
<personal-odor>: someone | somebody | cigarette | cigarettes | body odor | sweat
weak: (signs | sign | evidence) of (previous | prior) (use | wear)
  | <newness> *5 signs of (use | wear)
  | already (registered | activated | redeemed | (logged | signed) in | linked | filled (in | out))
  | (half | partially | partly) (used | eaten)
  | (found | there was) a used
  | (smell+ | smelt | reek+) (of | like) <personal-odor> @6 <newness>
  example: The code was already redeemed.

// The reviewer's own use, and items bought as used

ignore-overlap: <human> <auxiliary>? already (used | opened | worn) &(<it> | , | daily)
  | (used | worn) (to | for | as | in | on | with | daily | every | out)
  example: I have already used, washed and dried it.
<chose>: bought | purchased | ordered | chose | buy+
ignore-sentence: <chose> (<it> | a | the)? (used | <second-hand>)
  | warehouse deal | renewed | got a used ~1 for
  example: I bought it used and the box had been opened.
<ease>: easy | easily | hard | difficult | be | to
ignore-overlap: <seal> ~4 <breached> <soon>
  | (rubber | silicone | door | vacuum | airtight) seal
  | <ease> ~1 (open | opened | removed | cut | peeled) !(<be> | $)
  example: The rubber seal is torn.
