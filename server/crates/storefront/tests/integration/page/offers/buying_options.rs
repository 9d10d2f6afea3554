use super::*;

#[test]
fn prefers_the_new_offer_to_other_buying_options() {
    for other_id in [
        "snsAccordionRowMiddle",
        "primeSavingsUpsellAccordionRow",
        "usedAccordionRow",
    ] {
        let buy_box = build_buy_box(&[
            &build_section(other_id, "$19.00"),
            &build_section("newAccordionRow_1", "$24.50"),
        ]);
        assert_eq!(parse_price(&buy_box).unwrap(), "24.50", "{other_id}");
    }
}

#[test]
fn restricted_buying_options_alone_are_no_offer() {
    for id in [
        "snsAccordionRowMiddle",
        "primeSavingsUpsellAccordionRow",
        "rentAccordionRow",
    ] {
        assert_eq!(
            parse_offer(&build_buy_box(&[&build_section(id, "$19.00")])),
            None,
            "{id}"
        );
    }
}

#[test]
fn buying_option_label_overrides_the_section() {
    for (label, expected) in [
        ("NEW", Some(OfferCondition::New)),
        ("USED", Some(OfferCondition::Used)),
        ("SNS", None),
        ("PRIME_SAVINGS_UPSELL", None),
    ] {
        let attribute = format!(r#"data-csa-c-buying-option-type="{label}" id="corePrice"#);
        let buy_box = build_single_offer("$19.00").replace(r#"id="corePrice"#, &attribute);
        assert_eq!(
            parse_offer(&buy_box).map(|offer| offer.condition),
            expected,
            "{label}"
        );
    }
}

#[test]
fn deal_is_the_price_unless_it_requires_prime() {
    for (caption, expected) in [("Lightning Deal", "19.00"), ("Prime Early Access", "24.50")] {
        let deal = [
            wrap_in_div("dealsAccordionCaption_feature_div", caption),
            wrap_in_div("corePrice_feature_div", &build_price("$19.00")),
            wrap_in_div("deliveryBlock", "Free delivery with Prime"),
        ];
        let buy_box = build_buy_box(&[
            &wrap_in_div("dealsAccordionRow", &deal.concat()),
            &build_section("newAccordionRow_1", "$24.50"),
        ]);
        assert_eq!(parse_price(&buy_box).unwrap(), expected, "{caption}");
    }
}

#[test]
fn item_reserved_for_prime_members_is_no_offer() {
    let buy_box = build_buy_box(&[
        &build_section("qualifiedBuybox", "$19.00"),
        r#"<a id="pe-bb-signup-button">Join</a>"#,
    ]);
    assert_eq!(parse_offer(&buy_box), None);
}

#[test]
fn used_only_buy_box_is_a_used_offer_without_a_list_price() {
    let section = wrap_in_div(
        "usedBuySection",
        r#"Buy used <span class="offer-price">$6.10</span>"#,
    );
    let headline = build_headline(&(build_price("$6.10") + &build_list_price("$24.50")));
    let offer = parse_offer(&(headline + &build_buy_box(&[&section]))).unwrap();

    assert_eq!(offer.price.to_string(), "6.10");
    assert_eq!(
        (offer.condition, offer.list_price),
        (OfferCondition::Used, None)
    );
}

#[test]
fn hidden_new_price_is_not_replaced_by_another_option() {
    let buy_box = build_buy_box(&[
        &wrap_in_div(
            "newAccordionRow_0",
            &format!("See the price in the cart {CART_BUTTON}"),
        ),
        &build_section("snsAccordionRowMiddle", "$19.00"),
        &build_section("usedAccordionRow", "$6.10"),
    ]);
    assert_eq!(
        parse_offer(&(build_headline(&build_price("$19.00")) + &buy_box)),
        None
    );
}

#[test]
fn unavailable_product_takes_no_price_from_the_rest_of_the_page() {
    let content = [
        build_headline(&build_price("$24.50")),
        build_buy_box(&[&wrap_in_div(
            "outOfStock",
            &wrap_in_div("protectionPlan", &build_price("$3.99")),
        )]),
        build_section("carousel", "$11.00"),
    ];
    assert_eq!(parse_offer(&content.concat()), None);
}

#[test]
fn page_without_a_selected_variant_has_no_offer() {
    let buy_box = build_buy_box(&[&wrap_in_div(
        "partialState_buybox_desktop",
        &format!("<form>{CART_BUTTON}</form>"),
    )]);
    assert_eq!(
        parse_offer(&(build_headline(&build_price("$24.50")) + &buy_box)),
        None
    );
}

#[test]
fn kindle_price_counts_only_when_selected_and_not_a_subscription() {
    for (class, price, expected) in [
        ("selected", "$7.99", Some("7.99")),
        ("selected", "$0.00", None),
        ("unselected", "$7.99", None),
    ] {
        let swatch = format!(
            r#"<div id="tmm-grid-swatch-KINDLE" class="{class}"><span class="slot-price">{price}</span></div>"#
        );
        assert_eq!(parse_price(&swatch).as_deref(), expected, "{class} {price}");
    }
}
