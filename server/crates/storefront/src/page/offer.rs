//! The buy box's one-time price. Unit, list, subscription and carousel prices share its CSS class,
//! so the parser first selects one buying option and then reads only that option's price block.

use rust_decimal::Decimal;
use scraper::{ElementRef, Selector};

use super::{
    Offer, OfferCondition,
    dom::{MAX_LABEL_LENGTH, extract_line, find_closest, find_first, find_line, has_descendant},
};
use crate::{
    Marketplace,
    locale::{Price, parse_price},
};

/// The part of the buy box that describes one way to buy the product.
struct BuyingOption<'a> {
    section: ElementRef<'a>,
    condition: OfferCondition,
}

pub(super) fn extract_offer(root: ElementRef, marketplace: Marketplace) -> Option<Offer> {
    let page_currency = find_first(
        root,
        css!("input[name$='[customerVisiblePrice][currencyCode]']"),
    )
    .and_then(|input| input.attr("value"))
    .unwrap_or(marketplace.currency());
    let (element, condition) = match find_kindle_price(root) {
        Some(element) => (element, OfferCondition::New),
        None => {
            let option = select_buying_option(root)?;
            let element =
                find_price(option.section).or_else(|| find_headline_price(root, &option))?;
            (element, resolve_condition(element, option.condition)?)
        }
    };
    let price = read_price(element, page_currency)?;
    let list_price = match condition {
        OfferCondition::New => extract_list_price(root, &price),
        // A used offer's struck-through price can be the price of the new offer.
        OfferCondition::Used => None,
    };
    Some(Offer {
        price: price.amount,
        currency: price.currency,
        condition,
        list_price,
    })
}

/// Selects a deal that is open to everyone, else the new offer, else the used offer.
fn select_buying_option(root: ElementRef) -> Option<BuyingOption> {
    let buy_box = find_first(root, css!("#desktop_buybox, #buybox"))?;
    // No variant is selected, or only Prime members can order.
    if has_descendant(
        buy_box,
        css!("[id^=partialState] form, #pe-bb-signup-button"),
    ) {
        return None;
    }
    let new_section = buy_box
        .select(css!("[id^=dealsAccordionRow]"))
        .find(|row| !is_prime_deal(*row))
        .or_else(|| {
            find_first(
                buy_box,
                css!("[id^=newAccordionRow], #oneTimeBuyBox, #buyNewSection"),
            )
        })
        .or_else(|| find_first(buy_box, css!("#qualifiedBuybox")));
    let used_section = find_first(
        buy_box,
        css!("[id^=usedAccordionRow], #usedOnlyBuybox, #usedBuySection"),
    );
    let (section, condition) = match (new_section, used_section) {
        (Some(section), _) => (section, OfferCondition::New),
        (None, Some(section)) => (section, OfferCondition::Used),
        // The remaining rows are subscriptions, rentals and member prices.
        (None, None) if has_descendant(buy_box, css!("[id*=AccordionRow]")) => return None,
        (None, None) => (buy_box, OfferCondition::New),
    };
    Some(BuyingOption { section, condition })
}

/// Checks the caption and badge only, since the delivery text of any row can mention Prime.
fn is_prime_deal(row: ElementRef) -> bool {
    let caption = find_line(
        row,
        css!("[id*=Caption], .accordion-caption"),
        MAX_LABEL_LENGTH,
    );
    caption.is_some_and(|text| text.to_lowercase().contains("prime") || text.contains("プライム"))
        || has_descendant(
            row,
            css!("[id*=Caption] .a-icon-prime, #primeSavingsUpsellBox"),
        )
}

fn find_price(section: ElementRef) -> Option<ElementRef> {
    find_payable_price(
        section,
        css!(
            "[id^=corePrice] .a-price, #price_inside_buybox, #newBuyBoxPrice, span#price, \
             #buyNewSection .offer-price, #usedBuySection .offer-price, #usedPrice"
        ),
    )
}

/// Some buy boxes have a cart button and leave the price to the block under the title.
fn find_headline_price<'a>(root: ElementRef<'a>, option: &BuyingOption) -> Option<ElementRef<'a>> {
    let is_only_option = find_closest(option.section, css!("[id*=AccordionRow]")).is_none();
    let can_order = has_descendant(option.section, css!("#add-to-cart-button, #buy-now-button"));
    if !(is_only_option && can_order && option.condition == OfferCondition::New) {
        return None;
    }
    find_payable_price(
        root,
        css!(
            "#apex_desktop [id^=corePrice] .a-price, \
             #priceblock_ourprice, #priceblock_dealprice, #priceblock_saleprice"
        ),
    )
}

/// Kindle pages have their own purchase form, and list the purchase price in the format selector.
fn find_kindle_price(root: ElementRef) -> Option<ElementRef> {
    find_payable_price(root, css!("#kindle-price"))
        .or_else(|| find_payable_price(root, css!("#tmm-grid-swatch-KINDLE.selected .slot-price")))
}

/// Returns the first match of `selector` that is a visible one-time price for the whole item.
fn find_payable_price<'a>(scope: ElementRef<'a>, selector: &Selector) -> Option<ElementRef<'a>> {
    let excluded = css!(
        "[data-a-strike=true], .a-text-strike, .basisPrice, .a-price-range, .pricePerUnit, \
         .a-text-price:not(.apexPriceToPay):not(.a-size-medium), .apex-priceperunit-value, \
         #subscriptionPrice, [id^=sns], .a-popover-preload, .aok-hidden"
    );
    scope.select(selector).find(|element| {
        find_closest(*element, excluded).is_none()
            && !extract_line(*element, MAX_LABEL_LENGTH).is_empty()
    })
}

/// Newer pages label each price with its buying option, which overrides the section's `condition`.
fn resolve_condition(price: ElementRef, condition: OfferCondition) -> Option<OfferCondition> {
    let option_type = find_closest(price, css!("[data-csa-c-buying-option-type]"))
        .and_then(|element| element.attr("data-csa-c-buying-option-type"));
    match option_type {
        None | Some("" | "NEW") => Some(condition),
        Some("USED") => Some(OfferCondition::Used),
        Some(other) => (other.contains("DEAL") && !other.contains("PRIME")).then_some(condition),
    }
}

/// An `.a-price` holds the price twice: for screen readers (sometimes empty) and for display.
fn read_price(element: ElementRef, page_currency: &str) -> Option<Price> {
    let text = find_line(element, css!(".a-price > .a-offscreen"), MAX_LABEL_LENGTH)
        .unwrap_or_else(|| extract_line(element, MAX_LABEL_LENGTH));
    parse_price(&text, page_currency)
}

/// Each buying option has its own headline block; the one that shows `price` has its list price.
fn extract_list_price(root: ElementRef, price: &Price) -> Option<Decimal> {
    let read_amount = |element| {
        read_price(element, &price.currency)
            .filter(|other| other.currency == price.currency)
            .map(|other| other.amount)
    };
    root.select(css!(
        "#corePriceDisplay_desktop_feature_div, #corePrice_desktop, div#price"
    ))
    .filter(|block| {
        find_payable_price(*block, css!(".a-price, [id^=priceblock_][id$=price]"))
            .and_then(read_amount)
            == Some(price.amount)
    })
    .flat_map(|block| {
        block.select(css!(
            ".a-price[data-a-strike=true], .priceBlockStrikePriceString"
        ))
    })
    .chain(root.select(css!("#buybox #listPrice")))
    .filter_map(read_amount)
    .find(|amount| *amount > price.amount)
}
